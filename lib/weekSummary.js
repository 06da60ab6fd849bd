import {
	addDays,
	countDaysBetween,
	DAYS_PER_WEEK,
	getWeekRange,
	getWeekStart,
	isValidDate,
	listDates,
	SECONDS_PER_MINUTE,
} from './dates';
import {
	calculateDayMean,
	calculateMeanChange,
	calculateMeanScore,
	calculateSum,
	collectScores,
	rankSymptoms,
} from './scores';

/**
 * @typedef {object} WeekSummary
 * @property {{ date: string, dayEntry: object | null, meanScore: number | null }[]} days Monday to
 * Sunday. `meanScore` is not rounded.
 * @property {number} loggedDayCount
 * @property {number} periodDayCount
 * @property {number} relaxSessionCount
 * @property {number} relaxMinutes Rounded half up from the summed seconds.
 * @property {{ symptom: object, meanScore: number, scoredDayCount: number, change: number | null }[]}
 * rankedSymptoms In the order of `rankSymptoms`. `change` is null unless both weeks have a score.
 * @property {{ date: string, note: string }[]} notes
 */

/** @returns {string} The Monday of the week of `date`; of `today` if `date` is invalid or later. */
export function resolveWeekStart(date, today) {
	return getWeekStart(isValidDate(date) && date <= today ? date : today);
}

/** @returns {number} 0 if `date` is in the week of `today`, 1 for the week before, and so on. */
export function countWeeksAgo(date, today) {
	return countDaysBetween(getWeekStart(date), getWeekStart(today)) / DAYS_PER_WEEK;
}

/** @returns {{ startDate: string, endDate: string }} The week before the week of `date`. */
export function getPreviousWeekRange(date) {
	return getWeekRange(addDays(date, -DAYS_PER_WEEK));
}

function appendChange(rankedSymptom, previousDayEntries) {
	const { symptom, meanScore } = rankedSymptom;
	const previousMeanScore = calculateMeanScore(collectScores(previousDayEntries, symptom.id));
	const change =
		previousMeanScore === null ? null : calculateMeanChange(meanScore, previousMeanScore);
	return { ...rankedSymptom, change };
}

/**
 * @param {object} week
 * @param {string} week.weekStart A Monday.
 * @param {object[]} week.dayEntries The entries of that week, oldest first.
 * @param {object[]} week.previousDayEntries The entries of the week before.
 * @param {object[]} week.relaxSessions The sessions of that week.
 * @param {object[]} week.symptoms Active and inactive.
 * @returns {WeekSummary}
 */
export function summarizeWeek({
	weekStart,
	dayEntries,
	previousDayEntries,
	relaxSessions,
	symptoms,
}) {
	const relaxDurationSec = calculateSum(relaxSessions.map(({ durationSec }) => durationSec));
	return {
		days: listDates(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1)).map((date) => {
			const dayEntry = dayEntries.find((entry) => entry.date === date) ?? null;
			return { date, dayEntry, meanScore: dayEntry && calculateDayMean(dayEntry) };
		}),
		loggedDayCount: dayEntries.length,
		periodDayCount: dayEntries.filter(({ period }) => period).length,
		relaxSessionCount: relaxSessions.length,
		relaxMinutes: Math.round(relaxDurationSec / SECONDS_PER_MINUTE),
		rankedSymptoms: rankSymptoms(dayEntries, symptoms).map((rankedSymptom) =>
			appendChange(rankedSymptom, previousDayEntries),
		),
		notes: dayEntries.filter(({ note }) => note !== '').map(({ date, note }) => ({ date, note })),
	};
}
