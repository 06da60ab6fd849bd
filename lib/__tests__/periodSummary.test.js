import * as fc from 'fast-check';

import { addDays, listDates } from '@/lib/dates';
import { findCycles } from '@/lib/periods';
import { describePeriodDays, describePeriodSpread, summarizePeriods } from '@/lib/periodSummary';
import { assertProperty } from '@/test/assertProperty';

const RANGE = { startDate: '2026-10-26', endDate: '2027-01-14' };

function summarizeDates(dates, { flows = [], loadedStartDate = '2026-08-03' } = {}) {
	const dayEntries = dates
		.map((date, index) => ({ date, period: true, flow: flows[index] }))
		.filter(({ date }) => date >= loadedStartDate);
	return summarizePeriods({ dayEntries, loadedStartDate, range: RANGE });
}

test('a period that began before the range keeps its start and length', () => {
	expect(summarizeDates(listDates('2026-10-23', '2026-10-27'))).toMatchObject([
		{ startDate: '2026-10-23', dayCount: 5, isStartKnown: true },
	]);
});

test('a period that ended before the range is left out', () => {
	expect(summarizeDates(['2026-10-25'])).toEqual([]);
});

test('runs two days apart are one period', () => {
	expect(summarizeDates(['2026-11-13', '2026-11-14', '2026-11-17'])).toMatchObject([
		{ startDate: '2026-11-13', dayCount: 3 },
	]);
});

test('a period longer than the loaded entries has a minimum length', () => {
	const [period] = summarizeDates(listDates('2026-07-01', '2026-10-26'));
	expect(describePeriodDays(period)).toBe('At least 85 days');
});

test('flows are counted, heaviest first', () => {
	const flows = ['light', 'heavy', undefined, 'light'];
	const [period] = summarizeDates(listDates('2026-11-01', '2026-11-04'), { flows });
	expect(describePeriodDays(period)).toBe('4 days · 1 heavy, 2 light');
});

test('a period that includes today has a length so far', () => {
	expect(describePeriodDays(summarizeDates(['2027-01-14'])[0])).toBe('1 day so far');
});

test('the spread gives the shortest and longest gap and length', () => {
	const periods = summarizeDates([
		...listDates('2026-10-26', '2026-10-28'),
		...listDates('2026-11-19', '2026-11-24'),
		...listDates('2027-01-06', '2027-01-09'),
	]);
	expect(describePeriodSpread(periods)).toBe('24 to 48 days apart, lasting 3 to 6 days');
});

test('an ongoing period does not shorten the lengths', () => {
	const periods = summarizeDates([...listDates('2026-12-15', '2026-12-19'), '2027-01-14']);
	expect(describePeriodSpread(periods)).toBe('30 days apart, lasting 5 days');
});

test('one period has no spread', () => {
	expect(describePeriodSpread(summarizeDates(['2026-12-15']))).toBeNull();
});

test('every start reported as known is a start in the whole history', () => {
	const allDates = listDates(addDays(RANGE.startDate, -12), addDays(RANGE.startDate, 6));
	assertProperty(
		fc.property(fc.subarray(allDates), fc.integer({ min: 1, max: 8 }), (dates, lookbackDays) => {
			const loadedStartDate = addDays(RANGE.startDate, -lookbackDays);
			const reportedDates = summarizeDates(dates, { loadedStartDate })
				.filter((period) => period.isStartKnown)
				.map((period) => period.startDate);
			const actualDates = findCycles(dates).map((cycle) => cycle.startDate);
			expect(actualDates).toEqual(expect.arrayContaining(reportedDates));
		}),
		{ runCount: 500 },
	);
});
