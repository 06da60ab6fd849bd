import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { ControlledTextField } from '@/components/ui/text-field';
import { useItemList, useItemListActions } from '@/hooks/useItemList';
import { useSheetForm } from '@/hooks/useSheetForm';
import { createAppointmentQuestionFormSchema } from '@/schemas/appointmentQuestion';

/** Adds a question. With `question`, it edits or deletes that one. */
export default function QuestionSheet({ question, onClose }) {
	const questionId = question?.id;
	const otherQuestions = useItemList('appointmentQuestions').filter(({ id }) => id !== questionId);
	const { add, update, remove } = useItemListActions('appointmentQuestions');
	const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
	const { control, isDirty, submit } = useSheetForm({
		schema: createAppointmentQuestionFormSchema(otherQuestions),
		defaultValues: question ?? { text: '' },
		onSave(fields) {
			if (question) update(questionId, fields);
			else add(fields);
			onClose();
		},
	});

	function openDeleteDialog() {
		Keyboard.dismiss();
		setIsDeleteDialogOpen(true);
	}

	function deleteQuestion() {
		onClose();
		remove(questionId);
	}

	return (
		<>
			<Sheet
				title={question ? 'Edit question' : 'New question'}
				hasUnsavedInput={isDirty}
				onClose={onClose}
				footer={<Button label={question ? 'Save' : 'Add'} onPress={submit} />}
			>
				<ControlledTextField
					control={control}
					name="text"
					label="Your question"
					placeholder="What would you like to ask?"
					autoFocus={!question}
					multiline
					returnKeyType="done"
					submitBehavior="submit"
					onSubmitEditing={submit}
				/>
				{question && (
					<Button
						variant="destructiveLink"
						icon={Trash2}
						label="Delete"
						onPress={openDeleteDialog}
					/>
				)}
			</Sheet>
			{isDeleteDialogOpen && (
				<AlertDialog
					title="Delete this question?"
					description={`“${question.text}” will be removed from your list.`}
					confirmLabel="Delete question"
					cancelLabel="Keep it"
					onConfirm={deleteQuestion}
					onCancel={() => setIsDeleteDialogOpen(false)}
				/>
			)}
		</>
	);
}
