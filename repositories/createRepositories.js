import { z } from 'zod';

import { SCHEMA_VERSION, STORAGE_KEYS } from '@/constants/storage';
import {
	appointmentQuestionSchema,
	createAppointmentQuestionFormSchema,
} from '@/schemas/appointmentQuestion';
import { pendingDeletionSchema } from '@/schemas/catalogItem';
import { createTimelineEventFormSchema, timelineEventSchema } from '@/schemas/timelineEvent';

import { createCatalogRepository } from './catalogRepository';
import { createDayEntryRepository } from './dayEntryRepository';
import { decodeRecord } from './decodeRecord';
import { createEntitlementCacheRepository } from './entitlementCacheRepository';
import { createListRepository } from './listRepository';
import { createRecordStore } from './recordStore';
import { createRelaxSessionRepository } from './relaxSessionRepository';
import { createSettingsRepository } from './settingsRepository';

const schemaVersionSchema = z.int().positive();

export class NewerSchemaVersionError extends Error {
	constructor(storedVersion) {
		super(`Stored schemaVersion ${storedVersion} is newer than the supported ${SCHEMA_VERSION}.`);
		this.name = 'NewerSchemaVersionError';
	}
}

/**
 * Opens the journal in `storage`: seeds a new one, and finishes any interrupted operation.
 *
 * @param {{ storage: object, getToday: () => string, createId: () => string }} dependencies
 * @throws {NewerSchemaVersionError} Before any write, if a later release wrote the journal.
 */
export function createRepositories({ storage, getToday, createId }) {
	const store = createRecordStore(storage);
	const dayEntries = createDayEntryRepository({ store, getToday });
	const relaxSessions = createRelaxSessionRepository({ store, createId });
	const settings = createSettingsRepository({ store, dayEntries });
	const catalogs = {
		symptoms: createCatalogRepository('symptoms', { store, dayEntries, createId }),
		factors: createCatalogRepository('factors', { store, dayEntries, createId }),
	};
	const readRecord = (key, schema) => store.read(key, (rawText) => decodeRecord(rawText, schema));

	function initializeStorage() {
		const storedVersion = readRecord(STORAGE_KEYS.schemaVersion, schemaVersionSchema);
		if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaVersionError(storedVersion);

		// An empty store is a first launch or a "Delete all data", possibly an interrupted one.
		if (
			storedVersion === null &&
			storage.getAllKeys().every((key) => key === STORAGE_KEYS.filler)
		) {
			store.scrubFile();
		}
		settings.restoreIfLost();
		catalogs.symptoms.seedBuiltIns();
		catalogs.factors.seedBuiltIns();
		if (storedVersion === null) store.write([STORAGE_KEYS.schemaVersion, SCHEMA_VERSION]);

		const pendingDeletion = readRecord(STORAGE_KEYS.pendingDeletion, pendingDeletionSchema);
		if (pendingDeletion) catalogs[pendingDeletion.catalogName].completeDeletion(pendingDeletion.id);
	}

	initializeStorage();

	return {
		...catalogs,
		dayEntries,
		relaxSessions,
		settings,
		entitlementCache: createEntitlementCacheRepository({ store }),
		timelineEvents: createListRepository({
			store,
			createId,
			key: STORAGE_KEYS.timelineEvents,
			itemSchema: timelineEventSchema,
			createFormSchema: (otherEvents) => createTimelineEventFormSchema(otherEvents, getToday()),
			compareItems: (first, second) => Date.parse(first.date) - Date.parse(second.date),
		}),
		appointmentQuestions: createListRepository({
			store,
			createId,
			key: STORAGE_KEYS.appointmentQuestions,
			itemSchema: appointmentQuestionSchema,
			createFormSchema: createAppointmentQuestionFormSchema,
		}),
		faults: store.faults,
		subscribe: store.subscribe,

		deleteAllData() {
			store.clear();
			dayEntries.clearCaches();
			relaxSessions.clearCaches();
			initializeStorage();
		},
	};
}
