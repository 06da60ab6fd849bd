import { meanSimple } from 'simple-statistics';

import {
	calculateLagCorrelation,
	estimateAutocorrelation,
	removeAutocorrelation,
} from './autocorrelation';
import { calculateDotProduct, calculateRobustVariance, fitLeastSquares } from './leastSquares';

/** The variance that rounding to an integer adds. No fit is treated as more exact than this. */
const MIN_RESIDUAL_VARIANCE = 1 / 12;

/**
 * Satterthwaite's approximation. The autocorrelation is only an estimate, and the more a standard
 * error depends on it, the fewer degrees of freedom the test gets. An event depends on it most.
 */
function calculateDegreesOfFreedom(predictor, autocorrelation, residualCount) {
	const mean = meanSimple(predictor);
	const persistence = calculateLagCorrelation(predictor.map((value) => value - mean));
	// The derivative of the standard error's logarithm with respect to the autocorrelation.
	const sensitivity =
		(persistence - autocorrelation) /
		(1 + autocorrelation ** 2 - 2 * autocorrelation * persistence);
	return residualCount / (1 + 2 * (1 - autocorrelation ** 2) * sensitivity ** 2);
}

/**
 * @returns {number} The standard normal value with the same tail probability as Student's
 * `tStatistic`, by Wallace's approximation. simple-statistics has no t distribution.
 */
export function convertTToZ(tStatistic, degreesOfFreedom) {
	const scale = (8 * degreesOfFreedom + 1) / (8 * degreesOfFreedom + 3);
	const magnitude = Math.sqrt(degreesOfFreedom * Math.log1p(tStatistic ** 2 / degreesOfFreedom));
	return Math.sign(tStatistic) * scale * magnitude;
}

/**
 * Regresses `scores` on all `predictors` at once, allowing for scores that run in streaks.
 *
 * @param {{ scores: number[], gaps: number[] }} series One symptom's scores, oldest first, and the
 * days from each to the next.
 * @param {number[][]} predictors Each with one value per score. Far fewer than there are scores.
 * @returns {number[]} For each predictor, the evidence that scores rise (positive) or fall
 * (negative) with it when the others are held fixed. Without an effect it is about standard normal.
 */
export function calculateZScores({ scores, gaps }, predictors) {
	const intercept = new Array(scores.length).fill(1);
	const rawColumns = [...predictors, intercept];
	const rawFit = fitLeastSquares(scores, rawColumns);
	const autocorrelation = estimateAutocorrelation(rawFit.residuals, gaps, rawColumns.length);

	const [values, ...columns] = removeAutocorrelation(
		[scores, ...rawColumns],
		gaps,
		autocorrelation,
	);
	const fit = fitLeastSquares(values, columns);
	const residualCount = scores.length - columns.length;
	const residualVariance = Math.max(
		calculateDotProduct(fit.residuals, fit.residuals) / residualCount,
		MIN_RESIDUAL_VARIANCE,
	);

	return predictors.map((predictor, index) => {
		// The pooled variance is too small when a few spikes fall in a small group, and the robust
		// one when a small group is all zeros. The larger of the two covers both cases.
		const variance = Math.max(
			residualVariance * fit.inverseGramMatrix[index][index],
			calculateRobustVariance(fit, columns, index),
		);
		const degreesOfFreedom = calculateDegreesOfFreedom(predictor, autocorrelation, residualCount);
		return convertTToZ(fit.coefficients[index] / Math.sqrt(variance), degreesOfFreedom);
	});
}
