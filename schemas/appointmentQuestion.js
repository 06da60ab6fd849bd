import { z } from 'zod';

import { MAX_QUESTION_LENGTH } from '@/constants/limits';
import { areNamesEqual } from '@/lib/text';

import { createLineSchema, idSchema } from './fields';

const textSchema = createLineSchema({
	maxLength: MAX_QUESTION_LENGTH,
	requiredMessage: 'Write your question.',
});

export const appointmentQuestionSchema = z.object({ id: idSchema, text: textSchema });

/** @param {object[]} otherQuestions Every question except the one being edited. */
export function createAppointmentQuestionFormSchema(otherQuestions) {
	return z.object({
		text: textSchema.refine(
			(text) => !otherQuestions.some((question) => areNamesEqual(question.text, text)),
			'That question is already on your list.',
		),
	});
}
