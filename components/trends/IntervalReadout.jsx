import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import SeriesSwatch from '@/components/charts/SeriesSwatch';
import { Icon } from '@/components/ui/icon';
import { NonShrinkingView } from '@/components/ui/non-shrinking-view';
import { Text } from '@/components/ui/text';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { formatItemLabel } from '@/lib/catalogItems';
import { formatMeanScore } from '@/lib/scores';
import { describeIntervalValues, formatIntervalTitle } from '@/lib/trendText';
import { countWeeksAgo } from '@/lib/weekSummary';

function getWeekUrl({ startDate, firstLoggedDate }, today) {
	const date = firstLoggedDate ?? startDate;
	// The current week has no parameter, so that it follows today.
	return countWeeksAgo(date, today) === 0 ? '/week' : `/week?date=${date}`;
}

/**
 * The chart's legend, with the values of the interval at `index` and a link to its Week Summary.
 * For a month, that is the summary of its first logged week.
 */
export default function IntervalReadout({ trend, seriesList, index }) {
	const today = useToday();
	const title = formatIntervalTitle(trend, index, useDateFormatter());
	const linkText = trend.unit === 'week' ? 'See week' : 'See first week';

	return (
		<View>
			<NonShrinkingView>
				<Pressable
					role="button"
					aria-label={`${linkText}: ${title}`}
					onPress={() => router.navigate(getWeekUrl(trend.intervals[index], today))}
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
						{formatItemLabel(series.symptom)}
					</Text>
					<Text variant="secondary" weight="semibold" className="min-w-9 text-right">
						{series.values[index] === null ? '–' : formatMeanScore(series.values[index])}
					</Text>
				</View>
			))}
		</View>
	);
}
