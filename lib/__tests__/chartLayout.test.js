import * as fc from 'fast-check';

import {
	createLinePath,
	findIntervalIndex,
	getDateX,
	getIntervalX,
	getScoreY,
	listAxisLabels,
	listEventLabels,
	listPointSegments,
	listSeparatedPoints,
} from '@/lib/chartLayout';
import { createDateFormatter } from '@/lib/dateFormatter';
import { listRecentWeeks } from '@/lib/series';
import { calculateMonthlyTrend } from '@/lib/trends';
import { assertProperty } from '@/test/assertProperty';

const today = '2027-01-14';
// Inside the inset of 8, each interval is 70 wide and each score is 10 high.
const plot = { width: 296, height: 116, intervalCount: 4 };

const listDistances = (points) => points.slice(1).map(({ x }, index) => x - points[index].x);

test('the score axis always runs from 0 to 10', () => {
	expect([0, 5, 10].map((score) => getScoreY(plot, score))).toEqual([108, 58, 8]);
});

test('intervals are evenly spaced', () => {
	expect(listDistances(listPointSegments(plot, [1, 2, 3, 4])[0])).toEqual([70, 70, 70]);
});

test('a line is straight and stops at a gap', () => {
	expect(createLinePath(listPointSegments(plot, [0, 10, null, 5]))).toBe('M43 108L113 8');
});

test('a value between two gaps is a lone point', () => {
	expect(listPointSegments(plot, [null, 5, null, null])).toEqual([[{ x: 113, y: 58 }]]);
});

test('a touch on a point finds its interval', () => {
	assertProperty(
		fc.property(fc.integer({ min: 1, max: 200 }), fc.nat(), (intervalCount, number) => {
			const widePlot = { ...plot, intervalCount };
			const index = number % intervalCount;
			expect(findIntervalIndex(widePlot, getIntervalX(widePlot, index))).toBe(index);
		}),
	);
});

test('a touch beyond either end finds the interval at that end', () => {
	expect([-50, 900].map((x) => findIntervalIndex(plot, x))).toEqual([0, 3]);
});

test('equal values are set side by side', () => {
	const points = listSeparatedPoints(plot, 0, [5, 9, 5], 8);
	expect(points.map(({ x }) => x)).toEqual([39, 43, 47]);
});

test('a date is placed by its day within the week', () => {
	expect(getDateX(plot, listRecentWeeks(today, 4), '2026-12-28')).toBeCloseTo(83);
});

test('fifteen years of months are labelled by year', () => {
	const dayEntries = [{ date: '2012-02-01', scores: { a: 1 } }];
	const labels = listAxisLabels({
		plot: { ...plot, intervalCount: 180 },
		trend: calculateMonthlyTrend({ dayEntries, today }),
		minDistance: 60,
		dateFormatter: createDateFormatter({ today, isMonthFirst: false }),
	});
	expect(labels.map(({ text }) => text)).toEqual(['2015', '2019', '2023', '2027']);
});

test('close events share one label', () => {
	expect(listEventLabels([10, 100, 100, 120, 200], 48)).toEqual([
		{ x: 10, text: '1' },
		{ x: 100, text: '2–4' },
		{ x: 200, text: '5' },
	]);
});

test('event labels never come closer than minDistance', () => {
	assertProperty(
		fc.property(fc.array(fc.integer({ min: 0, max: 300 })), (xs) => {
			const eventXs = xs.sort((first, second) => first - second);
			expect(Math.min(...listDistances(listEventLabels(eventXs, 48)))).toBeGreaterThanOrEqual(48);
		}),
	);
});
