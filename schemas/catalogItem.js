import { z } from 'zod';

import { MAX_CATALOG_SIZE, MAX_NAME_LENGTH } from '@/constants/limits';
import { areNamesEqual } from '@/lib/text';

import { createLineSchema, idSchema, instantSchema } from './fields';

const nameSchema = createLineSchema({
	maxLength: MAX_NAME_LENGTH,
	requiredMessage: 'Enter a name.',
});

/** A `Symptom` or a `Factor`. */
export const catalogItemSchema = z.object({
	id: idSchema,
	name: z.string().min(1).max(MAX_NAME_LENGTH),
	builtIn: z.boolean(),
	active: z.boolean(),
	sortOrder: z.int(),
	createdAt: instantSchema,
});

/**
 * @param {object[]} items The whole catalog.
 * @param {string} [renamedId] The item being renamed; omitted when an item is being added.
 */
export function createCatalogFormSchema(items, renamedId) {
	const otherItems = items.filter((item) => item.id !== renamedId);
	return z.object({
		name: nameSchema
			.refine(
				(name) => !otherItems.some((item) => areNamesEqual(item.name, name)),
				'That name is already on your list.',
			)
			.refine(
				() => otherItems.length < MAX_CATALOG_SIZE,
				`Your list holds up to ${MAX_CATALOG_SIZE}. Delete one of your own to make room.`,
			),
	});
}

/** Records a catalog deletion until its cascade is complete. */
export const pendingDeletionSchema = z.object({
	catalogName: z.enum(['symptoms', 'factors']),
	id: idSchema,
});
