import { randomUUID } from 'node:crypto';

import { createFakeStorage } from '@/dev/fakeStorage';
import { createRepositories } from '@/repositories/createRepositories';

export const JOURNAL_TODAY = '2027-01-14';

/** Opens the repositories without the screens. Opening the same `storage` again is a relaunch. */
export function openJournal(storage = createFakeStorage()) {
	const getToday = () => JOURNAL_TODAY;
	return { storage, ...createRepositories({ storage, getToday, createId: randomUUID }) };
}

/** @returns {object} Everything that the journal shows to the app. */
export function readJournal(journal) {
	return {
		settings: journal.settings.get(),
		entitlementCache: journal.entitlementCache.get(),
		symptoms: journal.symptoms.getAll(),
		factors: journal.factors.getAll(),
		dayEntries: journal.dayEntries.getAll(),
		relaxSessions: journal.relaxSessions.getRange('2026-01-01', JOURNAL_TODAY),
		timelineEvents: journal.timelineEvents.getAll(),
		appointmentQuestions: journal.appointmentQuestions.getAll(),
	};
}

/** @param {Record<string, unknown>} fixture Each stored key, with its JSON value parsed. */
export function loadFixture(fixture) {
	const storage = createFakeStorage();
	for (const [key, value] of Object.entries(fixture)) storage.set(key, JSON.stringify(value));
	return storage;
}
