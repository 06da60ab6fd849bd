import { TREND_RANGE_OPTIONS } from '@/constants/options';

import { addMonths, getMonth, getMonthRange, listMonths } from './dates';
import { calculateMeanScore, collectScores, listScoredSymptomIds } from './scores';
import { groupEntriesByRange, listRecentWeeks } from './series';

/** A new journal is padded to this many months, so that its chart has an axis to grow along. */
const MIN_MONTH_COUNT = 6;

/**
 * @typedef {object} TrendInterval
 * @property {string} startDate
 * @property {string} endDate
 * @property {string | null} firstLoggedDate
 * @property {Map<string, number>} meanScores By symptom id; omits a symptom without a score.
 *
 * @typedef {object} Trend
 * @property {'week' | 'month'} unit
 * @property {TrendInterval[]} intervals Consecutive, oldest first, ending with the current one.
 */

// Keyed by an interval's first entry. Entries are immutable and an edit replaces only its own, so
// the result for every other interval stays valid.
const cachedIntervals = new WeakMap();

function calculateMeanScores(dayEntries) {
	const symptomIds = listScoredSymptomIds(dayEntries);
	return new Map(symptomIds.map((id) => [id, calculateMeanScore(collectScores(dayEntries, id))]));
}

function hasSameItems(first, second) {
	return first.length === second.length && first.every((item, index) => item === second[index]);
}

function getMeanScores(dayEntries) {
	if (dayEntries.length === 0) return new Map();
	const cached = cachedIntervals.get(dayEntries[0]);
	if (cached && hasSameItems(cached.dayEntries, dayEntries)) return cached.meanScores;

	const meanScores = calculateMeanScores(dayEntries);
	cachedIntervals.set(dayEntries[0], { dayEntries, meanScores });
	return meanScores;
}

function createTrend(unit, ranges, dayEntries) {
	const intervals = groupEntriesByRange(dayEntries, ranges).map((entryGroup, index) => ({
		...ranges[index],
		firstLoggedDate: entryGroup[0]?.date ?? null,
		meanScores: getMeanScores(entryGroup),
	}));
	return { unit, intervals };
}

/**
 * @param {{ dayEntries: object[], today: string, weekCount: number }} options Entries oldest first.
 * @returns {Trend} The last `weekCount` weeks.
 */
export function calculateWeeklyTrend({ dayEntries, today, weekCount }) {
	return createTrend('week', listRecentWeeks(today, weekCount), dayEntries);
}

/**
 * @param {{ dayEntries: object[], today: string }} options Every entry, oldest first.
 * @returns {Trend} Every month since the first score.
 */
export function calculateMonthlyTrend({ dayEntries, today }) {
	const firstScoredEntry = dayEntries.find(({ scores }) => Object.keys(scores).length > 0);
	const firstScoredMonth = getMonth(firstScoredEntry?.date ?? today);
	const paddedMonth = addMonths(getMonth(today), 1 - MIN_MONTH_COUNT);
	const startMonth = firstScoredMonth < paddedMonth ? firstScoredMonth : paddedMonth;
	const ranges = listMonths(startMonth, getMonth(today)).map(getMonthRange);
	return createTrend('month', ranges, dayEntries);
}

/** @returns {(number | null)[]} The mean of `symptomId` in each interval; null is a gap. */
export function listTrendValues(trend, symptomId) {
	return trend.intervals.map(({ meanScores }) => meanScores.get(symptomId) ?? null);
}

/** @returns {boolean} Whether `symptomId` has a score in any interval. */
export function hasTrendValues(trend, symptomId) {
	return trend.intervals.some(({ meanScores }) => meanScores.has(symptomId));
}

/** @returns {boolean} Whether no symptom has a score in any interval. */
export function isTrendEmpty(trend) {
	return trend.intervals.every(({ meanScores }) => meanScores.size === 0);
}

/** @returns {number[]} The indexes of the intervals in which any of `symptomIds` has a score. */
export function listScoredIndexes(trend, symptomIds) {
	return trend.intervals.flatMap(({ meanScores }, index) =>
		symptomIds.some((id) => meanScores.has(id)) ? [index] : [],
	);
}

/** @returns {4 | 12 | 26 | 'all' | null} The range that a route parameter names, or null. */
export function parseTrendRange(parameter) {
	return TREND_RANGE_OPTIONS.find(({ value }) => String(value) === parameter)?.value ?? null;
}
