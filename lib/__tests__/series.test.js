import * as fc from 'fast-check';

import { addDays, getWeekdayIndex, getWeekRange } from '@/lib/dates';
import {
	calculateMeanSeries,
	groupEntriesByRange,
	listRecentWeeks,
	splitSeriesAtGaps,
} from '@/lib/series';
import { assertProperty, dateArbitrary } from '@/test/assertProperty';

const weekCountArbitrary = fc.constantFrom(4, 12, 26);

test('the last recent week is the week of today', () => {
	assertProperty(
		fc.property(dateArbitrary, weekCountArbitrary, (today, weekCount) => {
			expect(listRecentWeeks(today, weekCount).at(-1)).toEqual(getWeekRange(today));
		}),
	);
});

test('recent weeks start on Mondays and leave no day out', () => {
	assertProperty(
		fc.property(dateArbitrary, weekCountArbitrary, (today, weekCount) => {
			const weeks = listRecentWeeks(today, weekCount);
			expect(weeks.map(({ startDate }) => getWeekdayIndex(startDate))).toEqual(
				Array(weekCount).fill(0),
			);
			expect(weeks.slice(1).map(({ startDate }) => startDate)).toEqual(
				weeks.slice(0, -1).map(({ endDate }) => addDays(endDate, 1)),
			);
		}),
	);
});

test('grouping agrees with filtering each range', () => {
	const offsetsArbitrary = fc.uniqueArray(fc.integer({ min: -40, max: 10 }), { maxLength: 40 });
	assertProperty(
		fc.property(dateArbitrary, offsetsArbitrary, (today, offsets) => {
			const dates = offsets.map((offset) => addDays(today, offset)).sort();
			const dayEntries = dates.map((date) => ({ date }));
			const weeks = listRecentWeeks(today, 4);
			expect(groupEntriesByRange(dayEntries, weeks)).toEqual(
				weeks.map(({ startDate, endDate }) =>
					dayEntries.filter(({ date }) => startDate <= date && date <= endDate),
				),
			);
		}),
	);
});

test('a group without a score is a gap, and a group of zeros is not', () => {
	const entryGroups = [[], [{ scores: { other: 5 } }], [{ scores: { fatigue: 0 } }]];
	expect(calculateMeanSeries(entryGroups, 'fatigue')).toEqual([null, null, 0]);
});

test('a series splits at each gap', () => {
	expect(splitSeriesAtGaps([0, 2, null, null, 5, null])).toEqual([
		[
			{ index: 0, value: 0 },
			{ index: 1, value: 2 },
		],
		[{ index: 4, value: 5 }],
	]);
});

test('a series of gaps has no segments', () => {
	expect(splitSeriesAtGaps([null, null])).toEqual([]);
});
