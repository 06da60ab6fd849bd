// journal-v1.json is what a released version stored. Never edit it: every release must open it.
import { NewerSchemaVersionError } from '@/repositories/createRepositories';
import fixture from '@/test/fixtures/journal-v1.json';
import { loadFixture, openJournal, readJournal } from '@/test/openJournal';
import { dumpStorage } from '@/test/storedData';

const listValues = (prefix) =>
	Object.keys(fixture)
		.filter((key) => key.startsWith(prefix))
		.flatMap((key) => fixture[key]);

test('a journal of format version 1 opens whole', () => {
	expect(readJournal(openJournal(loadFixture(fixture)))).toMatchObject({
		settings: fixture.settings,
		entitlementCache: fixture.entitlementCache,
		symptoms: fixture.symptoms,
		factors: fixture.factors,
		dayEntries: listValues('dayEntries/'),
		relaxSessions: listValues('relaxSessions/'),
		timelineEvents: fixture.timelineEvents,
		appointmentQuestions: fixture.appointmentQuestions,
	});
});

test('opening and reading a current journal writes nothing', () => {
	const storage = loadFixture(fixture);
	const expectedDump = dumpStorage({ storage });
	readJournal(openJournal(storage));
	expect(dumpStorage({ storage })).toEqual(expectedDump);
});

test('a journal with no factors, events or questions opens with its entries unchanged', () => {
	const { factors, timelineEvents, appointmentQuestions, ...olderFixture } = fixture;
	expect(openJournal(loadFixture(olderFixture)).dayEntries.getAll()).toEqual(
		listValues('dayEntries/'),
	);
});

test('a journal that has lost its schemaVersion keeps its entries', () => {
	const { schemaVersion, ...unversionedFixture } = fixture;
	expect(openJournal(loadFixture(unversionedFixture)).dayEntries.getAll()).toHaveLength(6);
});

test('a journal of a newer version is refused before any write', () => {
	const storage = loadFixture({ schemaVersion: 2, entries: 'in an unknown format' });
	const expectedDump = dumpStorage({ storage });
	expect(() => openJournal(storage)).toThrow(NewerSchemaVersionError);
	expect(dumpStorage({ storage })).toEqual(expectedDump);
});
