import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import SeriesSwatch from '@/components/charts/SeriesSwatch';
import { Icon } from '@/components/ui/icon';
import { NonShrinkingView } from '@/components/ui/non-shrinking-view';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { getMonth } from '@/lib/dates';
import { formatMeanScore } from '@/lib/scores';
import { describeIntervalValues, formatIntervalTitle, formatSymptomLabel } from '@/lib/trendText';

function getIntervalUrl({ unit, intervals }, index) {
	const { startDate } = intervals[index];
	if (unit === 'month') return `/calendar?month=${getMonth(startDate)}`;
	return index === intervals.length - 1 ? '/week' : `/week?date=${startDate}`;
}

/** The chart's legend, with the values of the interval at `index` and a link to that interval. */
export default function IntervalReadout({ trend, seriesList, index }) {
	const title = formatIntervalTitle(trend, index, useDateFormatter());
	const linkText = `See ${trend.unit}`;

	return (
		<View>
			<NonShrinkingView>
				<Pressable
					role="button"
					aria-label={`${linkText}: ${title}`}
					onPress={() => router.navigate(getIntervalUrl(trend, index))}
					className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2 active:opacity-60"
				>
					<Text variant="secondary" weight="semibold" className="shrink">
						{title}
					</Text>
					<View className="-mr-1 flex-row items-center">
						<Text variant="secondary" weight="semibold" tone="primary">
							{linkText}
						</Text>
						<Icon as={ChevronRight} colorName="primary" size={18} />
					</View>
				</Pressable>
			</NonShrinkingView>
			{seriesList.map((series) => (
				<View
					key={series.symptom.id}
					accessible
					aria-label={describeIntervalValues([series], index)}
					className="flex-row items-center gap-2 py-0.5"
				>
					<SeriesSwatch seriesStyle={series.seriesStyle} hasLine />
					<Text variant="secondary" tone="muted" className="flex-1">
						{formatSymptomLabel(series.symptom)}
					</Text>
					<Text variant="secondary" weight="semibold" className="min-w-9 text-right">
						{series.values[index] === null ? '–' : formatMeanScore(series.values[index])}
					</Text>
				</View>
			))}
		</View>
	);
}
