import { useToday } from '@/context/DateProvider';
import { findBleedingNotice, listRunWithPreviousDate } from '@/lib/bleedingNotice';
import { findPeriodRuns } from '@/lib/periods';

import { useDeferredRepositoryValue } from './useJournalHistory';
import { useRepositoryValue } from './useRepositoryValue';
import { useSetting } from './useSetting';

/** @returns {string[]} See `listRunWithPreviousDate`. It reads at most a year before the run. */
export function useRunWithPreviousDate(date) {
	// Joined, because a selector must return a value that compares by equality.
	const joinedDates = useRepositoryValue(({ dayEntries }) =>
		listRunWithPreviousDate(date, (day) => dayEntries.get(day)?.period === true).join(),
	);
	return joinedDates === '' ? [] : joinedDates.split(',');
}

/** The note about bleeding, if one applies; see `findBleedingNotice`. Null for the first paint. */
export function useBleedingNotice(periodDates, date) {
	const today = useToday();
	const [stage] = useSetting('stage');
	const [setupStartDate] = useSetting('setupStartDate');
	const [dismissedDates, setDismissedDates] = useSetting('dismissedBleedingNoticeDates');

	// Finding the first entry scans the keys, and only the first run is measured from it.
	const isFirstRunInQuestion = date === undefined || findPeriodRuns(periodDates).length === 1;
	const firstDate = useDeferredRepositoryValue(({ dayEntries }) =>
		isFirstRunInQuestion ? dayEntries.getDates()[0] : periodDates[0],
	);
	if (!firstDate) return null;

	const [journalStartDate] = [firstDate, setupStartDate ?? today].sort();
	const notice = findBleedingNotice({
		periodDates,
		journalStartDate,
		stage,
		today,
		dismissedDates,
		date,
	});
	if (!notice) return null;

	// Every day of the run is stored, so that the dismissal outlasts the deletion of any one of them.
	return { ...notice, dismiss: () => setDismissedDates([...dismissedDates, ...notice.run.dates]) };
}
