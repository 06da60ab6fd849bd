import { FutureDateError } from '@/repositories/dayEntryRepository';
import fixture from '@/test/fixtures/journal-v1.json';
import { JOURNAL_TODAY as TODAY, loadFixture, openJournal } from '@/test/openJournal';
import { readStoredDay } from '@/test/storedData';

test.each([-1, 11, 2.5, NaN, '7', undefined])('a score of %p is refused', (score) => {
	const journal = openJournal();
	journal.dayEntries.setScores(TODAY, { fatigue: 3 });
	expect(() => journal.dayEntries.setScores(TODAY, { fatigue: score })).toThrow(
		'A score is a whole number from 0 to 10.',
	);
	expect(readStoredDay(journal, TODAY).scores).toEqual({ fatigue: 3 });
});

test('a note of 2,001 characters is refused', () => {
	expect(() => openJournal().dayEntries.setNote(TODAY, 'a'.repeat(2001))).toThrow(
		'Use 2,000 characters or fewer.',
	);
});

test('a future date is refused', () => {
	expect(() => openJournal().dayEntries.setNote('2027-01-15', 'a')).toThrow(FutureDateError);
});

test('a malformed date is refused', () => {
	expect(() => openJournal().dayEntries.setNote('2026-02-30', 'a')).toThrow(RangeError);
});

test('turning the period off removes its flow', () => {
	const journal = openJournal(loadFixture(fixture));
	journal.dayEntries.setPeriod('2027-01-03', false, 'heavy');
	expect(readStoredDay(journal, '2027-01-03')).not.toHaveProperty('flow');
});

test('a note that quotes the period field does not make a period day', () => {
	const journal = openJournal();
	journal.dayEntries.setNote(TODAY, '"period":true');
	expect(openJournal(journal.storage).dayEntries.getPeriodDates()).toEqual([]);
});

test('a removal that the disk refuses is reported as unsaved', () => {
	const journal = openJournal(loadFixture(fixture));
	journal.storage.setDiskFull(true);
	journal.dayEntries.remove('2026-12-31');
	expect(journal.faults.hasUnsavedChanges()).toBe(true);
});

test('an edit writes one key', () => {
	const journal = openJournal(loadFixture(fixture));
	const set = jest.spyOn(journal.storage, 'set');
	journal.dayEntries.setScores(TODAY, { fatigue: 3, anxiety: 0 });
	expect(set.mock.calls.map(([key]) => key)).toEqual(['dayEntries/2027-01-14']);
});

test('a range keeps its identity after an edit outside it', () => {
	const { dayEntries } = openJournal(loadFixture(fixture));
	const range = dayEntries.getRange('2026-12-28', '2027-01-03');
	dayEntries.setNote('2027-01-04', 'a');
	expect(dayEntries.getRange('2026-12-28', '2027-01-03')).toBe(range);
});

test('the period dates keep their identity after a score edit', () => {
	const { dayEntries } = openJournal(loadFixture(fixture));
	const periodDates = dayEntries.getPeriodDates();
	dayEntries.setScores('2027-01-02', { fatigue: 3 });
	expect(dayEntries.getPeriodDates()).toBe(periodDates);
});

test('the history is not read from storage again after an edit', () => {
	const journal = openJournal(loadFixture(fixture));
	journal.dayEntries.getAll();
	journal.dayEntries.setNote(TODAY, 'a');
	const getString = jest.spyOn(journal.storage, 'getString');
	journal.dayEntries.getAll();
	expect(getString).not.toHaveBeenCalled();
});
