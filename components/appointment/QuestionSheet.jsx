import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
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
	const { control, isDirty, submitForm } = useSheetForm({
		schema: createAppointmentQuestionFormSchema(otherQuestions),
		defaultValues: question ?? { text: '' },
		onSave(fields) {
			if (question) update(questionId, fields);
			else add(fields);
			onClose();
		},
	});

	function deleteQuestion() {
		onClose();
		remove(questionId);
	}

	return (
		<Sheet
			title={question ? 'Edit question' : 'New question'}
			hasUnsavedInput={isDirty}
			onClose={onClose}
			footer={<Button label={question ? 'Save' : 'Add'} onPress={submitForm} />}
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
				onSubmitEditing={submitForm}
			/>
			{question && (
				<DeleteButton
					label="Delete"
					dialogTitle="Delete this question?"
					describeLoss={() => `“${question?.text}” will be removed from your list.`}
					confirmLabel="Delete question"
					onDelete={deleteQuestion}
				/>
			)}
		</Sheet>
	);
}
