import { useToday } from '@/context/DateProvider';
import { createAppointmentSummary, getAppointmentEntryRange } from '@/lib/appointmentSummary';

import { useCatalog } from './useCatalog';
import { useItemList } from './useItemList';
import { useDayEntries } from './useJournalRange';

/** The summary of the last `weekCount` weeks; see lib/appointmentSummary.js. */
export function useAppointmentSummary(weekCount) {
	const today = useToday();
	const dayEntries = useDayEntries(getAppointmentEntryRange(today, weekCount));
	const symptoms = useCatalog('symptoms');
	const timelineEvents = useItemList('timelineEvents');
	return createAppointmentSummary({ dayEntries, symptoms, timelineEvents, today, weekCount });
}
