// A `year` is an integer, such as 2027.
import { addMonths } from './dates';

export const MONTHS_PER_YEAR = 12;

/** @returns {number} The year of a date or of a month. */
export function getYear(dateOrMonth) {
	return Number(dateOrMonth.slice(0, 4));
}

/** @returns {{ startDate: string, endDate: string }} The first and last date of `year`. */
export function getYearRange(year) {
	return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** @returns {string[]} The twelve months of `year`, January first. */
export function listMonthsOfYear(year) {
	return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01`, index));
}

/** @returns {string} The same month of the year as `month`, in `year`. */
export function replaceYear(month, year) {
	return `${year}${month.slice(4)}`;
}
