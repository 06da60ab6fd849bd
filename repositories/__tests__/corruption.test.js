import fixture from '@/test/fixtures/journal-v1.json';
import { loadFixture, openJournal, readJournal } from '@/test/openJournal';
import { dumpStorage } from '@/test/storedData';

const SESSION = { startedAt: '2027-01-05T10:00:00.000Z', durationSec: 60, completed: true };

// One stored value of each kind: the part of the journal that it feeds, and an edit that rewrites it.
const RECORDS = [
	['schemaVersion', null, () => {}],
	['settings', 'settings', (journal) => journal.settings.update({ stage: 'post' })],
	[
		'entitlementCache',
		'entitlementCache',
		(journal) => journal.entitlementCache.save({ active: false, plan: null, expiresAt: null }),
	],
	['symptoms', 'symptoms', (journal) => journal.symptoms.add('Dry eyes')],
	['factors', 'factors', (journal) => journal.factors.add('Travel')],
	[
		'dayEntries/2026-12-28',
		'dayEntries',
		(journal) => journal.dayEntries.setNote('2026-12-28', 'a'),
	],
	[
		'relaxSessions/2027-01',
		'relaxSessions',
		(journal) => journal.relaxSessions.save({ ...SESSION, date: '2027-01-05' }),
	],
	[
		'timelineEvents',
		'timelineEvents',
		(journal) => journal.timelineEvents.add({ date: '2027-01-05', title: 'New job' }),
	],
	[
		'appointmentQuestions',
		'appointmentQuestions',
		(journal) => journal.appointmentQuestions.add({ text: 'Why?' }),
	],
	['pendingDeletion', null, (journal) => journal.factors.remove(journal.factors.add('Travel'))],
];
const CORRUPTIONS = {
	truncated: (rawText = '{"id":"a"}') => rawText.slice(0, -1),
	'of the wrong shape': () => '{"unexpected":[1]}',
	null: () => 'null',
};

function openCorrupted(key, corrupt) {
	const storage = loadFixture(fixture);
	const rawText = corrupt(storage.getString(key));
	storage.set(key, rawText);
	return { rawText, ...openJournal(storage) };
}

describe.each(RECORDS)('%s', (key, affectedPart, rewrite) => {
	describe.each(Object.entries(CORRUPTIONS))('%s', (_, corrupt) => {
		test('leaves the rest of the journal readable', () => {
			const { [affectedPart]: omitted, ...expected } = readJournal(
				openJournal(loadFixture(fixture)),
			);
			expect(readJournal(openCorrupted(key, corrupt))).toMatchObject(expected);
		});

		test('is reported', () => {
			const journal = openCorrupted(key, corrupt);
			readJournal(journal);
			expect(journal.faults.getUnacknowledgedKeys()).toEqual([key]);
		});

		test('keeps its raw text when the key is written again', () => {
			const journal = openCorrupted(key, corrupt);
			rewrite(journal);
			expect(Object.values(dumpStorage(journal))).toContain(journal.rawText);
		});
	});
});

test('an unreadable day leaves the other days readable', () => {
	const journal = openCorrupted('dayEntries/2026-12-28', CORRUPTIONS.truncated);
	expect(journal.dayEntries.getAll()).toHaveLength(5);
});

test('an entry stored under the key of another date is unreadable', () => {
	const journal = openCorrupted('dayEntries/2026-12-28', (text) =>
		text.replaceAll('12-28', '12-29'),
	);
	expect(journal.dayEntries.isUnreadable('2026-12-28')).toBe(true);
});

test('one malformed item leaves the rest of its list readable', () => {
	const journal = openCorrupted('symptoms', (text) => text.replace('"name":"Anxiety"', '"name":7'));
	expect(journal.symptoms.getAll().map((symptom) => symptom.name)).toContain('Itchy skin');
});

test('one invalid preference leaves the app lock on', () => {
	const journal = openCorrupted('settings', (text) => text.replace('"all"', '52'));
	expect(journal.settings.get()).toEqual({ ...fixture.settings, trendRange: 12 });
});

test('a journal that has lost its settings stays onboarded', () => {
	const { settings, ...remainingKeys } = fixture;
	expect(openJournal(loadFixture(remainingKeys)).settings.get().onboardedAt).not.toBeNull();
});

test('every scored symptom is active again when the list of symptoms is unreadable', () => {
	const symptoms = openCorrupted('symptoms', CORRUPTIONS.truncated).symptoms.getAll();
	expect(symptoms.filter(({ active }) => active).map(({ name }) => name)).toEqual([
		'Hot flashes',
		'Brain fog',
		'Fatigue',
		'Recovered symptom 1',
	]);
});

test('an unreadable day counts as a day, whether or not it has been read', () => {
	const journal = openCorrupted('dayEntries/2026-12-28', CORRUPTIONS.truncated);
	journal.dayEntries.get('2026-12-28');
	expect(journal.dayEntries.getDates()).toHaveLength(6);
});

test('a second corruption of a key does not overwrite the text of the first', () => {
	const key = 'dayEntries/2026-12-28';
	const { storage } = openJournal(loadFixture(fixture));
	for (const rawText of ['first', 'second']) {
		storage.set(key, rawText);
		openJournal(storage).dayEntries.setNote('2026-12-28', 'a');
	}
	expect(Object.values(dumpStorage({ storage }))).toEqual(
		expect.arrayContaining(['first', 'second']),
	);
});

test('unreadable text is not overwritten while its copy cannot be written', () => {
	const key = 'dayEntries/2026-12-28';
	const journal = openCorrupted(key, CORRUPTIONS.truncated);
	jest.spyOn(journal.storage, 'set').mockImplementation(() => {
		throw new Error('No space for the copy');
	});
	journal.dayEntries.remove('2026-12-28');
	expect(journal.storage.getString(key)).toBe(journal.rawText);
});

test('a dismissed record is not reported at the next launch', () => {
	const journal = openCorrupted('timelineEvents', CORRUPTIONS.truncated);
	readJournal(journal);
	journal.faults.acknowledgeUnreadableKeys();
	const relaunchedJournal = openJournal(journal.storage);
	readJournal(relaunchedJournal);
	expect(relaunchedJournal.faults.getUnacknowledgedKeys()).toEqual([]);
});
