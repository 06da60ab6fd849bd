import { addDays, countDaysBetween, listDates } from './dates';
import { findPeriodRuns } from './periods';

const MIN_GAP_DAYS = 365;
/** Today is the last of these days. */
const RECENT_DAY_COUNT = 30;
const STAGES_WITHOUT_PERIODS = ['meno', 'post'];

/**
 * Finds the run of period days that the note about bleeding applies to. A run qualifies by `gap`
 * if it follows 365 or more days with no period day, counted from the previous period day or, for
 * the first run, from `journalStartDate`. It qualifies by `stage` if the stage is menopause or
 * postmenopause and one of its days is in the last 30.
 *
 * @param {object} options
 * @param {string[]} options.periodDates Oldest first.
 * @param {string} options.journalStartDate
 * @param {string} options.stage
 * @param {string} options.today
 * @param {string[]} options.dismissedDates A run that contains any of them is dismissed.
 * @param {string} [options.date] Selects the run that contains it; otherwise the latest qualifying run.
 * @returns {{ run: import('./periods').PeriodRun, reason: 'gap' | 'stage' } | null}
 */
export function findBleedingNotice({
	periodDates,
	journalStartDate,
	stage,
	today,
	dismissedDates,
	date,
}) {
	const runs = findPeriodRuns(periodDates);

	function getReason(run, index) {
		const gapStartDate = index === 0 ? journalStartDate : addDays(runs[index - 1].endDate, 1);
		if (countDaysBetween(gapStartDate, run.startDate) >= MIN_GAP_DAYS) return 'gap';
		const isRecent = countDaysBetween(run.endDate, today) < RECENT_DAY_COUNT;
		return isRecent && STAGES_WITHOUT_PERIODS.includes(stage) ? 'stage' : null;
	}

	const notice = runs
		.map((run, index) => ({ run, reason: getReason(run, index) }))
		.findLast(({ run, reason }) => reason && (date === undefined || run.dates.includes(date)));
	if (!notice) return null;
	return notice.run.dates.some((runDate) => dismissedDates.includes(runDate)) ? null : notice;
}

/**
 * The period days that decide the note for `date`, found without reading the whole history.
 *
 * @param {string} date
 * @param {(date: string) => boolean} isPeriodDay
 * @returns {string[]} The run that contains `date`, after the previous period day if that is within
 * 365 days of it. Empty if `date` is not a period day.
 */
export function listRunWithPreviousDate(date, isPeriodDay) {
	if (!isPeriodDay(date)) return [];
	let startDate = date;
	let endDate = date;
	while (isPeriodDay(addDays(startDate, -1))) startDate = addDays(startDate, -1);
	while (isPeriodDay(addDays(endDate, 1))) endDate = addDays(endDate, 1);

	const runDates = listDates(startDate, endDate);
	for (let ageDays = 2; ageDays <= MIN_GAP_DAYS; ageDays++) {
		const earlierDate = addDays(startDate, -ageDays);
		if (isPeriodDay(earlierDate)) return [earlierDate, ...runDates];
	}
	return runDates;
}
