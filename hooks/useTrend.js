import { useToday } from '@/context/DateProvider';
import { getRecentWeeksRange, getWeekRange } from '@/lib/dates';
import { calculateMonthlyTrend, calculateWeeklyTrend } from '@/lib/trends';

import { useAllDayEntries } from './useJournalHistory';
import { useDayEntries } from './useJournalRange';

/** @returns {import('@/lib/trends').Trend} */
export function useWeeklyTrend(weekCount) {
	const today = useToday();
	// Up to Sunday, as in the Week Summary: travel can leave an entry dated after today.
	const dayEntries = useDayEntries(getRecentWeeksRange(getWeekRange(today).endDate, weekCount));
	return calculateWeeklyTrend({ dayEntries, today, weekCount });
}

/** @returns {import('@/lib/trends').Trend | null} Null while the history is loading. */
export function useMonthlyTrend() {
	const today = useToday();
	const dayEntries = useAllDayEntries();
	return dayEntries && calculateMonthlyTrend({ dayEntries, today });
}
