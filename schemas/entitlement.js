import { z } from 'zod';

import { PLAN_IDS } from '@/constants/billing';

import { instantSchema } from './fields';

export const activeEntitlementSchema = z.object({
	active: z.literal(true),
	plan: z.enum([...PLAN_IDS, 'trial']),
	expiresAt: instantSchema,
});

/** An answer of the BillingService. Anything else counts as an unreachable store. */
export const entitlementSchema = z.union([
	activeEntitlementSchema,
	z.object({ active: z.literal(false), plan: z.null(), expiresAt: z.null() }),
]);
