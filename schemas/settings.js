import { z } from 'zod';

import {
	APPEARANCE_OPTIONS,
	RELAX_DURATION_OPTIONS,
	STAGE_OPTIONS,
	TREND_RANGE_OPTIONS,
} from '@/constants/options';

import { createOptionSchema, dateSchema, idSchema, instantSchema } from './fields';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

// Preferences have defaults, so a later release can add one without a migration.
export const settingsSchema = z.object({
	stage: createOptionSchema(STAGE_OPTIONS),
	onboardedAt: instantSchema.nullable(),
	disclaimerAcceptedAt: instantSchema.nullable(),
	setupStartDate: dateSchema.nullable().default(null),
	weekStartsOn: z.literal('mon').default('mon'),
	reminderEnabled: z.boolean().default(false),
	reminderTime: z.string().regex(TIME_PATTERN).default('20:00'),
	appearance: createOptionSchema(APPEARANCE_OPTIONS).default('system'),
	appLockEnabled: z.boolean().default(false),
	relaxDurationSec: createOptionSchema(RELAX_DURATION_OPTIONS).default(180),
	relaxToneEnabled: z.boolean().default(false),
	trendRange: createOptionSchema(TREND_RANGE_OPTIONS).default(12),
	trendSymptomIds: z.array(idSchema).nullable().default(null),
	dismissedBleedingNoticeDates: z.array(dateSchema).default([]),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({
	stage: 'unsure',
	onboardedAt: null,
	disclaimerAcceptedAt: null,
});
