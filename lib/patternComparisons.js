import { addDays, getWeekdayIndex, listDates } from './dates';
import { hasFactor } from './dayEntries';
import { findCycles } from './periods';

export const BEFORE_PERIOD_DAY_COUNT = 5;
const SATURDAY_INDEX = 5;

/**
 * A split of the days into two groups. `exposures` has one item per day: true for the exposed
 * group, false for the baseline, and null for a day that belongs to neither.
 *
 * @typedef {{
 *   subject: { type: string, factorId?: string, eventId?: string, splitDate?: string },
 *   exposures: (boolean | null)[],
 * }} Comparison
 */

function listPeriodComparisons(dates, dayEntries) {
	const periodDates = dayEntries.filter((dayEntry) => dayEntry.period).map(({ date }) => date);
	const periodDateSet = new Set(periodDates);
	const beforePeriodDateSet = new Set(
		findCycles(periodDates).flatMap(({ startDate }) =>
			listDates(addDays(startDate, -BEFORE_PERIOD_DAY_COUNT), addDays(startDate, -1)),
		),
	);
	return [
		{ subject: { type: 'period' }, exposures: dates.map((date) => periodDateSet.has(date)) },
		{
			subject: { type: 'beforePeriod' },
			exposures: dates.map((date) =>
				periodDateSet.has(date) ? null : beforePeriodDateSet.has(date),
			),
		},
	];
}

function createWeekendComparison(dates) {
	const exposures = dates.map((date) => getWeekdayIndex(date) >= SATURDAY_INDEX);
	return { subject: { type: 'weekend' }, exposures };
}

// An untapped chip means "no" only while the chips are in use, so a factor's comparison runs from
// its own first use to the last use of any factor.
function listFactorComparisons(dayEntries) {
	const factorIds = [...new Set(dayEntries.flatMap((dayEntry) => dayEntry.factorIds ?? []))];
	const lastIndex = dayEntries.findLastIndex((dayEntry) => dayEntry.factorIds?.length > 0);
	return factorIds.sort().map((factorId) => {
		const uses = dayEntries.map((dayEntry) => hasFactor(dayEntry, factorId));
		const firstIndex = uses.indexOf(true);
		return {
			subject: { type: 'factor', factorId },
			exposures: uses.map((isUsed, index) =>
				index >= firstIndex && index <= lastIndex ? isUsed : null,
			),
		};
	});
}

// Days before the first session are left out, so that a change over time is not credited to Relax.
function createRelaxComparison(dates, relaxSessions) {
	const sessionDateSet = new Set(relaxSessions.map(({ date }) => date));
	const uses = dates.map((date) => sessionDateSet.has(date));
	const firstIndex = uses.indexOf(true);
	const exposures = uses.map((isUsed, index) => (index >= firstIndex ? isUsed : null));
	return { subject: { type: 'relax' }, exposures };
}

function listEventComparisons(dates, timelineEvents) {
	return [...timelineEvents]
		.sort((first, second) => (first.id < second.id ? -1 : 1))
		.map((event) => ({
			subject: { type: 'event', eventId: event.id, splitDate: event.date },
			exposures: dates.map((date) => date >= event.date),
		}));
}

/**
 * @param {object} journal
 * @param {object[]} journal.dayEntries The entries in the pattern range, oldest first.
 * @param {object[]} journal.relaxSessions
 * @param {object[]} journal.timelineEvents
 * @returns {Comparison[]} The comparisons that all symptoms share, in a fixed order.
 */
export function listSharedComparisons({ dayEntries, relaxSessions, timelineEvents }) {
	const dates = dayEntries.map(({ date }) => date);
	return [
		...listPeriodComparisons(dates, dayEntries),
		createWeekendComparison(dates),
		...listFactorComparisons(dayEntries),
		createRelaxComparison(dates, relaxSessions),
		...listEventComparisons(dates, timelineEvents),
	];
}

/**
 * @param {object[]} dayEntries The entries in the pattern range, oldest first.
 * @param {number[]} entryIndexes The indexes of those that score the symptom; not empty.
 * @returns {Comparison} The later half of the symptom's scored days against the earlier half.
 */
export function createTrendComparison(dayEntries, entryIndexes) {
	const splitIndex = entryIndexes[Math.floor(entryIndexes.length / 2)];
	return {
		subject: { type: 'trend', splitDate: dayEntries[splitIndex].date },
		exposures: dayEntries.map((_, index) => index >= splitIndex),
	};
}
