import { createDateFormatter, isMonthFirstLocale } from '@/lib/dateFormatter';

const today = '2027-01-14';
const dayFirst = createDateFormatter({ today, isMonthFirst: false, uses24HourClock: true });
const monthFirst = createDateFormatter({ today, isMonthFirst: true, uses24HourClock: false });

test.each([
	['en-US', true],
	['en-GB', false],
	['de-DE', false],
	['ja-JP', true],
])('isMonthFirstLocale of %s is %p', (localeTag, expected) => {
	expect(isMonthFirstLocale(localeTag)).toBe(expected);
});

test.each([
	['formatDateWithWeekday', [today], 'Thursday 14 January', 'Thursday, January 14'],
	['formatDate', ['2026-12-31'], '31 December 2026', 'December 31, 2026'],
	['formatShortDate', ['2026-12-28'], '28 Dec', 'Dec 28'],
	['formatDateRange', ['2027-01-04', '2027-01-10'], '4 – 10 January', 'January 4 – 10'],
	[
		'formatDateRange',
		['2026-12-28', '2027-01-03'],
		'28 December – 3 January',
		'December 28 – January 3',
	],
	['formatDateRange', ['2025-03-03', '2025-03-09'], '3 – 9 March 2025', 'March 3 – 9, 2025'],
	['formatTime', ['00:05'], '00:05', '12:05 AM'],
	['formatTime', ['20:30'], '20:30', '8:30 PM'],
])('%s of %j follows the phone', (name, args, expectedDayFirst, expectedMonthFirst) => {
	expect([dayFirst[name](...args), monthFirst[name](...args)]).toEqual([
		expectedDayFirst,
		expectedMonthFirst,
	]);
});
