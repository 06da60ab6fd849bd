// Compares the summaries with a naive computation that shares no date or rounding code with lib/.
import * as fc from 'fast-check';

import { getLocalDate, getWeekRange } from '@/lib/dates';
import { calculateMonthlyTrend, calculateWeeklyTrend, listTrendValues } from '@/lib/trends';
import { getPreviousWeekRange, resolveWeekStart, summarizeWeek } from '@/lib/weekSummary';
import { assertProperty } from '@/test/assertProperty';

const MILLISECONDS_PER_HOUR = 3600000;
const TIME_ZONES = [
	'UTC',
	'America/Los_Angeles',
	'Europe/Berlin',
	'Asia/Kathmandu',
	'Pacific/Auckland',
	'Pacific/Honolulu',
];
// Year ends (2026 has 53 ISO weeks), a leap day, and the clock changes of the zones above.
const BOUNDARY_DATES = [
	'2026-01-01',
	'2027-01-01',
	'2028-02-29',
	'2026-03-08',
	'2026-03-29',
	'2026-04-05',
	'2026-09-27',
	'2026-10-25',
	'2026-11-01',
];
const symptoms = ['a', 'b', 'c'].map((id, sortOrder) => ({ id, sortOrder }));

const scoreArbitrary = fc.integer({ min: 0, max: 10 });
const journalArbitrary = fc.record({
	boundaryDate: fc.constantFrom(...BOUNDARY_DATES),
	hourOffset: fc.integer({ min: -48, max: 240 }),
	logs: fc.array(
		fc.record({
			hoursAgo: fc.integer({ min: 0, max: 24 * 35 }),
			period: fc.boolean(),
			scores: fc.dictionary(fc.constantFrom('a', 'b', 'c'), scoreArbitrary),
		}),
		{ maxLength: 60, size: 'max' },
	),
});

function createJournal({ boundaryDate, hourOffset, logs }, timeZone) {
	const getDate = (hoursAgo) => {
		const timestamp = Date.parse(boundaryDate) + (hourOffset - hoursAgo) * MILLISECONDS_PER_HOUR;
		return getLocalDate(new Date(timestamp), timeZone);
	};
	const logsByDate = new Map(logs.map((log) => [getDate(log.hoursAgo), log]));
	const dayEntries = [...logsByDate.keys()]
		.sort()
		.map((date) => ({ date, note: '', ...logsByDate.get(date) }));
	return { today: getDate(0), dayEntries };
}

/** 5 January 1970 was a Monday. */
const getWeekNumber = (date) =>
	Math.floor((Date.parse(date) - Date.parse('1970-01-05')) / (7 * 24 * MILLISECONDS_PER_HOUR));

const selectWeek = ({ today, dayEntries }, weeksAgo) =>
	dayEntries.filter(({ date }) => getWeekNumber(date) === getWeekNumber(today) - weeksAgo);

/** @returns {number | null} The mean in tenths, rounded half up in integer arithmetic. */
function calculateTenths(dayEntries, symptomId) {
	const scores = dayEntries.flatMap((dayEntry) => dayEntry.scores[symptomId] ?? []);
	if (scores.length === 0) return null;
	const sum = scores.reduce((total, score) => total + score);
	return Math.floor((20 * sum + scores.length) / (2 * scores.length));
}

function calculateNaiveMean(dayEntries, symptomId) {
	const tenths = calculateTenths(dayEntries, symptomId);
	return tenths === null ? null : tenths / 10;
}

function summarizeCurrentWeek({ today, dayEntries }) {
	const weekStart = resolveWeekStart(undefined, today);
	const selectRange = ({ startDate, endDate }) =>
		dayEntries.filter(({ date }) => startDate <= date && date <= endDate);
	return summarizeWeek({
		weekStart,
		dayEntries: selectRange(getWeekRange(weekStart)),
		previousDayEntries: selectRange(getPreviousWeekRange(weekStart)),
		relaxSessions: [],
		symptoms,
	});
}

const findRankedSymptom = (journal, symptomId) =>
	summarizeCurrentWeek(journal).rankedSymptoms.find(({ symptom }) => symptom.id === symptomId);

describe.each(TIME_ZONES)('in %s', (timeZone) => {
	const assertForJournals = (checkJournal) =>
		assertProperty(
			fc.property(journalArbitrary, (options) => checkJournal(createJournal(options, timeZone))),
			{ runCount: 50 },
		);

	test('the day counts of a week agree', () => {
		assertForJournals((journal) => {
			const expectedEntries = selectWeek(journal, 0);
			expect(summarizeCurrentWeek(journal)).toMatchObject({
				loggedDayCount: expectedEntries.length,
				periodDayCount: expectedEntries.filter(({ period }) => period).length,
			});
		});
	});

	test('the mean of a week agrees', () => {
		assertForJournals((journal) => {
			const expectedMean = calculateNaiveMean(selectWeek(journal, 0), 'a');
			expect(findRankedSymptom(journal, 'a')?.meanScore ?? null).toBe(expectedMean);
		});
	});

	test('the change from the previous week agrees', () => {
		assertForJournals((journal) => {
			const tenths = calculateTenths(selectWeek(journal, 0), 'a');
			const previousTenths = calculateTenths(selectWeek(journal, 1), 'a');
			const expectedChange =
				tenths === null || previousTenths === null ? null : (tenths - previousTenths) / 10;
			expect(findRankedSymptom(journal, 'a')?.change ?? null).toBe(expectedChange);
		});
	});

	test('the weekly trend agrees', () => {
		assertForJournals((journal) => {
			expect(listTrendValues(calculateWeeklyTrend({ ...journal, weekCount: 4 }), 'b')).toEqual(
				[3, 2, 1, 0].map((weeksAgo) => calculateNaiveMean(selectWeek(journal, weeksAgo), 'b')),
			);
		});
	});

	test('the monthly trend agrees', () => {
		assertForJournals((journal) => {
			const trend = calculateMonthlyTrend(journal);
			const selectMonth = ({ startDate }) =>
				journal.dayEntries.filter(({ date }) => date.startsWith(startDate.slice(0, 7)));
			expect(listTrendValues(trend, 'c')).toEqual(
				trend.intervals.map((interval) => calculateNaiveMean(selectMonth(interval), 'c')),
			);
		});
	});
});
