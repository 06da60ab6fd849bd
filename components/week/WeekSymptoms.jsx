import { Card, RowCard } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';

import WeekSymptomRow from './WeekSymptomRow';

const TOP_SYMPTOM_COUNT = 3;

export default function WeekSymptoms({ rankedSymptoms, isCurrentWeek }) {
	if (rankedSymptoms.length === 0) {
		return (
			<Card>
				<Text variant="secondary" tone="muted">
					No symptoms scored. Tap a day above to add scores, and your averages will appear here.
				</Text>
			</Card>
		);
	}

	const rows = rankedSymptoms.map((rankedSymptom) => (
		<WeekSymptomRow
			key={rankedSymptom.symptom.id}
			rankedSymptom={rankedSymptom}
			isCurrentWeek={isCurrentWeek}
		/>
	));

	return (
		<>
			<SectionTitle title={rows.length >= TOP_SYMPTOM_COUNT ? 'Top three' : 'Your symptoms'}>
				<Text variant="caption" tone="muted">
					Average out of 10
				</Text>
			</SectionTitle>
			<RowCard>{rows.slice(0, TOP_SYMPTOM_COUNT)}</RowCard>
			{rows.length > TOP_SYMPTOM_COUNT && (
				<>
					<SectionTitle title="Also logged" />
					<RowCard>{rows.slice(TOP_SYMPTOM_COUNT)}</RowCard>
				</>
			)}
		</>
	);
}
