import * as fc from 'fast-check';

import { addDays, listDates } from '@/lib/dates';
import { findCycles, findLastPeriodDay, findPeriodRuns } from '@/lib/periods';
import { assertProperty } from '@/test/assertProperty';

const periodDatesArbitrary = fc
	.uniqueArray(fc.integer({ min: 0, max: 60 }), { maxLength: 40 })
	.map((offsets) => offsets.map((offset) => addDays('2026-12-01', offset)).sort());

function listCycleLengths(periodDates) {
	return findCycles(periodDates).map((cycle) => cycle.cycleLengthDays);
}

test('runs cover exactly the period days', () => {
	assertProperty(
		fc.property(periodDatesArbitrary, (periodDates) => {
			const runs = findPeriodRuns(periodDates);
			expect(runs.flatMap((run) => listDates(run.startDate, run.endDate))).toEqual(periodDates);
		}),
	);
});

test('no run starts on the day after a period day', () => {
	assertProperty(
		fc.property(periodDatesArbitrary, (periodDates) => {
			for (const run of findPeriodRuns(periodDates)) {
				expect(periodDates).not.toContain(addDays(run.startDate, -1));
			}
		}),
	);
});

test('runs with two days between them are one period', () => {
	expect(listCycleLengths(['2026-10-13', '2026-10-14', '2026-10-17'])).toEqual([null]);
});

test('runs with three days between them are two periods', () => {
	expect(listCycleLengths(['2026-10-13', '2026-10-17'])).toEqual([4, null]);
});

test('cycle lengths have no cap', () => {
	expect(listCycleLengths(['2026-03-01', '2026-05-20'])).toEqual([80, null]);
});

test('days since counts whole days across a daylight-saving change', () => {
	expect(findLastPeriodDay(['2026-03-01'], '2026-03-09').daysSince).toBe(8);
});

test('a period day after today is not the last period day', () => {
	expect(findLastPeriodDay(['2026-05-01', '2026-05-27'], '2026-05-26').date).toBe('2026-05-01');
});
