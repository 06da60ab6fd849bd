import { MAX_CATALOG_SIZE } from '@/constants/limits';
import fixture from '@/test/fixtures/journal-v1.json';
import { loadFixture, openJournal } from '@/test/openJournal';
import { readStoredDay } from '@/test/storedData';

const CUSTOM_SYMPTOM_ID = fixture.symptoms.at(-1).id;
const CUSTOM_FACTOR_ID = fixture.factors.at(-1).id;

function openAfterDeletion(catalogName, id) {
	const journal = openJournal(loadFixture(fixture));
	journal[catalogName].remove(id);
	return journal;
}

test('a first launch seeds the twelve built-in symptoms and no entries', () => {
	const { symptoms, dayEntries } = openJournal();
	expect(symptoms.getAll().filter((symptom) => symptom.builtIn)).toHaveLength(12);
	expect(dayEntries.getAll()).toEqual([]);
});

test('a built-in symptom cannot be deleted', () => {
	expect(() => openJournal().symptoms.remove('hot-flashes')).toThrow(RangeError);
});

test('a built-in symptom cannot be renamed', () => {
	expect(() => openJournal().symptoms.rename('hot-flashes', 'Flushes')).toThrow(RangeError);
});

test('a full catalog refuses another item', () => {
	const { factors } = openJournal();
	while (factors.getAll().length < MAX_CATALOG_SIZE) factors.add(`Item ${factors.getAll().length}`);
	expect(() => factors.add('One more')).toThrow('Your list holds up to 100.');
});

test('deleting a symptom keeps the note and the other scores of a day', () => {
	expect(readStoredDay(openAfterDeletion('symptoms', CUSTOM_SYMPTOM_ID), '2026-12-28')).toEqual({
		...fixture['dayEntries/2026-12-28'],
		scores: { 'hot-flashes': 10, 'brain-fog': 0, fatigue: 3 },
		updatedAt: expect.any(String),
	});
});

test('deleting a symptom keeps a period day', () => {
	const journal = openAfterDeletion('symptoms', CUSTOM_SYMPTOM_ID);
	expect(readStoredDay(journal, '2027-01-03')).toMatchObject({ period: true, flow: 'heavy' });
});

test('deleting a symptom deletes the entries that it leaves empty', () => {
	expect(readStoredDay(openAfterDeletion('symptoms', CUSTOM_SYMPTOM_ID), '2027-01-04')).toBeNull();
});

test('deleting a symptom reaches a day that is now in the future', () => {
	const date = '2027-01-15';
	const futureEntry = { ...fixture['dayEntries/2027-01-04'], id: date, date };
	const journal = openJournal(loadFixture({ ...fixture, [`dayEntries/${date}`]: futureEntry }));
	journal.symptoms.remove(CUSTOM_SYMPTOM_ID);
	expect(readStoredDay(journal, date)).toBeNull();
});

test('deleting a factor keeps the other factors of a day', () => {
	const journal = openAfterDeletion('factors', CUSTOM_FACTOR_ID);
	expect(readStoredDay(journal, '2027-01-01').factorIds).toEqual(['alcohol']);
});
