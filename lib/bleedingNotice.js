import { addDays, countDaysBetween } from './dates';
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
