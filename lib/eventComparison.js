import { addDays, DAYS_PER_WEEK } from './dates';
import {
	calculateMeanChange,
	calculateMeanScore,
	collectScores,
	formatMeanScore,
	rankSymptoms,
} from './scores';

export const COMPARISON_WEEK_COUNT = 12;
const COMPARISON_DAY_COUNT = COMPARISON_WEEK_COUNT * DAYS_PER_WEEK;
/** With fewer scored days on a side, the two means are shown but their difference is not. */
const MIN_COMPARED_DAY_COUNT = 7;

/**
 * @typedef {{ meanScore: number | null, scoredDayCount: number }} ScoreSummary
 * @typedef {{ symptom: object, before: ScoreSummary, since: ScoreSummary }} SymptomComparison
 */

/**
 * @returns {{ startDate: string, endDate: string }} The 12 weeks before `eventDate` and the 12
 * weeks that start on it, cut off at `today`.
 */
export function getComparisonRange(eventDate, today) {
	const lastDate = addDays(eventDate, COMPARISON_DAY_COUNT - 1);
	return {
		startDate: addDays(eventDate, -COMPARISON_DAY_COUNT),
		endDate: lastDate < today ? lastDate : today,
	};
}

function summarizeScores(dayEntries, symptomId) {
	const scores = collectScores(dayEntries, symptomId);
	return { meanScore: calculateMeanScore(scores), scoredDayCount: scores.length };
}

/** @returns {boolean} Whether the symptom has scores both before and since the event. */
export function hasBothMeans({ before, since }) {
	return before.scoredDayCount > 0 && since.scoredDayCount > 0;
}

/**
 * Entries outside `getComparisonRange` are ignored. The event's own day counts as "since".
 *
 * @param {{ dayEntries: object[], symptoms: object[], eventDate: string, today: string }} journal
 * @returns {SymptomComparison[]} The symptoms with a score on either side. They are ranked by their
 * mean over both sides, so that the order does not favor a large change.
 */
export function compareSymptoms({ dayEntries, symptoms, eventDate, today }) {
	const { startDate, endDate } = getComparisonRange(eventDate, today);
	const rangeEntries = dayEntries.filter(({ date }) => startDate <= date && date <= endDate);
	const beforeEntries = rangeEntries.filter(({ date }) => date < eventDate);
	const sinceEntries = rangeEntries.filter(({ date }) => date >= eventDate);

	return rankSymptoms(rangeEntries, symptoms).map(({ symptom }) => ({
		symptom,
		before: summarizeScores(beforeEntries, symptom.id),
		since: summarizeScores(sinceEntries, symptom.id),
	}));
}

/** @returns {string} The difference between the two displayed means, such as `2.8 lower`. */
export function describeComparison({ before, since }) {
	if (before.scoredDayCount === 0) return 'No scores before';
	if (since.scoredDayCount === 0) return 'No scores since';
	if (Math.min(before.scoredDayCount, since.scoredDayCount) < MIN_COMPARED_DAY_COUNT) {
		return 'Too few days to compare';
	}

	const change = calculateMeanChange(since.meanScore, before.meanScore);
	if (change === 0) return 'Same as before';
	return `${formatMeanScore(Math.abs(change))} ${change > 0 ? 'higher' : 'lower'}`;
}
