import { calculateMonthlyTrend, listTrendValues, parseTrendRange } from '@/lib/trends';
import { assignStyleSlots, resolveSelectedIds } from '@/lib/trendSelection';

const today = '2027-01-14';
const createEntry = (date, score) => ({ date, scores: { a: score } });

describe('calculateMonthlyTrend', () => {
	const dayEntries = [
		createEntry('2026-11-02', 2),
		createEntry('2026-12-01', 4),
		createEntry('2026-12-31', 6),
	];
	const editedEntries = [...dayEntries.slice(0, 2), createEntry('2026-12-31', 10)];

	test('starts with the month of the first score', () => {
		const entries = [{ date: '2010-05-05', scores: {} }, createEntry('2012-02-29', 3)];
		const { intervals } = calculateMonthlyTrend({ dayEntries: entries, today });
		expect(intervals[0]).toMatchObject({ startDate: '2012-02-01', endDate: '2012-02-29' });
	});

	test('pads a new journal to six months', () => {
		const trend = calculateMonthlyTrend({ dayEntries, today });
		expect(listTrendValues(trend, 'a')).toEqual([null, null, null, 2, 5, null]);
	});

	test('recomputes an edited month', () => {
		calculateMonthlyTrend({ dayEntries, today });
		const trend = calculateMonthlyTrend({ dayEntries: editedEntries, today });
		expect(listTrendValues(trend, 'a').at(-2)).toBe(7);
	});

	test('reuses the means of an unedited month', () => {
		const getNovemberMeans = (entries) =>
			calculateMonthlyTrend({ dayEntries: entries, today }).intervals.at(-3).meanScores;
		expect(getNovemberMeans(dayEntries)).toBe(getNovemberMeans(editedEntries));
	});
});

test.each([
	['4', 4],
	['all', 'all'],
	['5', null],
	['', null],
	[undefined, null],
	[['4'], null],
])('the range parameter %p parses to %p', (parameter, expectedRange) => {
	expect(parseTrendRange(parameter)).toBe(expectedRange);
});

describe('resolveSelectedIds', () => {
	const symptoms = ['a', 'b', 'c', 'd'].map((id, sortOrder) => ({
		id,
		sortOrder,
		active: id !== 'a',
	}));
	const recentDayEntries = [{ scores: { a: 5, b: 1, c: 3, d: 9 } }];

	test.each([
		['no choice gives the three highest', { storedIds: null }, ['d', 'a', 'c']],
		['no scores gives the active ones', { storedIds: null, recentDayEntries: [] }, ['b', 'c', 'd']],
		['an empty choice stays empty', { storedIds: [] }, []],
		['a deleted id drops out', { storedIds: ['deleted', 'b'] }, ['b']],
		['only deleted ids count as no choice', { storedIds: ['deleted'] }, ['d', 'a', 'c']],
		['a linked symptom shows alone', { storedIds: ['b'], linkedId: 'c' }, ['c']],
		['an unknown linked id is ignored', { storedIds: ['b'], linkedId: 'unknown' }, ['b']],
	])('%s', (_, options, expectedIds) => {
		expect(resolveSelectedIds({ symptoms, recentDayEntries, ...options })).toEqual(expectedIds);
	});
});

test('a series keeps its style when another is removed', () => {
	expect(assignStyleSlots(['b', 'c'], ['a', 'b', 'c'])).toEqual([null, 'b', 'c']);
});

test('a new series takes the first free style', () => {
	expect(assignStyleSlots(['b', 'd'], [null, 'b', null])).toEqual(['d', 'b', null]);
});
