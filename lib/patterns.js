// docs/patterns.md explains the method and gives its measured error rates.
import { probit } from 'simple-statistics';

import { addDays, getRecentWeeksRange } from './dates';
import { listCandidatesBySymptom, listSeries, MIN_SCORED_DAY_COUNT } from './patternCandidates';
import { selectSignificantCandidates } from './patternSelection';

export { MIN_SCORED_DAY_COUNT };
export { BEFORE_PERIOD_DAY_COUNT } from './patternComparisons';

export const PATTERN_WEEK_COUNT = 26;

/**
 * The accepted probability that a journal of pure noise shows a pattern of each type. Events and
 * periods happen rarely and are the hardest to detect, so they get most of the total.
 */
const FALSE_PATTERN_RATES_BY_TYPE = {
	event: 0.018,
	period: 0.009,
	beforePeriod: 0.002,
	factor: 0.002,
	trend: 0.002,
	weekend: 0.001,
	relax: 0.001,
};

/** A short series hides its streaks, so with fewer scores than this the rates shrink in proportion. */
const FULL_RATE_SCORED_DAY_COUNT = 140;

/**
 * @typedef {object} Pattern
 * @property {'period' | 'beforePeriod' | 'weekend' | 'factor' | 'relax' | 'event' | 'trend'} type
 * @property {string} symptomId
 * @property {string} [factorId] For `factor`.
 * @property {string} [eventId] For `event`.
 * @property {string} [splitDate] For `event` and `trend`: the date from which days are exposed.
 * @property {{ meanScore: number, dayCount: number }} exposed The days that `type` names.
 * @property {{ meanScore: number, dayCount: number }} baseline The days they are compared with.
 * @property {number} difference `exposed.meanScore - baseline.meanScore`; at least 1 in magnitude.
 * @property {number} zScore The strength of the evidence; positive.
 */

/** @returns {{ startDate: string, endDate: string }} The last 26 calendar weeks, up to `today`. */
export function getPatternRange(today) {
	return getRecentWeeksRange(today, PATTERN_WEEK_COUNT);
}

function selectEntriesInRange(dayEntries, today) {
	const { startDate, endDate } = getPatternRange(today);
	return dayEntries
		.filter(({ date }) => date >= startDate && date <= endDate)
		.sort((first, second) => (first.date < second.date ? -1 : 1));
}

function countTestsByType(candidates) {
	const testCounts = {};
	for (const { subject } of candidates)
		testCounts[subject.type] = (testCounts[subject.type] ?? 0) + 1;
	return testCounts;
}

/** Bonferroni correction: the rate of `type` is divided among its `testCount` two-sided tests. */
function calculateCriticalZScore(type, testCount, scoredDayCount) {
	const lengthShare = Math.min(scoredDayCount / FULL_RATE_SCORED_DAY_COUNT, 1);
	const significanceLevel = (FALSE_PATTERN_RATES_BY_TYPE[type] * lengthShare) / testCount;
	return -probit(significanceLevel / 2);
}

/** @returns {Pattern[]} */
function findSymptomPatterns({ series, candidates }, testCounts) {
	const getCriticalZScore = (type) =>
		calculateCriticalZScore(type, testCounts[type], series.scores.length);
	return selectSignificantCandidates(candidates, series, getCriticalZScore).map(
		({ subject, exposed, baseline, difference, zScore }) => ({
			...subject,
			symptomId: series.symptomId,
			exposed,
			baseline,
			difference,
			zScore,
		}),
	);
}

/**
 * @param {object} journal The arrays may be in any order and extend beyond the pattern range.
 * @param {object[]} journal.dayEntries
 * @param {object[]} [journal.relaxSessions]
 * @param {object[]} [journal.timelineEvents]
 * @param {string} journal.today
 * @returns {Pattern[]} Largest difference first; ties go to the higher `zScore`.
 */
export function findPatterns({ dayEntries, relaxSessions = [], timelineEvents = [], today }) {
	const symptoms = listCandidatesBySymptom({
		dayEntries: selectEntriesInRange(dayEntries, today),
		relaxSessions,
		timelineEvents,
	});
	const testCounts = countTestsByType(symptoms.flatMap(({ candidates }) => candidates));
	return symptoms
		.flatMap((symptom) => findSymptomPatterns(symptom, testCounts))
		.sort(
			(first, second) =>
				Math.abs(second.difference) - Math.abs(first.difference) || second.zScore - first.zScore,
		);
}

function countMissingScores(scoredDates, today) {
	const lastFilledDate = scoredDates.at(-1) === today ? today : addDays(today, -1);
	let missingCount = Math.max(MIN_SCORED_DAY_COUNT - scoredDates.length, 0);
	while (missingCount > 0) {
		// Old scores can leave the range while the missing ones are being logged.
		const { startDate } = getPatternRange(addDays(lastFilledDate, missingCount));
		const retainedCount = scoredDates.filter((date) => date >= startDate).length;
		if (retainedCount + missingCount >= MIN_SCORED_DAY_COUNT) break;
		missingCount += 1;
	}
	return missingCount;
}

/**
 * @param {{ dayEntries: object[], today: string }} journal
 * @returns {number} How many more days, logged without a break, one symptom needs before
 * `findPatterns` tests anything; 0 when it already does.
 */
export function countDaysUntilPatterns({ dayEntries, today }) {
	const missingCounts = listSeries(selectEntriesInRange(dayEntries, today)).map(({ dates }) =>
		countMissingScores(dates, today),
	);
	return Math.min(MIN_SCORED_DAY_COUNT, ...missingCounts);
}
