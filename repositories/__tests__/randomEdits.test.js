// Runs random edits, full disks and relaunches against the repositories and a plain model of them.
import * as fc from 'fast-check';

import { listDates } from '@/lib/dates';
import { assertProperty } from '@/test/assertProperty';
import { openJournal } from '@/test/openJournal';

const DATES = listDates('2026-12-30', '2027-01-02');
const CUSTOM_NAME = 'Itchy skin';

const date = fc.constantFrom(...DATES);
const createStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const stepArbitrary = fc.oneof(
	createStep('score', { date, isCustom: fc.boolean(), score: fc.option(fc.nat(10), { freq: 3 }) }),
	createStep('note', { date, note: fc.constantFrom('', ' \n', 'Tired', ' "period":true 🌧') }),
	createStep('period', { date, period: fc.boolean() }),
	createStep('factor', { date, hasFactor: fc.boolean() }),
	createStep('clear', { date }),
	createStep('deleteCustomSymptom'),
	createStep('setDiskFull', { isFull: fc.boolean() }),
	createStep('relaunch'),
);

// The model keeps every day, with the two symptoms and the one factor as plain fields.
const EMPTY_DAY = { fatigue: null, custom: null, note: '', period: false, hasFactor: false };

function applyToModel(days, { type, date: editedDate, isCustom, score, ...fields }) {
	const updateDay = (changes) =>
		days.map((day) => (day.date === editedDate ? { ...day, ...changes } : day));
	if (type === 'score') return updateDay({ [isCustom ? 'custom' : 'fatigue']: score });
	if (type === 'note') return updateDay({ note: fields.note.trim() ? fields.note : '' });
	if (type === 'clear') return updateDay(EMPTY_DAY);
	if (type === 'deleteCustomSymptom') return days.map((day) => ({ ...day, custom: null }));
	return updateDay(fields);
}

const findCustomId = ({ symptoms }) =>
	symptoms.getAll().find(({ name }) => name === CUSTOM_NAME)?.id;

function applyToJournal(journal, step) {
	const { dayEntries, symptoms } = journal;
	const getCustomId = () => findCustomId(journal) ?? symptoms.add(CUSTOM_NAME);
	const edits = {
		score: () =>
			dayEntries.setScores(step.date, { [step.isCustom ? getCustomId() : 'fatigue']: step.score }),
		note: () => dayEntries.setNote(step.date, step.note),
		period: () => dayEntries.setPeriod(step.date, step.period),
		factor: () => dayEntries.setFactor(step.date, 'alcohol', step.hasFactor),
		clear: () => dayEntries.remove(step.date),
		deleteCustomSymptom: () => symptoms.remove(getCustomId()),
	};
	edits[step.type]();
}

function expectJournalToMatch(journal, days) {
	const customId = findCustomId(journal);
	const convertEntry = (dayEntry) => ({
		date: dayEntry.date,
		fatigue: dayEntry.scores.fatigue ?? null,
		custom: dayEntry.scores[customId] ?? null,
		note: dayEntry.note,
		period: dayEntry.period,
		hasFactor: dayEntry.factorIds !== undefined,
	});
	const loggedDays = days.filter((day) =>
		Object.keys(EMPTY_DAY).some((field) => day[field] !== EMPTY_DAY[field]),
	);
	const { dayEntries } = journal;

	expect(dayEntries.getAll().map(convertEntry)).toEqual(loggedDays);
	expect(dayEntries.getRange(DATES[0], DATES.at(-1)).map(convertEntry)).toEqual(loggedDays);
	expect(dayEntries.getDates()).toEqual(loggedDays.map((day) => day.date));
	expect(dayEntries.getPeriodDates()).toEqual(
		days.filter((day) => day.period).map((day) => day.date),
	);
}

test('the journal shows every edit, and a relaunch keeps every acknowledged one', () => {
	const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
	assertProperty(
		fc.property(stepsArbitrary, (steps) => {
			let journal = openJournal();
			let days = DATES.map((dayDate) => ({ date: dayDate, ...EMPTY_DAY }));
			let acknowledgedDays = days;

			for (const step of steps) {
				if (step.type === 'relaunch') {
					journal = openJournal(journal.storage);
					days = acknowledgedDays;
				} else if (step.type === 'setDiskFull') {
					journal.storage.setDiskFull(step.isFull);
					journal.faults.retryWrites();
				} else {
					applyToJournal(journal, step);
					days = applyToModel(days, step);
				}
				if (!journal.faults.hasUnsavedChanges()) acknowledgedDays = days;
				expectJournalToMatch(journal, days);
			}
		}),
	);
});
