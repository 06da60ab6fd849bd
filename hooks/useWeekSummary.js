import { getWeekRange } from '@/lib/dates';
import { getPreviousWeekRange, summarizeWeek } from '@/lib/weekSummary';

import { useCatalog } from './useCatalog';
import { useDayEntries, useRelaxSessions } from './useJournalRange';

/** @returns {import('@/lib/weekSummary').WeekSummary} */
export function useWeekSummary(weekStart) {
	const dayEntries = useDayEntries(getWeekRange(weekStart));
	const previousDayEntries = useDayEntries(getPreviousWeekRange(weekStart));
	const relaxSessions = useRelaxSessions(getWeekRange(weekStart));
	const symptoms = useCatalog('symptoms');
	return summarizeWeek({ weekStart, dayEntries, previousDayEntries, relaxSessions, symptoms });
}
