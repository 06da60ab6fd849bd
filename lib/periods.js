import { countDaysBetween } from './dates';

/** Runs with at most this many days between them count as one period for cycle lengths. */
export const MAX_GAP_DAYS_WITHIN_PERIOD = 2;

/**
 * @typedef {{ startDate: string, endDate: string, dates: string[] }} PeriodRun
 */

function groupDates(periodDates, maxGapDays) {
	const groups = [];
	for (const date of periodDates) {
		const lastGroup = groups.at(-1);
		if (lastGroup && countDaysBetween(lastGroup.endDate, date) <= maxGapDays + 1) {
			lastGroup.endDate = date;
			lastGroup.dates.push(date);
		} else {
			groups.push({ startDate: date, endDate: date, dates: [date] });
		}
	}
	return groups;
}

/**
 * @param {string[]} periodDates Oldest first.
 * @returns {PeriodRun[]} Runs of strictly consecutive days, oldest first.
 */
export function findPeriodRuns(periodDates) {
	return groupDates(periodDates, 0);
}

/**
 * @param {string[]} periodDates Oldest first.
 * @returns {(PeriodRun & { cycleLengthDays: number | null })[]} Runs merged across gaps of up to
 * two days, oldest first. `cycleLengthDays` counts to the next start, and is null for the last.
 */
export function findCycles(periodDates) {
	const periods = groupDates(periodDates, MAX_GAP_DAYS_WITHIN_PERIOD);
	return periods.map((period, index) => {
		const nextPeriod = periods[index + 1];
		const cycleLengthDays = nextPeriod
			? countDaysBetween(period.startDate, nextPeriod.startDate)
			: null;
		return { ...period, cycleLengthDays };
	});
}

/**
 * @param {string[]} periodDates Oldest first. Dates after `today` are ignored.
 * @param {string} today
 * @returns {{ date: string, daysSince: number } | null} The most recent period day, if any.
 */
export function findLastPeriodDay(periodDates, today) {
	const date = periodDates.findLast((periodDate) => periodDate <= today);
	return date ? { date, daysSince: countDaysBetween(date, today) } : null;
}
