import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from './fields';

export const relaxSessionSchema = z.object({
	id: idSchema,
	date: dateSchema,
	startedAt: instantSchema,
	durationSec: z.int().positive(),
	completed: z.boolean(),
});
