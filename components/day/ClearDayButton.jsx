import { DeleteButton } from '@/components/ui/delete-button';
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

export default function ClearDayButton({ date }) {
	const { formatDateWithWeekday } = useDateFormatter();
	const { clearDay } = useDayEntryActions(date);
	const contents = useDayEntryValue(date, (dayEntry) => dayEntry && describeContents(dayEntry));

	if (contents === null) return null;
	return (
		<DeleteButton
			label="Clear day"
			dialogTitle="Clear this day?"
			describeLoss={() =>
				`This removes ${contents} for ${formatDateWithWeekday(date)}. It can’t be undone.`
			}
			onDelete={clearDay}
		/>
	);
}
