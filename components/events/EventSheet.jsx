import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { Sheet } from '@/components/ui/sheet';
import { ControlledTextField } from '@/components/ui/text-field';
import { useToday } from '@/context/DateProvider';
import { useItemList, useItemListActions } from '@/hooks/useItemList';
import { useSheetForm } from '@/hooks/useSheetForm';
import { createTimelineEventFormSchema } from '@/schemas/timelineEvent';

import EventDateField from './EventDateField';

const DELETION_DESCRIPTION =
	'This removes it from your journal, and can’t be undone. Your scores and daily notes stay.';

/** Adds a treatment or change. With `event` it edits that one, and can ask for `onDelete`. */
export default function EventSheet({ event, onDelete, onClose }) {
	const today = useToday();
	const eventId = event?.id;
	const otherEvents = useItemList('timelineEvents').filter(({ id }) => id !== eventId);
	const { add, update } = useItemListActions('timelineEvents');
	const { control, isDirty, submitForm } = useSheetForm({
		schema: createTimelineEventFormSchema(otherEvents, today),
		defaultValues: event ?? { title: '', date: today, note: '' },
		onSave(fields) {
			if (event) update(eventId, fields);
			else add(fields);
			onClose();
		},
	});

	return (
		<Sheet
			title={event ? 'Edit treatment or change' : 'New treatment or change'}
			hasUnsavedInput={isDirty}
			onClose={onClose}
			footer={<Button label={event ? 'Save' : 'Add'} onPress={submitForm} />}
		>
			<ControlledTextField
				control={control}
				name="title"
				label="What changed?"
				placeholder="For example, Started HRT"
				autoFocus={!event}
				returnKeyType="done"
			/>
			<EventDateField control={control} />
			<ControlledTextField
				control={control}
				name="note"
				label="Note (optional)"
				placeholder="The dose, or anything to remember"
				multiline
			/>
			{event && (
				<DeleteButton
					label="Delete"
					dialogTitle={`Delete “${event.title}”?`}
					describeLoss={() => DELETION_DESCRIPTION}
					confirmLabel="Delete it"
					onDelete={onDelete}
				/>
			)}
		</Sheet>
	);
}
