import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { useDateFormatter } from '@/context/DateProvider';
import { useDayEntryActions, useDayEntryValue } from '@/hooks/useDayEntry';
import { formatCount, formatList } from '@/lib/text';

function describeContents({ scores, note, period, factorIds }) {
	const scoreCount = Object.keys(scores).length;
	return formatList(
		[
			scoreCount > 0 && formatCount(scoreCount, 'score'),
			note !== '' && 'your note',
			period && 'the period mark',
			factorIds && 'your triggers and habits',
		].filter(Boolean),
	);
}

function ClearDayDialog({ date, onClose }) {
	const { formatDateWithWeekday } = useDateFormatter();
	const { clearDay } = useDayEntryActions(date);
	const contents = useDayEntryValue(date, (dayEntry) => dayEntry && describeContents(dayEntry));

	function handleConfirm() {
		onClose();
		clearDay();
	}

	return (
		<AlertDialog
			title="Clear this day?"
			description={`This removes ${contents} for ${formatDateWithWeekday(date)}. It can’t be undone.`}
			confirmLabel="Clear day"
			cancelLabel="Keep it"
			onConfirm={handleConfirm}
			onCancel={onClose}
		/>
	);
}

export default function ClearDayButton({ date }) {
	const hasEntry = useDayEntryValue(date, (dayEntry) => dayEntry !== null);
	const [isDialogOpen, setIsDialogOpen] = useState(false);

	if (!hasEntry) return null;
	return (
		<>
			<Button
				variant="destructiveLink"
				icon={Trash2}
				label="Clear day"
				onPress={() => setIsDialogOpen(true)}
			/>
			{isDialogOpen && <ClearDayDialog date={date} onClose={() => setIsDialogOpen(false)} />}
		</>
	);
}
