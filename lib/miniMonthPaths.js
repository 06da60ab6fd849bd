import { getDayDot } from './calendar';
import { createMarkPath } from './chartLayout';
import { DAYS_PER_WEEK, getMonthRange, getWeekdayIndex } from './dates';

const CELL_WIDTH = 14;
const CELL_HEIGHT = 16;
const MAX_WEEK_COUNT = 6;
const DOT_CENTER_Y = 6.5;
const UNDERLINE_Y = 14.25;
const DOT_RADII = { low: 3, mid: 4.5, high: 6, unscored: 3, blank: 1.25 };

export const MINI_MONTH_WIDTH = DAYS_PER_WEEK * CELL_WIDTH;
export const MINI_MONTH_HEIGHT = MAX_WEEK_COUNT * CELL_HEIGHT;

const getDayNumber = (date) => Number(date.slice(8));

/**
 * Draws a month as one SVG path per kind of mark, so that a year needs dozens of native views
 * instead of hundreds. A day without a dot is `blank`, and a period day is underlined.
 *
 * @param {string} month
 * @param {object[]} dayEntries The entries of `month`.
 * @param {string | null} symptomId See `getDayDot`.
 * @returns {Partial<Record<'low' | 'mid' | 'high' | 'unscored' | 'blank' | 'period', string>>}
 */
export function createMiniMonthPaths(month, dayEntries, symptomId) {
	const { startDate, endDate } = getMonthRange(month);
	const firstCellIndex = getWeekdayIndex(startDate);
	const entriesByDay = new Map(dayEntries.map((entry) => [getDayNumber(entry.date), entry]));
	const paths = {};
	const appendPath = (name, path) => (paths[name] = (paths[name] ?? '') + path);

	for (let day = 1; day <= getDayNumber(endDate); day++) {
		const cellIndex = firstCellIndex + day - 1;
		const left = (cellIndex % DAYS_PER_WEEK) * CELL_WIDTH;
		const top = Math.floor(cellIndex / DAYS_PER_WEEK) * CELL_HEIGHT;
		const dayEntry = entriesByDay.get(day);
		const dot = (dayEntry && getDayDot(dayEntry, symptomId)) ?? 'blank';

		appendPath(
			dot,
			createMarkPath('circle', { x: left + CELL_WIDTH / 2, y: top + DOT_CENTER_Y }, DOT_RADII[dot]),
		);
		if (dayEntry?.period) appendPath('period', `M${left} ${top + UNDERLINE_Y}h${CELL_WIDTH}`);
	}
	return paths;
}
