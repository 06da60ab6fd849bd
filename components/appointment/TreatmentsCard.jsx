import Signpost from 'lucide-react-native/icons/signpost';
import { View } from 'react-native';

import EventRow from '@/components/events/EventRow';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { useEventComparisons } from '@/hooks/useEventComparisons';
import { formatItemLabel } from '@/lib/catalogItems';
import { COMPARISON_WEEK_COUNT, hasBothMeans } from '@/lib/eventComparison';
import { formatMeanScore } from '@/lib/scores';
import { formatCount, pluralizeNoun } from '@/lib/text';

import SummaryCard from './SummaryCard';

const MAX_COMPARISON_COUNT = 5;

function MeanCell({ meanScore, scoredDayCount }) {
	return (
		<View className="min-w-16 items-end">
			<Text weight="semibold">{formatMeanScore(meanScore)}</Text>
			<Text variant="caption" tone="muted">
				{formatCount(scoredDayCount, 'day')}
			</Text>
		</View>
	);
}

function ComparisonRow({ symptom, before, since }) {
	const name = formatItemLabel(symptom);
	const describeMean = ({ meanScore, scoredDayCount }, sideName) =>
		`${formatMeanScore(meanScore)} over ${formatCount(scoredDayCount, 'day')} ${sideName}`;

	return (
		<View
			accessible
			aria-label={`${name}, ${describeMean(before, 'before')}, ${describeMean(since, 'since')}`}
			className="flex-row flex-wrap gap-x-3"
		>
			<Text className="shrink">{name}</Text>
			<View className="ml-auto flex-row gap-3">
				<MeanCell {...before} />
				<MeanCell {...since} />
			</View>
		</View>
	);
}

function ComparisonTable({ comparisons }) {
	const omittedCount = comparisons.length - MAX_COMPARISON_COUNT;
	return (
		<View className="gap-2 pb-3.5">
			<View aria-hidden className="flex-row justify-end gap-3">
				{['Before', 'Since'].map((label) => (
					<Text key={label} variant="secondary" tone="muted" className="min-w-16 text-right">
						{label}
					</Text>
				))}
			</View>
			{comparisons.slice(0, MAX_COMPARISON_COUNT).map((comparison) => (
				<ComparisonRow key={comparison.symptom.id} {...comparison} />
			))}
			{omittedCount > 0 && (
				<Text variant="secondary" tone="muted">
					Open it for {omittedCount} more {pluralizeNoun(omittedCount, 'symptom')}.
				</Text>
			)}
		</View>
	);
}

function Treatment({ event }) {
	const { formatDate } = useDateFormatter();
	const comparisons = useEventComparisons(event.date).filter(hasBothMeans);
	return (
		<View>
			<EventRow event={event} icon={null} value={formatDate(event.date)} />
			{comparisons.length > 0 && <ComparisonTable comparisons={comparisons} />}
		</View>
	);
}

export default function TreatmentsCard({ events }) {
	return (
		<SummaryCard
			icon={Signpost}
			title="Treatments and changes"
			description={events.length === 0 && 'None added.'}
		>
			{events.map((event) => (
				<Treatment key={event.id} event={event} />
			))}
			{events.length > 0 && (
				<Text variant="caption" tone="muted" className="py-3">
					Averages cover up to {COMPARISON_WEEK_COUNT} weeks on each side. This shows what you
					logged, not what caused it.
				</Text>
			)}
		</SummaryCard>
	);
}
