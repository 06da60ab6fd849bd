import { addDays, DAYS_PER_WEEK, getRecentWeeksRange } from './dates';
import { calculateMeanScore, collectScores } from './scores';

/**
 * @typedef {{ startDate: string, endDate: string }} DateRange Both bounds are inclusive.
 */

/** @returns {DateRange[]} The last `weekCount` weeks, Monday to Sunday, ending with this one. */
export function listRecentWeeks(today, weekCount) {
	const firstMonday = getRecentWeeksRange(today, weekCount).startDate;
	return Array.from({ length: weekCount }, (_, index) => ({
		startDate: addDays(firstMonday, index * DAYS_PER_WEEK),
		endDate: addDays(firstMonday, (index + 1) * DAYS_PER_WEEK - 1),
	}));
}

/**
 * @param {object[]} dayEntries Oldest first.
 * @param {DateRange[]} ranges Oldest first, and not overlapping.
 * @returns {object[][]} The entries of each range, found in one pass.
 */
export function groupEntriesByRange(dayEntries, ranges) {
	let index = 0;
	return ranges.map(({ startDate, endDate }) => {
		while (index < dayEntries.length && dayEntries[index].date < startDate) index++;
		const startIndex = index;
		while (index < dayEntries.length && dayEntries[index].date <= endDate) index++;
		return dayEntries.slice(startIndex, index);
	});
}

/** @returns {(number | null)[]} The rounded mean of `symptomId` in each group; null is a gap. */
export function calculateMeanSeries(entryGroups, symptomId) {
	return entryGroups.map((dayEntries) => calculateMeanScore(collectScores(dayEntries, symptomId)));
}

/** @returns {{ index: number, value: number }[][]} The unbroken stretches between the gaps. */
export function splitSeriesAtGaps(values) {
	const segments = [];
	values.forEach((value, index) => {
		if (value === null) return;
		if (index === 0 || values[index - 1] === null) segments.push([]);
		segments.at(-1).push({ index, value });
	});
	return segments;
}
