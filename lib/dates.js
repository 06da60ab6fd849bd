// A `date` is a local calendar date, `YYYY-MM-DD`, and a `month` is `YYYY-MM`. Both compare
// correctly as strings. All arithmetic is in UTC, so no result depends on the time zone.

export const DAYS_PER_WEEK = 7;
export const SECONDS_PER_MINUTE = 60;
export const MILLISECONDS_PER_DAY = 86400000;

const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const formattersByTimeZone = new Map();

function convertTimestampToDate(timestamp) {
	return new Date(timestamp).toISOString().slice(0, 10);
}

/** The zone is explicit because Hermes can keep the old one as its default until the app restarts. */
function createFormatter(timeZone) {
	const options = { year: 'numeric', month: '2-digit', day: '2-digit' };
	try {
		return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
	} catch {
		// Hermes rejects some names that phones report, such as US/Pacific, but has them as its default.
		return new Intl.DateTimeFormat('en-US', options);
	}
}

/**
 * @param {unknown} value
 * @returns {boolean} Whether `value` is an existing calendar date in the years 1000–2999.
 */
export function isValidDate(value) {
	if (typeof value !== 'string' || !DATE_PATTERN.test(value)) return false;
	const timestamp = Date.parse(value);
	return !Number.isNaN(timestamp) && convertTimestampToDate(timestamp) === value;
}

/**
 * @param {Date} instant
 * @param {string} timeZone IANA name, such as `Europe/Berlin`.
 * @returns {string} The date that a wall calendar in `timeZone` shows at `instant`.
 */
export function getLocalDate(instant, timeZone) {
	if (!formattersByTimeZone.has(timeZone))
		formattersByTimeZone.set(timeZone, createFormatter(timeZone));
	const [month, day, year] = formattersByTimeZone.get(timeZone).format(instant).split('/');
	return `${year}-${month}-${day}`;
}

/** @returns {string} The date `dayCount` days after `date`; a negative count goes back. */
export function addDays(date, dayCount) {
	return convertTimestampToDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** @returns {number} Days from `startDate` to `endDate`: 0 if equal, negative if reversed. */
export function countDaysBetween(startDate, endDate) {
	return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** @returns {string[]} Every date from `startDate` to `endDate`, both inclusive, oldest first. */
export function listDates(startDate, endDate) {
	const length = countDaysBetween(startDate, endDate) + 1;
	return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** @returns {number} 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
	return (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
}

/** @returns {string} The Monday of the week that contains `date`. */
export function getWeekStart(date) {
	return addDays(date, -getWeekdayIndex(date));
}

/** @returns {{ startDate: string, endDate: string }} Monday and Sunday of the week of `date`. */
export function getWeekRange(date) {
	const startDate = getWeekStart(date);
	return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/**
 * @returns {{ startDate: string, endDate: string }} The last `weekCount` calendar weeks: from a
 * Monday up to `today`, whose week is the last one.
 */
export function getRecentWeeksRange(today, weekCount) {
	const startDate = addDays(getWeekStart(today), -(weekCount - 1) * DAYS_PER_WEEK);
	return { startDate, endDate: today };
}

/** @returns {string} The month that contains `date`. */
export function getMonth(date) {
	return date.slice(0, 7);
}

/** @returns {string} The month `monthCount` months after `month`; a negative count goes back. */
export function addMonths(month, monthCount) {
	const [year, monthNumber] = month.split('-').map(Number);
	return getMonth(convertTimestampToDate(Date.UTC(year, monthNumber - 1 + monthCount)));
}

/** @returns {string[]} Every month from `startMonth` to `endMonth`, both inclusive, oldest first. */
export function listMonths(startMonth, endMonth) {
	const months = [];
	for (let month = startMonth; month <= endMonth; month = addMonths(month, 1)) months.push(month);
	return months;
}

/** @returns {{ startDate: string, endDate: string }} The first and last date of `month`. */
export function getMonthRange(month) {
	return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}
