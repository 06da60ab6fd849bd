import { useToday } from '@/context/DateProvider';
import { addDays } from '@/lib/dates';
import { findLastPeriodDay } from '@/lib/periods';

import { useDeferredRepositoryValue } from './useJournalHistory';

/** The history is scanned only if these days have no period. */
const RECENT_DAY_COUNT = 90;

/**
 * @returns {{ isLoaded: boolean, lastPeriodDay: { date: string, daysSince: number } | null }}
 * `isLoaded` is false for the first paint.
 */
export function useLastPeriodDay() {
	const today = useToday();
	const recentEntries = useDeferredRepositoryValue(({ dayEntries }) =>
		dayEntries.getRange(addDays(today, -RECENT_DAY_COUNT), today),
	);
	const recentDates = recentEntries?.filter(({ period }) => period).map(({ date }) => date);
	const allDates = useDeferredRepositoryValue(({ dayEntries }) =>
		recentDates?.length === 0 ? dayEntries.getPeriodDates() : null,
	);

	return {
		isLoaded: recentEntries !== null,
		lastPeriodDay: findLastPeriodDay(allDates ?? recentDates ?? [], today),
	};
}
