import * as fc from 'fast-check';

import { calculateCalendarFigures, describeMonth, getDayDot } from '@/lib/calendar';
import { getMonth, getMonthRange, listDates } from '@/lib/dates';
import { createEmptyDayEntry } from '@/lib/dayEntries';
import { createMiniMonthPaths } from '@/lib/miniMonthPaths';
import { assertProperty, dateArbitrary } from '@/test/assertProperty';

const createEntry = (fields, date = '2027-01-01') => ({ ...createEmptyDayEntry(date), ...fields });
const countSubpaths = (path) => path.split('M').length - 1;

const MONTH_ENTRIES = [
	createEntry({ scores: { a: 9, b: 0, c: 0 } }),
	createEntry({ scores: { b: 8 }, period: true }),
	createEntry({ note: 'Away' }),
];

test.each([
	['a mean of 3.4', { scores: { a: 3, b: 3, c: 3, d: 4, e: 4 } }, 'low'],
	['a mean of 3.5', { scores: { a: 3, b: 4 } }, 'mid'],
	['a mean of 6.5', { scores: { a: 6, b: 7 } }, 'high'],
	['a score of 0', { scores: { a: 0 } }, 'low'],
	['only a note', { note: 'Away' }, 'unscored'],
	['only a factor', { factorIds: ['stress'] }, 'unscored'],
	['a note and a period', { note: 'Away', period: true }, 'unscored'],
	['only a period', { period: true, flow: 'light' }, null],
])('the dot of a day with %s', (_, fields, expectedDot) => {
	expect(getDayDot(createEntry(fields), null)).toBe(expectedDot);
});

test('a day that scores only other symptoms is unscored for the chosen one', () => {
	expect(getDayDot(createEntry({ scores: { b: 8 } }), 'a')).toBe('unscored');
});

test('the figures average every score', () => {
	const expected = { dayCount: 3, meanScore: 4.3, periodDayCount: 1 };
	expect(calculateCalendarFigures(MONTH_ENTRIES, null)).toEqual(expected);
});

test('the figures of one symptom count only the days that score it', () => {
	const expected = { dayCount: 2, meanScore: 4, periodDayCount: 1 };
	expect(calculateCalendarFigures(MONTH_ENTRIES, 'b')).toEqual(expected);
});

test('a month’s description omits empty bands', () => {
	expect(describeMonth(MONTH_ENTRIES, null)).toBe('3 days logged, 1 low, 1 high, 1 period day');
});

test('a small month draws one dot for each of its days', () => {
	assertProperty(
		fc.property(dateArbitrary, (date) => {
			const { startDate, endDate } = getMonthRange(getMonth(date));
			const dayEntries = [createEntry({ scores: { a: 8 } }, date)];
			const paths = createMiniMonthPaths(getMonth(date), dayEntries, null);
			expect(countSubpaths(paths.high)).toBe(1);
			expect(countSubpaths(paths.blank)).toBe(listDates(startDate, endDate).length - 1);
		}),
	);
});

test('a small month puts a Monday in its first column', () => {
	const paths = createMiniMonthPaths(
		'2027-01',
		[createEntry({ period: true }, '2027-01-04')],
		null,
	);
	expect(paths.period).toMatch(/^M0 /);
});
