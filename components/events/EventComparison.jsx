import { RowCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { useEventComparisons } from '@/hooks/useEventComparisons';
import { COMPARISON_WEEK_COUNT, getComparisonRange } from '@/lib/eventComparison';

import SymptomComparison from './SymptomComparison';

/** Each symptom's mean before and since `eventDate`. */
export default function EventComparison({ eventDate }) {
	const today = useToday();
	const { formatDate } = useDateFormatter();
	const range = getComparisonRange(eventDate, today);
	const comparisons = useEventComparisons(eventDate);

	if (comparisons.length === 0) {
		return (
			<EmptyState
				title="No scores around this date"
				message={`Scores from the ${COMPARISON_WEEK_COUNT} weeks before and after it will show here, side by side.`}
			/>
		);
	}

	const endText = range.endDate === today ? 'today' : formatDate(range.endDate);
	return (
		<>
			<SectionTitle title="Before and since" />
			<Text variant="secondary" tone="muted" className="px-1">
				Your average scores for up to {COMPARISON_WEEK_COUNT} weeks before, and from that day to{' '}
				{endText}. This shows what you logged, not what caused it.
			</Text>
			<RowCard>
				{comparisons.map((comparison) => (
					<SymptomComparison key={comparison.symptom.id} comparison={comparison} />
				))}
			</RowCard>
		</>
	);
}
