import { z } from 'zod';

import { MAX_EVENT_TITLE_LENGTH } from '@/constants/limits';
import { areNamesEqual } from '@/lib/text';

import { createLineSchema, dateSchema, idSchema, noteSchema } from './fields';

export const timelineEventSchema = z.object({
	id: idSchema,
	date: dateSchema,
	title: createLineSchema({
		maxLength: MAX_EVENT_TITLE_LENGTH,
		requiredMessage: 'Say what changed.',
	}),
	note: noteSchema.default(''),
});

/**
 * @param {object[]} otherEvents Every event except the one being edited.
 * @param {string} today
 */
export function createTimelineEventFormSchema(otherEvents, today) {
	return timelineEventSchema
		.omit({ id: true })
		.refine(({ date }) => date <= today, {
			path: ['date'],
			message: 'Choose today or an earlier day.',
		})
		.refine(
			({ date, title }) =>
				!otherEvents.some((event) => event.date === date && areNamesEqual(event.title, title)),
			{ path: ['title'], message: 'You’ve already added this on that day.' },
		);
}
