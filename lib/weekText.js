import { getMonth, getWeekRange } from './dates';
import { formatMeanScore, getScoreBand } from './scores';
import { formatCount } from './text';

const WEEKS_PER_YEAR = 52;

/** @returns {string} For example `This week`, `Last week`, `3 weeks ago` or `2 years ago`. */
export function formatWeekTitle(weeksAgo) {
	if (weeksAgo === 0) return 'This week';
	if (weeksAgo === 1) return 'Last week';
	if (weeksAgo < WEEKS_PER_YEAR) return `${weeksAgo} weeks ago`;
	return `${formatCount(Math.floor(weeksAgo / WEEKS_PER_YEAR), 'year')} ago`;
}

/** @returns {string} `4 – 10 January`; across two months, the shorter `30 Nov – 6 Dec 2026`. */
export function formatWeekDates(weekStart, today, { formatDateRange, formatShortDate }) {
	const { startDate, endDate } = getWeekRange(weekStart);
	if (getMonth(startDate) === getMonth(endDate)) return formatDateRange(startDate, endDate);

	const year = endDate.slice(0, 4);
	const dates = `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
	return today.startsWith(year) ? dates : `${dates} ${year}`;
}

/** @returns {string} For example `+2.0 higher than last week` or `Same as the week before`. */
export function describeWeekChange(change, isCurrentWeek) {
	const previousWeek = isCurrentWeek ? 'last week' : 'the week before';
	if (change === 0) return `Same as ${previousWeek}`;
	const amount = formatMeanScore(Math.abs(change));
	return `${change > 0 ? `+${amount} higher` : `−${amount} lower`} than ${previousWeek}`;
}

/** @returns {string} What a day of the strip shows, for example `high, period` or `not logged`. */
export function describeWeekDay({ dayEntry, meanScore }) {
	if (dayEntry === null) return 'not logged';
	const scoreText = meanScore === null ? 'no scores' : getScoreBand(meanScore);
	return dayEntry.period ? `${scoreText}, period` : scoreText;
}
