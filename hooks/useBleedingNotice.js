import { useToday } from '@/context/DateProvider';
import { findBleedingNotice } from '@/lib/bleedingNotice';

import { useLoggedDates, usePeriodDates } from './useJournalHistory';
import { useSetting } from './useSetting';

/** The note about bleeding, if one applies; see `findBleedingNotice`. Null for the first paint. */
export function useBleedingNotice(date) {
	const today = useToday();
	const periodDates = usePeriodDates();
	const firstLoggedDate = useLoggedDates()?.[0];
	const [stage] = useSetting('stage');
	const [setupStartDate] = useSetting('setupStartDate');
	const [dismissedDates, setDismissedDates] = useSetting('dismissedBleedingNoticeDates');

	if (!periodDates || !firstLoggedDate) return null;

	const [journalStartDate] = [firstLoggedDate, setupStartDate ?? today].sort();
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
