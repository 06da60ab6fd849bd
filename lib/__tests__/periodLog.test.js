import { listPeriodLogRows } from '@/lib/periodLogRows';
import { describeLastPeriodDay, describeLongGap } from '@/lib/periodText';

const listKeys = (rows) => rows.map((row) => row.key);

test.each([
	['2026-10-15', null],
	['2026-10-14', '3 months'],
	['2026-01-15', '11 months'],
	['2026-01-14', '1 year'],
	['2011-12-14', '15 years and 1 month'],
])('the gap from %s to 14 January 2027 reads %j', (startDate, expectedText) => {
	expect(describeLongGap(startDate, '2027-01-14')).toBe(expectedText);
});

test.each([
	[null, 'No period days yet'],
	[{ daysSince: 0 }, 'Today is a period day'],
	[{ daysSince: 1 }, '1 day since your last period'],
	[{ daysSince: 2900 }, '2,900 days since your last period'],
])('a last period day of %j reads %j', (lastPeriodDay, expectedText) => {
	expect(describeLastPeriodDay(lastPeriodDay)).toBe(expectedText);
});

test('runs are newest first, and only an expanded run lists its days', () => {
	const rows = listPeriodLogRows(['2026-12-01', '2026-12-02', '2027-01-06'], ['2026-12-02']);
	expect(listKeys(rows)).toEqual(['run 2027-01-06', 'run 2026-12-01', '2026-12-01', '2026-12-02']);
});

test('both halves of a split run stay expanded', () => {
	const expandedDates = ['2027-01-05', '2027-01-06', '2027-01-07'];
	const rows = listPeriodLogRows(['2027-01-05', '2027-01-07'], expandedDates);
	expect(listKeys(rows)).toEqual(['run 2027-01-07', '2027-01-07', 'run 2027-01-05', '2027-01-05']);
});

test('only the first run of a merged period has its cycle length', () => {
	const rows = listPeriodLogRows(['2026-10-13', '2026-10-16', '2026-11-12'], []);
	expect(rows.map((row) => row.cycleLengthDays)).toEqual([null, null, 30]);
});
