import { router } from 'expo-router';

import { Card, Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FigureRow } from '@/components/ui/figure-row';
import { useWeekSummary } from '@/hooks/useWeekSummary';
import { DAYS_PER_WEEK } from '@/lib/dates';
import { formatCount, pluralizeNoun } from '@/lib/text';

import DayStrip from './DayStrip';
import WeekNotes from './WeekNotes';
import WeekSymptoms from './WeekSymptoms';

function createRelaxFigure({ relaxMinutes, relaxSessionCount }) {
	return { value: `${relaxMinutes} min`, label: formatCount(relaxSessionCount, 'Relax session') };
}

function EmptyWeek({ summary, isCurrentWeek }) {
	return (
		<>
			{!isCurrentWeek && (
				<Card>
					<DayStrip days={summary.days} />
				</Card>
			)}
			<EmptyState
				title="Nothing logged this week"
				message={
					isCurrentWeek
						? 'Score a symptom or write a note and your week will appear here.'
						: 'Tap a day above to fill it in, or carry on with today.'
				}
				action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
			/>
			{summary.relaxSessionCount > 0 && (
				<Card>
					<FigureRow figures={[createRelaxFigure(summary)]} />
				</Card>
			)}
		</>
	);
}

export default function WeekSummary({ weekStart, isCurrentWeek }) {
	const summary = useWeekSummary(weekStart);
	const { days, loggedDayCount, periodDayCount, rankedSymptoms, notes } = summary;
	if (loggedDayCount === 0) return <EmptyWeek summary={summary} isCurrentWeek={isCurrentWeek} />;

	const figures = [
		{ value: `${loggedDayCount} of ${DAYS_PER_WEEK}`, label: 'days logged' },
		{ value: String(periodDayCount), label: pluralizeNoun(periodDayCount, 'period day') },
		createRelaxFigure(summary),
	];

	return (
		<>
			<Card className="gap-3">
				<DayStrip days={days} />
				<Divider />
				<FigureRow figures={figures} />
			</Card>
			<WeekSymptoms rankedSymptoms={rankedSymptoms} isCurrentWeek={isCurrentWeek} />
			{notes.length > 0 && <WeekNotes notes={notes} />}
		</>
	);
}
