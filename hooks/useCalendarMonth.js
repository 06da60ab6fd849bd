import { useState } from 'react';

import { useToday } from '@/context/DateProvider';
import { addDays, getMonth } from '@/lib/dates';

import { useDayEntries } from './useJournalRange';

/** Time zones differ by up to 26 hours, so travel can leave an entry this far ahead of today. */
const MAX_FUTURE_DAY_COUNT = 2;

/**
 * The month that the Calendar shows. It follows today, except while the user has moved to another
 * month. `maxMonth` is this month, or the next one if it has a future-dated entry.
 */
export function useCalendarMonth() {
	const today = useToday();
	const [chosenMonth, setChosenMonth] = useState(null);
	const futureEntries = useDayEntries({
		startDate: addDays(today, 1),
		endDate: addDays(today, MAX_FUTURE_DAY_COUNT),
	});

	const currentMonth = getMonth(today);
	const maxMonth = getMonth(futureEntries.at(-1)?.date ?? today);
	const clampMonth = (month) => (month > maxMonth ? maxMonth : month);

	return {
		month: clampMonth(chosenMonth ?? currentMonth),
		currentMonth,
		maxMonth,
		setMonth: (month) =>
			setChosenMonth(clampMonth(month) === currentMonth ? null : clampMonth(month)),
	};
}
