/**
 * Caches `loadRange(startDate, endDate)`, so that a range keeps its array identity until a date
 * inside it changes. Both bounds are inclusive.
 */
export function createRangeCache(loadRange) {
	const rangesByKey = new Map();

	return {
		get(startDate, endDate) {
			const key = `${startDate}/${endDate}`;
			if (!rangesByKey.has(key)) {
				rangesByKey.set(key, { startDate, endDate, items: loadRange(startDate, endDate) });
			}
			return rangesByKey.get(key).items;
		},

		invalidate(date) {
			rangesByKey.forEach(({ startDate, endDate }, key) => {
				if (startDate <= date && date <= endDate) rangesByKey.delete(key);
			});
		},

		clear: () => rangesByKey.clear(),
	};
}
