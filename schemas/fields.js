import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { isValidDate } from '@/lib/dates';
import { formatNumber, normalizeName } from '@/lib/text';

export const idSchema = z.string().min(1);
export const dateSchema = z.string().refine(isValidDate, 'Choose a valid date.');
export const instantSchema = z.iso.datetime({ offset: true });

function createMaxLengthSchema(maxLength) {
	const message = `Use ${formatNumber(maxLength)} characters or fewer.`;
	return z.string().refine((text) => text.length <= maxLength, message);
}

export const noteSchema = createMaxLengthSchema(MAX_NOTE_LENGTH);

/** A required single line of text, which parsing trims and normalizes. */
export function createLineSchema({ maxLength, requiredMessage }) {
	return z
		.string()
		.transform(normalizeName)
		.pipe(createMaxLengthSchema(maxLength).min(1, requiredMessage));
}

/** Accepts the `value` of any item of `options`; see constants/options.js. */
export function createOptionSchema(options) {
	return z.literal(options.map((option) => option.value));
}
