import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

function formatInUtc(isoText, pattern) {
	return format(new UTCDateMini(Date.parse(isoText)), pattern);
}

/** @returns {boolean} Whether `localeTag` writes the month before the day, as `en-US` does. */
export function isMonthFirstLocale(localeTag) {
	const options = { day: 'numeric', month: 'numeric', timeZone: 'UTC' };
	const partTypes = new Intl.DateTimeFormat(localeTag, options)
		.formatToParts(0)
		.map((part) => part.type);
	return partTypes.indexOf('month') < partTypes.indexOf('day');
}

/**
 * Creates English date and time formatters in the phone's date order and clock. The examples are
 * day-first. A date outside the year of `today` shows its year, except in `formatShortDate` and at
 * the start of a range.
 *
 * @param {{ today: string, isMonthFirst: boolean, uses24HourClock: boolean }} options
 */
export function createDateFormatter({ today, isMonthFirst, uses24HourClock }) {
	const dayMonthPattern = isMonthFirst ? 'MMMM d' : 'd MMMM';
	const shortPattern = isMonthFirst ? 'MMM d' : 'd MMM';
	const weekdayPattern = isMonthFirst ? 'EEEE, ' : 'EEEE ';
	const yearPattern = isMonthFirst ? ', yyyy' : ' yyyy';
	const hasSameYear = (date, otherDate) => date.slice(0, 4) === otherDate.slice(0, 4);
	const getYearPattern = (date) => (hasSameYear(date, today) ? '' : yearPattern);

	function formatDateRange(startDate, endDate) {
		const endPattern = dayMonthPattern + getYearPattern(endDate);
		if (startDate === endDate) return formatInUtc(endDate, endPattern);

		const hasSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
		const startPattern = hasSameMonth && !isMonthFirst ? 'd' : dayMonthPattern;
		const rangeEndPattern =
			hasSameMonth && isMonthFirst ? `d${getYearPattern(endDate)}` : endPattern;
		return `${formatInUtc(startDate, startPattern)} – ${formatInUtc(endDate, rangeEndPattern)}`;
	}

	return {
		/** `14 January` */
		formatDate: (date) => formatInUtc(date, dayMonthPattern + getYearPattern(date)),
		/** `14 January 2027` */
		formatDateWithYear: (date) => formatInUtc(date, dayMonthPattern + yearPattern),
		/** `Thursday 14 January` */
		formatDateWithWeekday: (date) =>
			formatInUtc(date, weekdayPattern + dayMonthPattern + getYearPattern(date)),
		/** `14 Jan` */
		formatShortDate: (date) => formatInUtc(date, shortPattern),
		/** `4 – 10 January` or `26 October – 14 January` */
		formatDateRange,
		/** `Thursday` */
		formatWeekday: (date) => formatInUtc(date, 'EEEE'),
		/** `Thu` */
		formatShortWeekday: (date) => formatInUtc(date, 'EEE'),
		/** `January 2027`, from `2027-01` */
		formatMonth: (month) => formatInUtc(`${month}-01`, 'MMMM yyyy'),
		/** `Jan`, from `2027-01` */
		formatShortMonth: (month) => formatInUtc(`${month}-01`, 'MMM'),
		/** `20:30` or `8:30 PM`, from `20:30` */
		formatTime: (time) => formatInUtc(`${today}T${time}:00Z`, uses24HourClock ? 'HH:mm' : 'h:mm a'),
	};
}
