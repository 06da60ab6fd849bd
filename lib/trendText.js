import { formatItemLabel } from './catalogItems';
import { getMonth } from './dates';
import { formatMeanScore } from './scores';
import { formatCount } from './text';

/** @returns {string} For example `Week of 28 Dec` or `January 2027`. */
export function formatIntervalTitle({ unit, intervals }, index, { formatShortDate, formatMonth }) {
	const { startDate } = intervals[index];
	if (unit === 'month') return formatMonth(getMonth(startDate));
	return index === intervals.length - 1 ? 'This week' : `Week of ${formatShortDate(startDate)}`;
}

/** @returns {string} For example `Hot flashes 3.8, Brain fog no scores`. */
export function describeIntervalValues(seriesList, index) {
	return seriesList
		.map(({ symptom, values }) => {
			const valueText = values[index] === null ? 'no scores' : formatMeanScore(values[index]);
			return `${formatItemLabel(symptom)} ${valueText}`;
		})
		.join(', ');
}

function describeValues(values) {
	const meanScores = values.filter((value) => value !== null);
	if (meanScores.length === 0) return 'no scores';
	if (meanScores.length === 1) return formatMeanScore(meanScores[0]);

	const [first, last, lowest, highest] = [
		meanScores[0],
		meanScores.at(-1),
		Math.min(...meanScores),
		Math.max(...meanScores),
	].map(formatMeanScore);
	return `from ${first} to ${last}, lowest ${lowest}, highest ${highest}`;
}

/** @returns {string} The whole chart in words, for screen readers. */
export function describeTrend({ unit, intervals }, seriesList) {
	return [
		`Chart of ${unit}ly averages over ${formatCount(intervals.length, unit)}.`,
		...seriesList.map(
			({ symptom, values }) => `${formatItemLabel(symptom)}: ${describeValues(values)}.`,
		),
	].join(' ');
}

/**
 * @param {import('./trends').Trend} trend
 * @param {number} seriesCount
 * @param {number[]} scoredIndexes The intervals in which any series has a value.
 * @returns {string | null} Why the chart has no line yet; null if it needs no explanation.
 */
export function getChartHint({ unit, intervals }, seriesCount, scoredIndexes) {
	if (seriesCount === 0) return 'Choose up to three symptoms above to see them here.';
	if (scoredIndexes.length === 0) return 'No scores here yet. Try another symptom or range.';
	if (scoredIndexes[0] < intervals.length - 1) return null;
	return `This ${unit} is on the chart. Log next ${unit} too, and a line will join the two.`;
}
