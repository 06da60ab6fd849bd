import * as fc from 'fast-check';

import {
	calculateDayMean,
	calculateMeanChange,
	calculateMeanScore,
	collectScores,
	getScoreBand,
	rankSymptoms,
} from '@/lib/scores';
import { assertProperty } from '@/test/assertProperty';

const symptoms = ['a', 'b', 'c'].map((id, sortOrder) => ({ id, sortOrder }));

function rankSymptomIds(...scoresByDay) {
	const dayEntries = scoresByDay.map((scores) => ({ scores }));
	return rankSymptoms(dayEntries, symptoms).map(({ symptom }) => symptom.id);
}

test.each([
	[0, 'low'],
	[3.4, 'low'],
	[3.5, 'mid'],
	[6.4, 'mid'],
	[6.5, 'high'],
	[10, 'high'],
])('the band of %p is %s', (score, expectedBand) => {
	expect(getScoreBand(score)).toBe(expectedBand);
});

test('calculateMeanScore rounds half up', () => {
	expect(calculateMeanScore([1, 0, 0, 0])).toBe(0.3);
});

test('calculateMeanScore is null with no scores', () => {
	expect(calculateMeanScore([])).toBeNull();
});

test('calculateMeanScore is within 0.05 of the exact mean', () => {
	assertProperty(
		fc.property(fc.array(fc.integer({ min: 0, max: 10 }), { minLength: 1 }), (scores) => {
			const exactMean = calculateDayMean({ scores: { ...scores } });
			expect(Math.abs(calculateMeanScore(scores) - exactMean)).toBeLessThan(0.0500001);
		}),
	);
});

test('calculateMeanChange leaves no floating-point residue', () => {
	expect(calculateMeanChange(0.3, 0.1)).toBe(0.2);
});

test('collectScores keeps zeros and skips unscored days', () => {
	const dayEntries = [{ scores: { a: 0 } }, { scores: {} }, { scores: { a: 6 } }];
	expect(collectScores(dayEntries, 'a')).toEqual([0, 6]);
});

test('rankSymptoms puts the highest mean first and omits unscored symptoms', () => {
	expect(rankSymptomIds({ a: 2, c: 9 })).toEqual(['c', 'a']);
});

test('rankSymptoms gives a tie to more scored days', () => {
	expect(rankSymptomIds({ a: 5, b: 5 }, { b: 5 })).toEqual(['b', 'a']);
});

test('rankSymptoms gives a remaining tie to sortOrder', () => {
	expect(rankSymptomIds({ c: 5, b: 5 })).toEqual(['b', 'c']);
});
