import { router } from 'expo-router';

import { Card } from '@/components/ui/card';
import { createDayMarkings } from '@/lib/calendar';

import CalendarLegend from './CalendarLegend';
import { PeriodMark } from './DayMarks';
import MonthGrid from './MonthGrid';

export default function MonthCard({ month, maxMonth, dayEntries, symptomId, onMonthChange }) {
	return (
		<Card className="p-2">
			<MonthGrid
				month={month}
				maxMonth={maxMonth}
				markingsByDate={createDayMarkings(dayEntries, symptomId)}
				onMonthChange={onMonthChange}
				onDatePress={(date) => router.navigate(`/day/${date}`)}
			>
				<CalendarLegend periodMark={<PeriodMark />} />
			</MonthGrid>
		</Card>
	);
}
