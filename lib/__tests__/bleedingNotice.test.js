import * as fc from 'fast-check';

import { findBleedingNotice, listRunWithPreviousDate } from '@/lib/bleedingNotice';
import { addDays } from '@/lib/dates';
import { assertProperty } from '@/test/assertProperty';

const TODAY = '2027-01-14';
const getPastDate = (dayCount) => addDays(TODAY, -dayCount);
const TWO_GAPS = ['2022-01-01', '2024-01-01', '2024-01-02', '2026-01-01', '2026-02-01'];

function findNotice(periodDates, options) {
	return findBleedingNotice({
		periodDates,
		journalStartDate: periodDates[0],
		stage: 'peri',
		today: TODAY,
		dismissedDates: [],
		...options,
	});
}

test.each([
	[364, undefined],
	[365, 'gap'],
])('%i days between two period days give the reason %s', (gapDayCount, expectedReason) => {
	expect(findNotice([getPastDate(gapDayCount + 1), TODAY])?.reason).toBe(expectedReason);
});

test.each([
	[364, undefined],
	[365, 'gap'],
])('a first period in a journal %i days old gives the reason %s', (dayCount, expectedReason) => {
	expect(findNotice([TODAY], { journalStartDate: getPastDate(dayCount) })?.reason).toBe(
		expectedReason,
	);
});

test.each([
	['meno', 0, 'stage'],
	['post', 29, 'stage'],
	['post', 30, undefined],
	['peri', 0, undefined],
	['unsure', 0, undefined],
])('stage %s and a period %i days ago give the reason %s', (stage, dayCount, expectedReason) => {
	expect(findNotice([getPastDate(dayCount)], { stage })?.reason).toBe(expectedReason);
});

test('without a date, the latest qualifying run is covered', () => {
	expect(findNotice(TWO_GAPS).run.startDate).toBe('2026-01-01');
});

test('a date selects the run that contains it', () => {
	expect(findNotice(TWO_GAPS, { date: '2024-01-02' }).run.startDate).toBe('2024-01-01');
});

test('a date in a run that does not qualify has no notice', () => {
	expect(findNotice(TWO_GAPS, { date: '2026-02-01' })).toBeNull();
});

test('dismissing the latest run does not bring up an older one', () => {
	expect(findNotice(TWO_GAPS, { dismissedDates: ['2026-01-01'] })).toBeNull();
});

test('dismissing one run does not dismiss a later one', () => {
	expect(findNotice(TWO_GAPS, { dismissedDates: ['2024-01-01'] })).not.toBeNull();
});

test('the days near a date give the same note as the whole history', () => {
	const today = '2027-01-14';
	const offsetsArbitrary = fc.uniqueArray(
		fc.constantFrom(0, 1, 2, 4, 364, 365, 366, 367, 368, 733),
		{ minLength: 1 },
	);
	assertProperty(
		fc.property(offsetsArbitrary, fc.constantFrom('peri', 'post'), (offsets, stage) => {
			const periodDates = offsets.map((offset) => addDays(today, -offset)).sort();
			for (const date of periodDates) {
				const options = {
					journalStartDate: periodDates[0],
					stage,
					today,
					dismissedDates: [],
					date,
				};
				const nearbyDates = listRunWithPreviousDate(date, (day) => periodDates.includes(day));
				expect(findBleedingNotice({ ...options, periodDates: nearbyDates })).toEqual(
					findBleedingNotice({ ...options, periodDates }),
				);
			}
		}),
	);
});
