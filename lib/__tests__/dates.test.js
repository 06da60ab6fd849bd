import * as fc from 'fast-check';

import {
	addDays,
	addMonths,
	countDaysBetween,
	getLocalDate,
	getMonthRange,
	getRecentWeeksRange,
	getWeekdayIndex,
	getWeekRange,
	isValidDate,
	listDates,
	listMonths,
} from '@/lib/dates';
import { assertProperty, dateArbitrary } from '@/test/assertProperty';

test.each(['2027-01-14', '2028-02-29'])('isValidDate accepts %s', (value) => {
	expect(isValidDate(value)).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-4', '0000-01-01', '2027-01-14T00:00', '', null])(
	'isValidDate rejects %p',
	(value) => {
		expect(isValidDate(value)).toBe(false);
	},
);

test.each([
	['2026-06-02T23:37:00Z', 'Europe/Berlin', '2026-06-03'],
	['2026-05-29T06:59:00Z', 'America/Los_Angeles', '2026-05-28'],
	['2026-12-31T11:00:00Z', 'Pacific/Auckland', '2027-01-01'],
])('getLocalDate of %s in %s is %s', (instant, timeZone, expectedDate) => {
	expect(getLocalDate(new Date(instant), timeZone)).toBe(expectedDate);
});

test('getLocalDate uses the default zone for a name that the engine rejects', () => {
	expect(getLocalDate(new Date(2027, 0, 14, 0, 5), 'Unknown/Zone')).toBe('2027-01-14');
});

test('countDaysBetween inverts addDays', () => {
	assertProperty(
		fc.property(dateArbitrary, fc.integer({ min: -6000, max: 6000 }), (date, dayCount) => {
			expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
		}),
	);
});

test('getWeekRange runs from Monday to Sunday around its date', () => {
	assertProperty(
		fc.property(dateArbitrary, (date) => {
			const { startDate, endDate } = getWeekRange(date);
			const dates = listDates(startDate, endDate);
			expect(dates.map(getWeekdayIndex)).toEqual([0, 1, 2, 3, 4, 5, 6]);
			expect(dates).toContain(date);
		}),
	);
});

test('a week spans the end of a year', () => {
	expect(getWeekRange('2027-01-03')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});

test('getRecentWeeksRange counts the current week as the last one', () => {
	expect(getRecentWeeksRange('2027-01-14', 12)).toEqual({
		startDate: '2026-10-26',
		endDate: '2027-01-14',
	});
});

test('addMonths goes back across the end of a year', () => {
	expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('listMonths includes both bounds', () => {
	expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('getMonthRange includes a leap day', () => {
	expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});
