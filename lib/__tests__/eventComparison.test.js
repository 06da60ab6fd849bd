import * as fc from 'fast-check';

import { addDays } from '@/lib/dates';
import { compareSymptoms, describeComparison, getComparisonRange } from '@/lib/eventComparison';
import { assertProperty, dateArbitrary } from '@/test/assertProperty';

const EVENT_DATE = '2026-06-01';
const SYMPTOMS = [
	{ id: 'fatigue', sortOrder: 0 },
	{ id: 'anxiety', sortOrder: 1 },
];

/** @param {[number, Record<string, number>][]} scoresByOffset Offsets are days from the event. */
function compareScores(scoresByOffset, today = '2027-01-14') {
	const dayEntries = scoresByOffset.map(([offset, scores]) => ({
		date: addDays(EVENT_DATE, offset),
		scores,
	}));
	return compareSymptoms({ dayEntries, symptoms: SYMPTOMS, eventDate: EVENT_DATE, today });
}

test('the day of the event counts as since', () => {
	expect(
		compareScores([
			[-1, { fatigue: 8 }],
			[0, { fatigue: 0 }],
		]),
	).toEqual([
		{
			symptom: SYMPTOMS[0],
			before: { meanScore: 8, scoredDayCount: 1 },
			since: { meanScore: 0, scoredDayCount: 1 },
		},
	]);
});

test('each side ends after 84 days', () => {
	const [{ before, since }] = compareScores(
		[-85, -84, 83, 84].map((offset) => [offset, { fatigue: 5 }]),
	);
	expect([before.scoredDayCount, since.scoredDayCount]).toEqual([1, 1]);
});

test('a day after today is not counted', () => {
	expect(compareScores([[1, { fatigue: 5 }]], EVENT_DATE)).toEqual([]);
});

test('symptoms are ranked by their mean and not by their change', () => {
	const comparisons = compareScores([
		[-1, { fatigue: 9, anxiety: 7 }],
		[1, { fatigue: 1, anxiety: 7 }],
	]);
	expect(comparisons.map(({ symptom }) => symptom.id)).toEqual(['anxiety', 'fatigue']);
});

test.each([
	[[7, 7], [4, 7], '3.0 lower'],
	[[0, 7], [2, 30], '2.0 higher'],
	[[4, 7], [4, 7], 'Same as before'],
	[[4, 30], [9, 6], 'Too few days to compare'],
	[[null, 0], [4, 1], 'No scores before'],
	[[4, 1], [null, 0], 'No scores since'],
])('a mean and day count of %j before and %j since read %s', (before, since, expectedText) => {
	const createSide = ([meanScore, scoredDayCount]) => ({ meanScore, scoredDayCount });
	expect(describeComparison({ before: createSide(before), since: createSide(since) })).toBe(
		expectedText,
	);
});

test('the range never passes today or 24 weeks', () => {
	assertProperty(
		fc.property(dateArbitrary, dateArbitrary, (eventDate, today) => {
			const { startDate, endDate } = getComparisonRange(eventDate, today);
			expect(endDate <= today && endDate < addDays(startDate, 168)).toBe(true);
		}),
	);
});

test('each scored day in the range counts on exactly one side', () => {
	const offsetsArbitrary = fc.uniqueArray(fc.integer({ min: -84, max: 83 }), { minLength: 1 });
	assertProperty(
		fc.property(offsetsArbitrary, (offsets) => {
			const [{ before, since }] = compareScores(offsets.map((offset) => [offset, { fatigue: 3 }]));
			expect(before.scoredDayCount).toBe(offsets.filter((offset) => offset < 0).length);
			expect(since.scoredDayCount).toBe(offsets.filter((offset) => offset >= 0).length);
		}),
	);
});
