// Geometry of the Trends chart. A `plot` is `{ width, height, intervalCount }`: each interval owns
// an equal share of the width, and its point is in the middle of that share. Paths are SVG data.
import { MAX_SCORE } from '@/constants/limits';

import { countDaysBetween, getMonth } from './dates';
import { splitSeriesAtGaps } from './series';
import { MONTHS_PER_YEAR } from './years';

/** Keeps a mark at 0, at 10 or at either end inside the canvas. */
export const PLOT_INSET = 8;
/** With more months than this, the axis names years only. */
const MAX_MONTH_AXIS_LENGTH = 24;

export function getIntervalWidth({ width, intervalCount }) {
	'worklet';
	return (width - 2 * PLOT_INSET) / intervalCount;
}

/** @returns {number} The index of the interval nearest to `x`. */
export function findIntervalIndex(plot, x) {
	'worklet';
	const index = Math.floor((x - PLOT_INSET) / getIntervalWidth(plot));
	return Math.min(plot.intervalCount - 1, Math.max(0, index));
}

/** @param {number} [fraction] How far through the interval, from 0 to 1. */
export function getIntervalX(plot, index, fraction = 0.5) {
	return PLOT_INSET + (index + fraction) * getIntervalWidth(plot);
}

export function getScoreY({ height }, score) {
	return PLOT_INSET + (1 - score / MAX_SCORE) * (height - 2 * PLOT_INSET);
}

/** @returns {{ x: number, y: number }[][]} The points of each unbroken stretch of `values`. */
export function listPointSegments(plot, values) {
	return splitSeriesAtGaps(values).map((segment) =>
		segment.map(({ index, value }) => ({
			x: getIntervalX(plot, index),
			y: getScoreY(plot, value),
		})),
	);
}

/**
 * @param {number[]} values The values of several series in the interval at `index`.
 * @returns {{ x: number, y: number }[]} Their points. Those less than `minDistance` apart are moved
 * sideways, so that no mark hides another.
 */
export function listSeparatedPoints(plot, index, values, minDistance) {
	const ys = values.map((value) => getScoreY(plot, value));
	return ys.map((y, seriesIndex) => {
		const isOverlapping = (otherY) => Math.abs(otherY - y) < minDistance;
		const halfSpan = ((ys.filter(isOverlapping).length - 1) * minDistance) / 2;
		const centerX = Math.min(
			Math.max(getIntervalX(plot, index), PLOT_INSET + halfSpan),
			plot.width - PLOT_INSET - halfSpan,
		);
		const precedingCount = ys.slice(0, seriesIndex).filter(isOverlapping).length;
		return { x: centerX - halfSpan + precedingCount * minDistance, y };
	});
}

/** @returns {string} Straight lines through the points of each segment, and none between them. */
export function createLinePath(segments) {
	return segments
		.filter((points) => points.length > 1)
		.map((points) => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`)
		.join('');
}

/**
 * @param {'circle' | 'square' | 'diamond'} shape The three are scaled to look equally large.
 * @returns {string} One closed shape centered on `x` and `y`.
 */
export function createMarkPath(shape, { x, y }, radius) {
	if (shape === 'square') {
		const side = 1.75 * radius;
		return `M${x - side / 2} ${y - side / 2}h${side}v${side}h${-side}z`;
	}
	if (shape === 'diamond') {
		const half = 1.25 * radius;
		return `M${x} ${y - half}l${half} ${half}l${-half} ${half}l${-half} ${-half}z`;
	}
	const arc = `a${radius} ${radius} 0 1 0`;
	return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function listLabelCandidates({ unit, intervals }, { formatShortDate, formatShortMonth }) {
	const isYearAxis = unit === 'month' && intervals.length > MAX_MONTH_AXIS_LENGTH;
	function formatLabel(date) {
		if (unit === 'week') return formatShortDate(date);
		return date.endsWith('-01-01') ? date.slice(0, 4) : formatShortMonth(getMonth(date));
	}
	const indexes = intervals.flatMap(({ startDate }, index) =>
		!isYearAxis || startDate.endsWith('-01-01') ? [index] : [],
	);
	return { indexes, intervalsPerLabel: isYearAxis ? MONTHS_PER_YEAR : 1, formatLabel };
}

/**
 * @returns {{ x: number, text: string }[]} Evenly spaced labels for the time axis, at least
 * `minDistance` apart and counted back from the latest. A January is named by its year.
 */
export function listAxisLabels({ plot, trend, minDistance, dateFormatter }) {
	const { indexes, intervalsPerLabel, formatLabel } = listLabelCandidates(trend, dateFormatter);
	const step = Math.ceil(minDistance / (intervalsPerLabel * getIntervalWidth(plot)));
	return indexes
		.filter((_, labelIndex) => (indexes.length - 1 - labelIndex) % step === 0)
		.map((index) => ({
			x: getIntervalX(plot, index),
			text: formatLabel(trend.intervals[index].startDate),
		}));
}

/** @returns {number} The x of `date`, which must lie within `intervals`. */
export function getDateX(plot, intervals, date) {
	const index = intervals.findIndex(({ endDate }) => date <= endDate);
	const { startDate, endDate } = intervals[index];
	const dayCount = countDaysBetween(startDate, endDate) + 1;
	return getIntervalX(plot, index, (countDaysBetween(startDate, date) + 0.5) / dayCount);
}

/**
 * @param {number[]} eventXs Ascending. Events are numbered from 1 in this order.
 * @returns {{ x: number, text: string }[]} Labels at least `minDistance` apart. Events closer than
 * that share the label of the first, such as `2–4`.
 */
export function listEventLabels(eventXs, minDistance) {
	const clusters = [];
	eventXs.forEach((x, index) => {
		const cluster = clusters.at(-1);
		if (cluster && x - cluster.x < minDistance) cluster.lastNumber = index + 1;
		else clusters.push({ x, firstNumber: index + 1, lastNumber: index + 1 });
	});
	return clusters.map(({ x, firstNumber, lastNumber }) => ({
		x,
		text: firstNumber === lastNumber ? String(firstNumber) : `${firstNumber}–${lastNumber}`,
	}));
}
