import { SCORE_BANDS } from '@/constants/scoreBands';

const MAX_LOW_SCORE = 3;
const MAX_MID_SCORE = 6;

/**
 * @param {number[]} scores
 * @returns {number | null} The mean rounded half up to one decimal place, or null with no scores.
 */
export function calculateMeanScore(scores) {
	if (scores.length === 0) return null;
	return Math.round((calculateSum(scores) * 10) / scores.length) / 10;
}

/** @returns {number} `meanScore - previousMeanScore` without floating-point residue. */
export function calculateMeanChange(meanScore, previousMeanScore) {
	return (Math.round(meanScore * 10) - Math.round(previousMeanScore * 10)) / 10;
}

/**
 * @param {number} score A score or a mean; it is rounded half up to an integer first.
 * @returns {'low' | 'mid' | 'high'} `low` for 0–3, `mid` for 4–6 and `high` for 7–10.
 */
export function getScoreBand(score) {
	const roundedScore = Math.round(score);
	if (roundedScore <= MAX_LOW_SCORE) return 'low';
	return roundedScore <= MAX_MID_SCORE ? 'mid' : 'high';
}

/** @returns {string} The key in constants/colors.js for the band of `score`. */
export function getScoreColorName(score) {
	return SCORE_BANDS[getScoreBand(score)].colorName;
}

/** @returns {string[]} The id of each symptom that has a score in `dayEntries`. */
export function listScoredSymptomIds(dayEntries) {
	return Object.keys(Object.assign({}, ...dayEntries.map(({ scores }) => scores)));
}

/** @returns {number | null} The unrounded mean of a day's scores, or null with no scores. */
export function calculateDayMean(dayEntry) {
	const scores = Object.values(dayEntry.scores);
	return scores.length === 0 ? null : calculateSum(scores) / scores.length;
}

/** @returns {number[]} The scores of `symptomId`, in entry order. Unscored days are skipped. */
export function collectScores(dayEntries, symptomId) {
	return dayEntries
		.map((dayEntry) => dayEntry.scores[symptomId])
		.filter((score) => score !== undefined);
}

/**
 * @param {object[]} dayEntries
 * @param {object[]} symptoms
 * @returns {{ symptom: object, meanScore: number, scoredDayCount: number }[]} The symptoms with at
 * least one score, highest rounded mean first. Ties go to more scored days, then to `sortOrder`.
 */
export function rankSymptoms(dayEntries, symptoms) {
	return symptoms
		.map((symptom) => {
			const scores = collectScores(dayEntries, symptom.id);
			return { symptom, meanScore: calculateMeanScore(scores), scoredDayCount: scores.length };
		})
		.filter(({ scoredDayCount }) => scoredDayCount > 0)
		.sort(
			(first, second) =>
				second.meanScore - first.meanScore ||
				second.scoredDayCount - first.scoredDayCount ||
				first.symptom.sortOrder - second.symptom.sortOrder,
		);
}

/** @returns {string} `meanScore` with exactly one decimal place, such as `6.0`. */
export function formatMeanScore(meanScore) {
	return meanScore.toFixed(1);
}

export function calculateSum(values) {
	return values.reduce((sum, value) => sum + value, 0);
}
