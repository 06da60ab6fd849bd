/**
 * A sorted array of dates that `loadDates` builds on first use and that writes then maintain. The
 * array keeps its identity until its content changes. It is never persisted.
 */
export function createDateIndex(loadDates) {
	let dates = null;

	return {
		get() {
			dates ??= loadDates().sort();
			return dates;
		},

		add(date) {
			if (dates) dates = [...dates, date].sort();
		},

		remove(date) {
			if (dates) dates = dates.filter((indexedDate) => indexedDate !== date);
		},

		clear() {
			dates = null;
		},
	};
}
