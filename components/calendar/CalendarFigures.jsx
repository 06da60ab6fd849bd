import { Card } from '@/components/ui/card';
import { FigureRow } from '@/components/ui/figure-row';
import { Text } from '@/components/ui/text';
import { calculateCalendarFigures } from '@/lib/calendar';
import { formatMeanScore } from '@/lib/scores';
import { pluralizeNoun } from '@/lib/text';

export default function CalendarFigures({ dayEntries, symptomId, emptyMessage }) {
	if (dayEntries.length === 0) {
		return (
			<Card>
				<Text variant="secondary" tone="muted" className="text-center">
					{emptyMessage}
				</Text>
			</Card>
		);
	}

	const { dayCount, meanScore, periodDayCount } = calculateCalendarFigures(dayEntries, symptomId);
	const figures = [
		{
			value: String(dayCount),
			label: `${pluralizeNoun(dayCount, 'day')} ${symptomId === null ? 'logged' : 'scored'}`,
		},
		meanScore !== null && { value: formatMeanScore(meanScore), label: 'average score' },
		{ value: String(periodDayCount), label: pluralizeNoun(periodDayCount, 'period day') },
	];

	return (
		<Card>
			<FigureRow figures={figures.filter(Boolean)} />
		</Card>
	);
}
