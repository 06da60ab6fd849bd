import { addDays, countDaysBetween, getRecentWeeksRange } from './dates';
import { summarizePeriods } from './periodSummary';
import { collectScores, getScoreBand, rankSymptoms } from './scores';
import { calculateMeanSeries, groupEntriesByRange, listRecentWeeks } from './series';

const MAX_EARLIER_EVENT_COUNT = 3;
const LOOKBACK_DAY_COUNT = 84;

/**
 * @returns {{ startDate: string, endDate: string }} The entries that `createAppointmentSummary`
 * needs: its weeks, and the 12 weeks before them for a period that began earlier.
 */
export function getAppointmentEntryRange(today, weekCount) {
	const { startDate, endDate } = getRecentWeeksRange(today, weekCount);
	return { startDate: addDays(startDate, -LOOKBACK_DAY_COUNT), endDate };
}

function summarizeSymptoms(rangeEntries, symptoms, weeks) {
	const entriesByWeek = groupEntriesByRange(rangeEntries, weeks);
	return rankSymptoms(rangeEntries, symptoms).map((ranking) => ({
		...ranking,
		highDayCount: collectScores(rangeEntries, ranking.symptom.id).filter(
			(score) => getScoreBand(score) === 'high',
		).length,
		weeklyMeans: calculateMeanSeries(entriesByWeek, ranking.symptom.id),
	}));
}

/**
 * Everything that the Appointment summary shows about the last `weekCount` calendar weeks.
 *
 * @param {object} journal
 * @param {object[]} journal.dayEntries Those of `getAppointmentEntryRange`, oldest first.
 * @param {object[]} journal.symptoms
 * @param {object[]} journal.timelineEvents Oldest first.
 * @param {string} journal.today
 * @param {number} journal.weekCount
 * @returns {object} `events` are those in `range` and the latest few before it, which may still
 * apply, newest first. `firstLoggedDate` is the first of `dayEntries`.
 */
export function createAppointmentSummary({
	dayEntries,
	symptoms,
	timelineEvents,
	today,
	weekCount,
}) {
	const range = getRecentWeeksRange(today, weekCount);
	const isInRange = ({ date }) => range.startDate <= date && date <= range.endDate;
	const rangeEntries = dayEntries.filter(isInRange);
	const loadedStartDate = getAppointmentEntryRange(today, weekCount).startDate;

	return {
		range,
		dayCount: countDaysBetween(range.startDate, range.endDate) + 1,
		loggedDayCount: rangeEntries.length,
		symptomSummaries: summarizeSymptoms(rangeEntries, symptoms, listRecentWeeks(today, weekCount)),
		periods: summarizePeriods({ dayEntries, loadedStartDate, range }),
		events: [
			...timelineEvents
				.filter(({ date }) => date < range.startDate)
				.slice(-MAX_EARLIER_EVENT_COUNT),
			...timelineEvents.filter(isInRange),
		].reverse(),
		firstLoggedDate: dayEntries[0]?.date ?? null,
	};
}
