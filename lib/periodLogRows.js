import { findCycles, findPeriodRuns } from './periods';

/**
 * Flattens the period log for a virtualized list: runs newest first, each expanded run followed by
 * its days, oldest first.
 *
 * @param {string[]} periodDates Oldest first.
 * @param {string[]} expandedDates A run that contains any of them is expanded, so that it stays
 * expanded when a deletion shortens or splits it.
 * @returns {({ key: string, date: string } | { key: string, run: object, cycleLengthDays: number | null, isExpanded: boolean })[]}
 */
export function listPeriodLogRows(periodDates, expandedDates) {
	const expandedDateSet = new Set(expandedDates);
	const cycleLengthsByStartDate = new Map(
		findCycles(periodDates).map((cycle) => [cycle.startDate, cycle.cycleLengthDays]),
	);

	return findPeriodRuns(periodDates)
		.reverse()
		.flatMap((run) => {
			const isExpanded = run.dates.some((date) => expandedDateSet.has(date));
			const cycleLengthDays = cycleLengthsByStartDate.get(run.startDate) ?? null;
			const runRow = { key: `run ${run.startDate}`, run, cycleLengthDays, isExpanded };
			const dayRows = isExpanded ? run.dates.map((date) => ({ key: date, date })) : [];
			return [runRow, ...dayRows];
		});
}
