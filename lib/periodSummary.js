import { FLOW_OPTIONS } from '@/constants/options';

import { addDays } from './dates';
import { findCycles, MAX_GAP_DAYS_WITHIN_PERIOD } from './periods';
import { formatCount } from './text';

/** A period day can continue a period whose previous day is at most this many days earlier. */
const CONTINUATION_DAY_COUNT = MAX_GAP_DAYS_WITHIN_PERIOD + 1;

/**
 * @typedef {object} PeriodSummary
 * @property {string} startDate
 * @property {boolean} isStartKnown False if the period may begin before the loaded entries do.
 * @property {boolean} isOngoing Whether today is one of its days.
 * @property {number} dayCount Its period days, without any gap between them.
 * @property {number | null} daysAfterPrevious From the start of the previous listed period.
 * @property {{ label: string, dayCount: number }[]} flowCounts Heaviest first.
 */

function countFlows(dates, flowsByDate) {
	return FLOW_OPTIONS.map(({ value, label }) => ({
		label,
		dayCount: dates.filter((date) => flowsByDate.get(date) === value).length,
	}))
		.filter(({ dayCount }) => dayCount > 0)
		.reverse();
}

/**
 * @param {object} options
 * @param {object[]} options.dayEntries From `loadedStartDate` to the end of `range`, oldest first.
 * @param {string} options.loadedStartDate Earlier than `range`, to find the first period's start.
 * @param {{ startDate: string, endDate: string }} options.range It ends today.
 * @returns {PeriodSummary[]} The whole of each period that has a day in `range`, oldest first.
 */
export function summarizePeriods({ dayEntries, loadedStartDate, range }) {
	const periodEntries = dayEntries.filter((dayEntry) => dayEntry.period);
	const flowsByDate = new Map(periodEntries.map(({ date, flow }) => [date, flow]));
	const cycles = findCycles([...flowsByDate.keys()]).filter(
		({ endDate }) => endDate >= range.startDate,
	);
	const hasKnownStart = (cycle) =>
		cycle.startDate >= addDays(loadedStartDate, CONTINUATION_DAY_COUNT);

	return cycles.map((cycle, index) => {
		const previousCycle = cycles[index - 1];
		return {
			startDate: cycle.startDate,
			isStartKnown: hasKnownStart(cycle),
			isOngoing: cycle.endDate === range.endDate,
			dayCount: cycle.dates.length,
			daysAfterPrevious:
				previousCycle && hasKnownStart(previousCycle) ? previousCycle.cycleLengthDays : null,
			flowCounts: countFlows(cycle.dates, flowsByDate),
		};
	});
}

function formatDaySpread(dayCounts) {
	const minCount = Math.min(...dayCounts);
	const maxCount = Math.max(...dayCounts);
	const maxText = formatCount(maxCount, 'day');
	return minCount === maxCount ? maxText : `${minCount} to ${maxText}`;
}

/**
 * @param {PeriodSummary[]} periods
 * @returns {string | null} For example `24 to 48 days apart, lasting 3 to 6 days`, or null without
 * two known starts. A period that is not wholly recorded is left out of the lengths.
 */
export function describePeriodSpread(periods) {
	const cycleLengths = periods
		.map((period) => period.daysAfterPrevious)
		.filter((dayCount) => dayCount !== null);
	if (cycleLengths.length === 0) return null;

	const periodLengths = periods
		.filter((period) => period.isStartKnown && !period.isOngoing)
		.map((period) => period.dayCount);
	return `${formatDaySpread(cycleLengths)} apart, lasting ${formatDaySpread(periodLengths)}`;
}

/** @returns {string} For example `4 days · 1 heavy, 2 medium` or `2 days so far`. */
export function describePeriodDays({ dayCount, isStartKnown, isOngoing, flowCounts }) {
	const lengthText = [
		!isStartKnown && 'At least',
		formatCount(dayCount, 'day'),
		isOngoing && 'so far',
	]
		.filter(Boolean)
		.join(' ');
	const flowText = flowCounts
		.map((flowCount) => `${flowCount.dayCount} ${flowCount.label.toLowerCase()}`)
		.join(', ');
	return flowText ? `${lengthText} · ${flowText}` : lengthText;
}
