import { useRunWithPreviousDate } from '@/hooks/useBleedingNotice';

import BleedingNotice from './BleedingNotice';

/** The note about bleeding, for the day editor. */
export default function DayBleedingNotice({ date }) {
	const periodDates = useRunWithPreviousDate(date);
	return periodDates.length > 0 ? <BleedingNotice periodDates={periodDates} date={date} /> : null;
}
