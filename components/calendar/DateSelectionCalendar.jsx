import { useState } from 'react';

import { Card } from '@/components/ui/card';
import { useToday } from '@/context/DateProvider';
import { getMonth } from '@/lib/dates';

import MonthGrid from './MonthGrid';

const LOGGED_PERIOD_MARKING = { hasPeriod: true, isDisabled: true, description: 'already logged' };

/**
 * A card for picking today or earlier days. It needs no navigation context, so it works in a sheet.
 *
 * @param {object} props
 * @param {string[]} props.selectedDates
 * @param {(date: string) => void} props.onDatePress
 * @param {string} [props.initialDate] Its month is shown first. Defaults to today.
 * @param {'primary' | 'period'} [props.tone] The color of the selected days.
 * @param {string[]} [props.loggedPeriodDates] Marked as period days, and not selectable.
 */
export default function DateSelectionCalendar({
	selectedDates,
	onDatePress,
	initialDate,
	tone = 'primary',
	loggedPeriodDates = [],
}) {
	const today = useToday();
	const [month, setMonth] = useState(getMonth(initialDate ?? today));
	const markingsByDate = Object.fromEntries([
		...loggedPeriodDates.map((date) => [date, LOGGED_PERIOD_MARKING]),
		...selectedDates.map((date) => [date, { selectionTone: tone }]),
	]);

	return (
		<Card className="p-2">
			<MonthGrid
				month={month}
				maxMonth={getMonth(today)}
				markingsByDate={markingsByDate}
				onMonthChange={setMonth}
				onDatePress={onDatePress}
			/>
		</Card>
	);
}
