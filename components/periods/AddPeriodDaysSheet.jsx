import { useState } from 'react';

import DateSelectionCalendar from '@/components/calendar/DateSelectionCalendar';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAddPeriodDays } from '@/hooks/useAddPeriodDays';
import { formatCount } from '@/lib/text';

export default function AddPeriodDaysSheet({ periodDates, onAdded, onClose }) {
	const addPeriodDays = useAddPeriodDays();
	const [selectedDates, setSelectedDates] = useState([]);
	const hasSelection = selectedDates.length > 0;

	function toggleDate(date) {
		setSelectedDates((dates) =>
			dates.includes(date) ? dates.filter((otherDate) => otherDate !== date) : [...dates, date],
		);
	}

	function handleAdd() {
		addPeriodDays(selectedDates);
		onAdded(selectedDates);
		onClose();
	}

	return (
		<Sheet
			title="Add period days"
			hasUnsavedInput={hasSelection}
			onClose={onClose}
			footer={
				<Button
					label={hasSelection ? `Add ${formatCount(selectedDates.length, 'day')}` : 'Add days'}
					isDisabled={!hasSelection}
					onPress={handleAdd}
				/>
			}
		>
			<Text variant="secondary" tone="muted" className="px-1">
				Tap each day you had your period. Tap the month’s name to go further back.
			</Text>
			<DateSelectionCalendar
				tone="period"
				selectedDates={selectedDates}
				loggedPeriodDates={periodDates}
				onDatePress={toggleDate}
			/>
		</Sheet>
	);
}
