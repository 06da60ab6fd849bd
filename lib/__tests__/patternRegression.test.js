import { mean, probit, standardDeviation } from 'simple-statistics';

import { createRandom } from '@/dev/createRandom';
import { estimateAutocorrelation } from '@/lib/autocorrelation';
import { calculateRobustVariance, fitLeastSquares } from '@/lib/leastSquares';
import { calculateZScores, convertTToZ } from '@/lib/patternRegression';

/** @returns {number[]} Every `stepDays`-th value of a daily AR(1) series. */
function createNoise(random, { length, autocorrelation, stepDays = 1 }) {
	let value = 0;
	return Array.from({ length: length * stepDays }, () => {
		value = autocorrelation * value + random.nextNormal();
		return value;
	}).filter((_, index) => index % stepDays === 0);
}

describe('fitLeastSquares', () => {
	const columns = [
		[0, 0, 1, 1],
		[1, 1, 1, 1],
	];
	const fit = fitLeastSquares([1, 3, 4, 10], columns);

	it('fits the difference between two groups and the baseline mean', () => {
		expect(fit.coefficients).toEqual([expect.closeTo(5, 4), expect.closeTo(2, 4)]);
	});

	it("gives Welch's variance for two groups of equal size", () => {
		expect(calculateRobustVariance(fit, columns, 0)).toBeCloseTo(2 / 2 + 18 / 2, 3);
	});
});

describe('estimateAutocorrelation', () => {
	it.each([1, 2])('recovers the daily value from scores %i days apart', (stepDays) => {
		const noise = createNoise(createRandom(1), { length: 5000, autocorrelation: 0.6, stepDays });
		expect(estimateAutocorrelation(noise, new Array(4999).fill(stepDays), 1)).toBeCloseTo(0.6, 1);
	});

	it('is 0 for alternating residuals', () => {
		expect(estimateAutocorrelation([1, -1, 1, -1, 1, -1], [1, 1, 1, 1, 1], 1)).toBe(0);
	});
});

describe('tail probabilities', () => {
	it.each([
		[0.025, -1.96],
		[0.0001, -3.719],
		[0.000001, -4.753],
	])('simple-statistics gives the normal quantile of %d', (probability, expectedZScore) => {
		expect(probit(probability)).toBeCloseTo(expectedZScore, 2);
	});

	// Each t statistic has the upper tail probability 0.0005, whose normal quantile is 3.291.
	it.each([
		[4.587, 10],
		[3.85, 20],
		[3.373, 120],
	])('converts t = %d with %i degrees of freedom', (tStatistic, degreesOfFreedom) => {
		expect(convertTToZ(tStatistic, degreesOfFreedom)).toBeCloseTo(3.291, 1);
	});
});

describe('calculateZScores', () => {
	it('is about standard normal for a step in autocorrelated noise', () => {
		const random = createRandom(2);
		const step = Array.from({ length: 150 }, (_, index) => Number(index >= 75));
		const gaps = new Array(149).fill(1);
		const zScores = Array.from({ length: 500 }, () => {
			const scores = createNoise(random, { length: 150, autocorrelation: 0.6 });
			return calculateZScores({ scores, gaps }, [step])[0];
		});
		expect(Math.abs(mean(zScores))).toBeLessThan(0.1);
		expect(Math.abs(standardDeviation(zScores) - 1)).toBeLessThan(0.1);
	});
});
