// The noise model is AR(1): scores `gapDays` apart have the correlation
// `autocorrelation ** gapDays`. `gaps[i]` is the number of days from value `i` to value `i + 1`.
import { bisect } from 'simple-statistics';

import { calculateDotProduct } from './leastSquares';

const MAX_AUTOCORRELATION = 0.9;
const BISECTION_TOLERANCE = 0.005;
const MAX_BISECTION_ITERATIONS = 20;
/** Anything smaller is the floating-point residue of an exact fit. */
const MIN_SUM_OF_SQUARES = 1e-6;

/** @returns {number} The correlation of successive `deviations`, whose mean must be 0. */
export function calculateLagCorrelation(deviations) {
	const sumOfSquares = calculateDotProduct(deviations, deviations);
	if (sumOfSquares < MIN_SUM_OF_SQUARES) return 0;
	return calculateDotProduct(deviations.slice(1), deviations) / sumOfSquares;
}

/**
 * @param {number[]} residuals Of a least-squares fit, oldest first.
 * @param {number[]} gaps
 * @param {number} columnCount The number of columns in that fit.
 * @returns {number} The correlation between one calendar day and the next, from 0 to 0.9.
 */
export function estimateAutocorrelation(residuals, gaps, columnCount) {
	const rawCorrelation = calculateLagCorrelation(residuals);
	// The raw value is too low in a short series, and lower still for each fitted column.
	const bias = (columnCount * (1 + rawCorrelation) + 2 * rawCorrelation) / residuals.length;
	const observedCorrelation = rawCorrelation + bias;

	// Skipped days weaken the observed correlation, so solve for the daily value that explains it.
	const calculateExcess = (autocorrelation) => {
		let sum = 0;
		for (let index = 0; index < gaps.length; index++) sum += autocorrelation ** gaps[index];
		return sum / gaps.length - observedCorrelation;
	};
	if (observedCorrelation <= 0) return 0;
	if (calculateExcess(MAX_AUTOCORRELATION) <= 0) return MAX_AUTOCORRELATION;
	return bisect(
		calculateExcess,
		0,
		MAX_AUTOCORRELATION,
		MAX_BISECTION_ITERATIONS,
		BISECTION_TOLERANCE,
	);
}

/**
 * The Prais–Winsten transformation: subtracts from each value the part that carries over from the
 * previous one. It turns AR(1) noise into independent noise of the same variance.
 *
 * @param {number[][]} columns Each oldest first.
 * @param {number[]} gaps
 * @param {number} autocorrelation
 * @returns {number[][]} The transformed columns.
 */
export function removeAutocorrelation(columns, gaps, autocorrelation) {
	const correlations = gaps.map((gapDays) => autocorrelation ** gapDays);
	const scales = correlations.map((correlation) => Math.sqrt(1 - correlation * correlation));
	return columns.map((column) => {
		const transformed = [...column];
		for (let index = 0; index < gaps.length; index++) {
			const carryOver = correlations[index] * column[index];
			transformed[index + 1] = (column[index + 1] - carryOver) / scales[index];
		}
		return transformed;
	});
}
