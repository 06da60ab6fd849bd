import { createDateFormatter } from '@/lib/dateFormatter';
import { resolveWeekStart, summarizeWeek } from '@/lib/weekSummary';
import { describeWeekChange, formatWeekDates, formatWeekTitle } from '@/lib/weekText';

const TODAY = '2027-01-14';

const createEntries = (scores) =>
	scores.map((score, index) => ({ date: `2027-01-1${index + 1}`, note: '', scores: { a: score } }));

const summarizeTestWeek = (options) =>
	summarizeWeek({
		weekStart: '2027-01-11',
		dayEntries: [],
		previousDayEntries: [],
		relaxSessions: [],
		symptoms: [{ id: 'a', sortOrder: 0 }],
		...options,
	});

test.each([undefined, '', 'today', '2027-02-30', '2027-01-18', ['2026-12-01']])(
	'the date parameter %p resolves to the current week',
	(date) => {
		expect(resolveWeekStart(date, TODAY)).toBe('2027-01-11');
	},
);

test('a Sunday resolves to the Monday before it', () => {
	expect(resolveWeekStart('2027-01-03', TODAY)).toBe('2026-12-28');
});

test('the change is the difference between the rounded means', () => {
	const { rankedSymptoms } = summarizeTestWeek({
		dayEntries: createEntries([4, 5, 5]),
		previousDayEntries: createEntries([4, 4, 5]),
	});
	expect(rankedSymptoms[0].change).toBe(0.4);
});

test.each([
	[[], 0],
	[[30], 1],
	[[89], 1],
	[[45, 45], 2],
	[[40, 40, 40], 2],
])('sessions of %p seconds total %p minutes', (durations, expectedMinutes) => {
	const relaxSessions = durations.map((durationSec) => ({ durationSec }));
	expect(summarizeTestWeek({ relaxSessions }).relaxMinutes).toBe(expectedMinutes);
});

test.each([
	[2, true, '+2.0 higher than last week'],
	[-0.7, true, '−0.7 lower than last week'],
	[0, true, 'Same as last week'],
	[0.1, false, '+0.1 higher than the week before'],
	[0, false, 'Same as the week before'],
])('a change of %p with isCurrentWeek %p reads %p', (change, isCurrentWeek, expectedText) => {
	expect(describeWeekChange(change, isCurrentWeek)).toBe(expectedText);
});

test.each([
	[0, 'This week'],
	[1, 'Last week'],
	[51, '51 weeks ago'],
	[52, '1 year ago'],
	[110, '2 years ago'],
])('the title for weeksAgo %p is %p', (weeksAgo, expectedTitle) => {
	expect(formatWeekTitle(weeksAgo)).toBe(expectedTitle);
});

test.each([
	['2027-01-04', '4 – 10 January'],
	['2026-12-28', '28 Dec – 3 Jan'],
	['2026-11-30', '30 Nov – 6 Dec 2026'],
])('the dates of the week of %s read %p', (weekStart, expectedText) => {
	const dateFormatter = createDateFormatter({ today: TODAY, isMonthFirst: false });
	expect(formatWeekDates(weekStart, TODAY, dateFormatter)).toBe(expectedText);
});
