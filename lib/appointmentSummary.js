import { addDays, countDaysBetween, getRecentWeeksRange } from './dates';
import { compareSymptoms, COMPARISON_DAY_COUNT, hasBothMeans } from './eventComparison';
import { summarizePeriods } from './periodSummary';
import { collectScores, getScoreBand, rankSymptoms } from './scores';
import { calculateMeanSeries, groupEntriesByRange, listRecentWeeks } from './series';

const MAX_EARLIER_EVENT_COUNT = 3;

/**
 * @returns {{ startDate: string, endDate: string }} The entries that `createAppointmentSummary`
 * needs: its weeks, and the 12 weeks before them for early treatments and periods.
 */
export function getAppointmentEntryRange(today, weekCount) {
	const { startDate, endDate } = getRecentWeeksRange(today, weekCount);
	return { startDate: addDays(startDate, -COMPARISON_DAY_COUNT), endDate };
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
 * @returns {object} `treatments` are the events in `range`, and `earlierEvents` the latest few
 * before it, which may still apply. Both are newest first.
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
		treatments: timelineEvents
			.filter(isInRange)
			.reverse()
			.map((event) => ({
				event,
				comparisons: compareSymptoms({ dayEntries, symptoms, eventDate: event.date, today }).filter(
					hasBothMeans,
				),
			})),
		earlierEvents: timelineEvents
			.filter(({ date }) => date < range.startDate)
			.slice(-MAX_EARLIER_EVENT_COUNT)
			.reverse(),
	};
}
