import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import Sparkline from '@/components/charts/Sparkline';
import { Card, RowCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { formatItemLabel } from '@/lib/catalogItems';
import { formatMeanScore } from '@/lib/scores';
import { formatCount } from '@/lib/text';

const MIN_SPARKLINE_WIDTH = 44;
const MAX_SPARKLINE_WIDTH = 200;
/** The width that the margins, the symptom's text and its mean need. */
const RESERVED_WIDTH = 300;

function describeWeeklyMeans(weeklyMeans) {
	const values = weeklyMeans.map((mean) => (mean === null ? 'no scores' : formatMeanScore(mean)));
	return `Weekly averages, oldest first: ${values.join(', ')}`;
}

function SymptomRow({ summary, sparklineWidth }) {
	const { symptom, meanScore, scoredDayCount, highDayCount, weeklyMeans } = summary;
	const name = formatItemLabel(symptom);
	const meanText = formatMeanScore(meanScore);
	const highDaysText = `on ${highDayCount} of ${formatCount(scoredDayCount, 'day')}`;

	return (
		<View
			accessible
			aria-label={`${name}, average ${meanText}, 7 or more ${highDaysText}`}
			accessibilityHint={describeWeeklyMeans(weeklyMeans)}
			className="flex-row flex-wrap items-center gap-1 py-3"
		>
			<View className="shrink">
				<Text weight="semibold">{name}</Text>
				<Text variant="secondary" tone="muted">
					7+ {highDaysText}
				</Text>
			</View>
			<View className="ml-auto flex-row items-center">
				<Sparkline values={weeklyMeans} width={sparklineWidth} />
				<Text variant="figure" className="min-w-16 pl-2 text-right">
					{meanText}
				</Text>
			</View>
		</View>
	);
}

function TableHeader({ sparklineWidth }) {
	return (
		<View className="flex-row flex-wrap items-center gap-x-2 pb-2.5 pt-3.5">
			<Text role="heading" variant="secondary" tone="muted">
				Symptoms, 0 to 10
			</Text>
			<View aria-hidden className="ml-auto flex-row">
				<Text
					variant="secondary"
					tone="muted"
					className="text-center"
					style={{ minWidth: sparklineWidth }}
				>
					Weekly
				</Text>
				<Text variant="secondary" tone="muted" className="min-w-16 pl-2 text-right">
					Average
				</Text>
			</View>
		</View>
	);
}

/** @param {{ symptomSummaries: object[] }} props See lib/appointmentSummary.js. */
export default function SymptomTable({ symptomSummaries }) {
	const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
	const sparklineWidth = Math.max(
		MIN_SPARKLINE_WIDTH,
		Math.min(availableWidth, MAX_SPARKLINE_WIDTH),
	);

	if (symptomSummaries.length === 0) {
		return (
			<Card className="p-0">
				<EmptyState
					title="No scores in these weeks"
					message="Log a few days, and your averages will be here to show your doctor."
					action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
				/>
			</Card>
		);
	}

	return (
		<RowCard>
			<TableHeader sparklineWidth={sparklineWidth} />
			{symptomSummaries.map((summary) => (
				<SymptomRow key={summary.symptom.id} summary={summary} sparklineWidth={sparklineWidth} />
			))}
		</RowCard>
	);
}
