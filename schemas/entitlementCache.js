import { z } from 'zod';

import { PLAN_IDS } from '@/constants/billing';

import { instantSchema } from './fields';

export const entitlementCacheSchema = z.object({
	active: z.boolean(),
	plan: z.enum([...PLAN_IDS, 'trial']).nullable(),
	expiresAt: instantSchema.nullable(),
	checkedAt: instantSchema,
});
