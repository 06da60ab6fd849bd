// A `symptomId` of null stands for all symptoms: a day is then colored by its mean score.
import { SCORE_BANDS } from '@/constants/scoreBands';

import { hasScore } from './dayEntries';
import { calculateDayMean, calculateMeanScore, collectScores, getScoreBand } from './scores';
import { formatCount } from './text';

/**
 * @returns {'low' | 'mid' | 'high' | 'unscored' | null} The day's band; `unscored` if it has no
 * score to show but has other content; null if it has only a period.
 */
export function getDayDot(dayEntry, symptomId) {
	const dayMean = calculateDayMean(dayEntry);
	const score = symptomId === null ? dayMean : (dayEntry.scores[symptomId] ?? null);
	if (score !== null) return getScoreBand(score);

	const hasOtherContent = dayMean !== null || dayEntry.note !== '' || !!dayEntry.factorIds;
	return hasOtherContent ? 'unscored' : null;
}

/**
 * @returns {Record<string, { dot: string | null, hasPeriod: boolean, description: string }>} The
 * marks of each entry, by date. No entry is disabled, so that a future-dated one can be opened.
 */
export function createDayMarkings(dayEntries, symptomId) {
	return Object.fromEntries(
		dayEntries.map((dayEntry) => {
			const dot = getDayDot(dayEntry, symptomId);
			const description = [dot === 'unscored' ? 'no score' : dot, dayEntry.period && 'period']
				.filter(Boolean)
				.join(', ');
			return [dayEntry.date, { dot, hasPeriod: dayEntry.period, description, isDisabled: false }];
		}),
	);
}

function countPeriodDays(dayEntries) {
	return dayEntries.filter((dayEntry) => dayEntry.period).length;
}

/**
 * @returns {{ dayCount: number, meanScore: number | null, periodDayCount: number }} `dayCount`
 * counts every entry, or those that score `symptomId`. `meanScore` is over the individual scores.
 */
export function calculateCalendarFigures(dayEntries, symptomId) {
	const scores =
		symptomId === null
			? dayEntries.flatMap((dayEntry) => Object.values(dayEntry.scores))
			: collectScores(dayEntries, symptomId);
	return {
		dayCount: symptomId === null ? dayEntries.length : scores.length,
		meanScore: calculateMeanScore(scores),
		periodDayCount: countPeriodDays(dayEntries),
	};
}

/** @returns {string} A month's dots as text, such as `3 days logged, 2 low, 1 high, 1 period day`. */
export function describeMonth(dayEntries, symptomId) {
	if (dayEntries.length === 0) return 'nothing logged';

	const dots = dayEntries.map((dayEntry) => getDayDot(dayEntry, symptomId));
	const bandTexts = Object.keys(SCORE_BANDS).flatMap((band) => {
		const dayCount = dots.filter((dot) => dot === band).length;
		return dayCount > 0 ? [`${dayCount} ${band}`] : [];
	});
	const periodDayCount = countPeriodDays(dayEntries);
	const periodTexts = periodDayCount > 0 ? [formatCount(periodDayCount, 'period day')] : [];
	return [`${formatCount(dayEntries.length, 'day')} logged`, ...bandTexts, ...periodTexts].join(
		', ',
	);
}

/** @returns {object[]} The symptoms that are active, scored in `dayEntries`, or `selectedId`. */
export function listColoringSymptoms(symptoms, dayEntries, selectedId) {
	return symptoms.filter(
		({ id, active }) =>
			active || id === selectedId || dayEntries.some((dayEntry) => hasScore(dayEntry, id)),
	);
}
