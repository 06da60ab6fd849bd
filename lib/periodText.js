import { formatCount, formatList } from './text';
import { getYear, MONTHS_PER_YEAR } from './years';

/** Shorter gaps are easy enough to picture in days. */
const MIN_DESCRIBED_MONTH_COUNT = 3;

function countWholeMonths(startDate, endDate) {
	const getMonthIndex = (date) => getYear(date) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
	const isLastMonthPartial = endDate.slice(8) < startDate.slice(8);
	return getMonthIndex(endDate) - getMonthIndex(startDate) - (isLastMonthPartial ? 1 : 0);
}

/**
 * @returns {string | null} The whole years and months from `startDate` to `endDate`, such as
 * `1 year and 2 months`, or null for less than three months.
 */
export function describeLongGap(startDate, endDate) {
	const totalMonthCount = countWholeMonths(startDate, endDate);
	if (totalMonthCount < MIN_DESCRIBED_MONTH_COUNT) return null;

	const yearCount = Math.floor(totalMonthCount / MONTHS_PER_YEAR);
	const monthCount = totalMonthCount % MONTHS_PER_YEAR;
	return formatList(
		[
			yearCount > 0 && formatCount(yearCount, 'year'),
			monthCount > 0 && formatCount(monthCount, 'month'),
		].filter(Boolean),
	);
}

/** @param {{ daysSince: number } | null} lastPeriodDay From `findLastPeriodDay`. */
export function describeLastPeriodDay(lastPeriodDay) {
	if (lastPeriodDay === null) return 'No period days yet';
	if (lastPeriodDay.daysSince === 0) return 'Today is a period day';
	return `${formatCount(lastPeriodDay.daysSince, 'day')} since your last period`;
}
