// Added to the diagonal so that identical columns get huge standard errors instead of NaN.
const RIDGE_PENALTY = 1e-6;

/** @returns {number} The sum of `first[i] * second[i]` for every index `i` of `first`. */
export function calculateDotProduct(first, second) {
	let sum = 0;
	for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
	return sum;
}

/** Adds `source * multiplier` to `target`, element by element and in place. */
function addMultiple(target, source, multiplier) {
	for (let index = 0; index < target.length; index++) target[index] += source[index] * multiplier;
}

/** Inverts a symmetric positive-definite `matrix` by Gauss–Jordan elimination. */
function invertMatrix(matrix) {
	const rows = matrix.map((row, rowIndex) => [
		...row,
		...row.map((_, columnIndex) => Number(columnIndex === rowIndex)),
	]);
	for (let pivotIndex = 0; pivotIndex < rows.length; pivotIndex++) {
		const pivot = rows[pivotIndex][pivotIndex];
		const pivotRow = rows[pivotIndex].map((value) => value / pivot);
		for (const row of rows) addMultiple(row, pivotRow, -row[pivotIndex]);
		rows[pivotIndex] = pivotRow;
	}
	return rows.map((row) => row.slice(matrix.length));
}

/**
 * Ordinary least squares: finds the weighted sum of `columns` that is closest to `values`.
 *
 * @param {number[]} values
 * @param {number[][]} columns Each as long as `values`. No intercept is added.
 * @returns {{ coefficients: number[], residuals: number[], inverseGramMatrix: number[][] }}
 */
export function fitLeastSquares(values, columns) {
	const gramMatrix = columns.map(() => []);
	columns.forEach((column, index) => {
		for (let otherIndex = 0; otherIndex <= index; otherIndex++) {
			const product = calculateDotProduct(column, columns[otherIndex]);
			gramMatrix[index][otherIndex] = product;
			gramMatrix[otherIndex][index] = product;
		}
		gramMatrix[index][index] += RIDGE_PENALTY;
	});

	const inverseGramMatrix = invertMatrix(gramMatrix);
	const valueProducts = columns.map((column) => calculateDotProduct(column, values));
	const coefficients = inverseGramMatrix.map((row) => calculateDotProduct(row, valueProducts));

	const residuals = [...values];
	columns.forEach((column, index) => addMultiple(residuals, column, -coefficients[index]));
	return { coefficients, residuals, inverseGramMatrix };
}

/**
 * @param {ReturnType<typeof fitLeastSquares>} fit
 * @param {number[][]} columns The columns that produced `fit`.
 * @param {number} columnIndex
 * @returns {number} The variance of one coefficient, without assuming that all residuals have the
 * same spread (White's estimator, with the HC1 correction).
 */
export function calculateRobustVariance({ residuals, inverseGramMatrix }, columns, columnIndex) {
	const weights = new Array(residuals.length).fill(0);
	columns.forEach((column, index) =>
		addMultiple(weights, column, inverseGramMatrix[columnIndex][index]),
	);
	const weightedResiduals = residuals.map((residual, index) => residual * weights[index]);
	const correction = residuals.length / (residuals.length - columns.length);
	return calculateDotProduct(weightedResiduals, weightedResiduals) * correction;
}
