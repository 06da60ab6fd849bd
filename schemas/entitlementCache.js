import { z } from 'zod';

import { instantSchema } from './fields';

export const entitlementCacheSchema = z.object({
	active: z.boolean(),
	plan: z.enum(['monthly', 'annual', 'trial']).nullable(),
	expiresAt: instantSchema.nullable(),
	checkedAt: instantSchema,
});
