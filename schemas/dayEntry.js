import { z } from 'zod';

import { MAX_SCORE, MIN_SCORE } from '@/constants/limits';
import { FLOW_OPTIONS } from '@/constants/options';

import { createOptionSchema, dateSchema, idSchema, instantSchema, noteSchema } from './fields';

const scoreSchema = z.custom(
	(score) => Number.isInteger(score) && score >= MIN_SCORE && score <= MAX_SCORE,
	`A score is a whole number from ${MIN_SCORE} to ${MAX_SCORE}.`,
);

// Compiled, because a screen can decode years of entries; see docs/performance.md.
export const dayEntrySchema = z.compile(
	z.object({
		id: idSchema,
		date: dateSchema,
		note: noteSchema,
		period: z.boolean(),
		updatedAt: instantSchema,
		scores: z.record(z.string(), scoreSchema),
		flow: createOptionSchema(FLOW_OPTIONS).optional(),
		factorIds: z.array(idSchema).optional(),
	}),
);
