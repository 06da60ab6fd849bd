import { BUILT_IN_FACTORS, BUILT_IN_SYMPTOMS } from '@/constants/catalogs';
import { KEY_PREFIXES, SCHEMA_VERSION, STORAGE_KEYS } from '@/constants/storage';
import { addDays, getMonth } from '@/lib/dates';
import { createEmptyDayEntry } from '@/lib/dayEntries';
import { DEFAULT_SETTINGS } from '@/schemas/settings';

const convertToInstant = (date) => `${date}T12:00:00.000Z`;

function createCatalog(builtInItems, customItems, activeIds, createdAt) {
	return [
		...builtInItems.map((item) => ({
			builtIn: true,
			active: activeIds.includes(item.id),
			...item,
		})),
		...customItems.map((item) => ({ builtIn: false, active: true, ...item })),
	].map((item, sortOrder) => ({ ...item, sortOrder, createdAt }));
}

/** Stores `dayEntries`. Each needs only its `date`; other fields default to empty. */
export function seedDayEntries(storage, dayEntries) {
	for (const { date, ...fields } of dayEntries) {
		const dayEntry = { ...createEmptyDayEntry(date), updatedAt: convertToInstant(date), ...fields };
		storage.set(KEY_PREFIXES.dayEntries + date, JSON.stringify(dayEntry));
	}
}

/** Writes the journal of an onboarded, subscribed user straight into an empty `storage`. */
export function seedJournal(
	storage,
	{
		today,
		settings = {},
		entitlementCache = {},
		activeSymptomIds = ['hot-flashes', 'brain-fog'],
		customSymptoms = [],
		customFactors = [],
		dayEntries = [],
		relaxSessions = [],
		timelineEvents = [],
		appointmentQuestions = [],
	},
) {
	const setupStartDate = settings.setupStartDate ?? addDays(today, -30);
	const onboardedAt = convertToInstant(setupStartDate);
	const factorIds = BUILT_IN_FACTORS.map((factor) => factor.id);
	const records = {
		[STORAGE_KEYS.schemaVersion]: SCHEMA_VERSION,
		[STORAGE_KEYS.settings]: {
			...DEFAULT_SETTINGS,
			stage: 'peri',
			onboardedAt,
			disclaimerAcceptedAt: onboardedAt,
			setupStartDate,
			...settings,
		},
		[STORAGE_KEYS.entitlementCache]: {
			active: true,
			plan: 'annual',
			expiresAt: convertToInstant(addDays(today, 300)),
			checkedAt: convertToInstant(today),
			...entitlementCache,
		},
		[STORAGE_KEYS.symptoms]: createCatalog(
			BUILT_IN_SYMPTOMS,
			customSymptoms,
			activeSymptomIds,
			onboardedAt,
		),
		[STORAGE_KEYS.factors]: createCatalog(BUILT_IN_FACTORS, customFactors, factorIds, onboardedAt),
		[STORAGE_KEYS.timelineEvents]: timelineEvents,
		[STORAGE_KEYS.appointmentQuestions]: appointmentQuestions,
	};
	for (const session of relaxSessions) {
		const key = KEY_PREFIXES.relaxSessions + getMonth(session.date);
		const defaults = { startedAt: convertToInstant(session.date), completed: true };
		records[key] = [...(records[key] ?? []), { ...defaults, ...session }];
	}

	for (const [key, value] of Object.entries(records)) storage.set(key, JSON.stringify(value));
	seedDayEntries(storage, dayEntries);
}
