import { countDaysBetween } from './dates';
import { createTrendComparison, listSharedComparisons } from './patternComparisons';
import { calculateMeanChange, calculateMeanScore, listScoredSymptomIds } from './scores';

/** Scored days on each side of an event or of a trend's midpoint. */
const MIN_SHIFT_GROUP_DAY_COUNT = 14;
/** Scored days in each group of the other types. */
const MIN_RECURRING_GROUP_DAY_COUNT = 8;
/** From the first exposed day to the last, so that one period or one holiday is not a pattern. */
const MIN_RECURRING_SPAN_DAYS = 21;

/** Scores that a symptom needs in the pattern range. A trend can always be tested from here on. */
export const MIN_SCORED_DAY_COUNT = 2 * MIN_SHIFT_GROUP_DAY_COUNT;

/**
 * @typedef {{ meanScore: number, dayCount: number }} GroupSummary
 * @typedef {{
 *   symptomId: string, scores: number[], dates: string[], gaps: number[], entryIndexes: number[],
 * }} Series One symptom's scored days, oldest first. `gaps` has the days from each to the next.
 * @typedef {import('./patternComparisons').Comparison & {
 *   exposed: GroupSummary, baseline: GroupSummary, difference: number,
 * }} Candidate A comparison that has enough days for one symptom.
 */

/** @returns {Series[]} One per symptom scored in `dayEntries` (oldest first), sorted by id. */
export function listSeries(dayEntries) {
	const symptomIds = listScoredSymptomIds(dayEntries);
	const dayOffsets = dayEntries.map(({ date }) => countDaysBetween(dayEntries[0].date, date));
	return symptomIds.sort().map((symptomId) => {
		const series = { symptomId, scores: [], dates: [], gaps: [], entryIndexes: [] };
		let previousIndex = null;
		for (let index = 0; index < dayEntries.length; index++) {
			const score = dayEntries[index].scores[symptomId];
			if (score === undefined) continue;
			if (previousIndex !== null) series.gaps.push(dayOffsets[index] - dayOffsets[previousIndex]);
			series.scores.push(score);
			series.dates.push(dayEntries[index].date);
			series.entryIndexes.push(index);
			previousIndex = index;
		}
		return series;
	});
}

function hasEnoughDays({ subject, exposures }, { dates, entryIndexes }, smallerDayCount) {
	if (subject.splitDate) return smallerDayCount >= MIN_SHIFT_GROUP_DAY_COUNT;
	if (smallerDayCount < MIN_RECURRING_GROUP_DAY_COUNT) return false;
	const isExposed = (_, index) => exposures[entryIndexes[index]];
	const spanDays = countDaysBetween(dates.find(isExposed), dates.findLast(isExposed));
	return spanDays >= MIN_RECURRING_SPAN_DAYS;
}

function summarizeGroup(scores) {
	return { meanScore: calculateMeanScore(scores), dayCount: scores.length };
}

/** @returns {Candidate | null} Null when `series` has too few days in a group of `comparison`. */
function createCandidate(comparison, series) {
	const { exposures } = comparison;
	const { scores, entryIndexes } = series;
	const exposedScores = [];
	const baselineScores = [];
	for (let index = 0; index < scores.length; index++) {
		const exposure = exposures[entryIndexes[index]];
		if (exposure === true) exposedScores.push(scores[index]);
		else if (exposure === false) baselineScores.push(scores[index]);
	}
	const smallerDayCount = Math.min(exposedScores.length, baselineScores.length);
	if (!hasEnoughDays(comparison, series, smallerDayCount)) return null;

	const exposed = summarizeGroup(exposedScores);
	const baseline = summarizeGroup(baselineScores);
	const difference = calculateMeanChange(exposed.meanScore, baseline.meanScore);
	return { ...comparison, exposed, baseline, difference };
}

/**
 * @param {Parameters<typeof listSharedComparisons>[0]} journal
 * @returns {{ series: Series, candidates: Candidate[] }[]} One item per symptom with enough scores.
 */
export function listCandidatesBySymptom(journal) {
	const sharedComparisons = listSharedComparisons(journal);
	return listSeries(journal.dayEntries)
		.filter((series) => series.scores.length >= MIN_SCORED_DAY_COUNT)
		.map((series) => {
			const trendComparison = createTrendComparison(journal.dayEntries, series.entryIndexes);
			const candidates = [...sharedComparisons, trendComparison]
				.map((comparison) => createCandidate(comparison, series))
				.filter((candidate) => candidate !== null);
			return { series, candidates };
		});
}
