import { KEY_PREFIXES } from '@/constants/storage';
import { getMonth, listMonths } from '@/lib/dates';
import { relaxSessionSchema } from '@/schemas/relaxSession';

import { decodeList } from './decodeRecord';
import { createRangeCache } from './rangeCache';

const getKey = (month) => KEY_PREFIXES.relaxSessions + month;

/** `RelaxSession` records, one array per month of their local `date`. */
export function createRelaxSessionRepository({ store, createId }) {
	const getMonthSessions = (month) =>
		store.read(getKey(month), (rawText) => decodeList(rawText, relaxSessionSchema)) ?? [];

	const rangeCache = createRangeCache((startDate, endDate) =>
		listMonths(getMonth(startDate), getMonth(endDate))
			.flatMap(getMonthSessions)
			.filter(({ date }) => startDate <= date && date <= endDate),
	);

	return {
		/** @returns {object[]} The sessions from `startDate` to `endDate`, both inclusive. */
		getRange: rangeCache.get,

		/**
		 * Adds a session, or replaces the one with the same `id` and `date`.
		 *
		 * @returns {string} The session's id, which is generated if `id` is omitted.
		 */
		save({ id = createId(), ...fields }) {
			const session = relaxSessionSchema.parse({ id, ...fields });
			const month = getMonth(session.date);
			const otherSessions = getMonthSessions(month).filter((stored) => stored.id !== id);
			rangeCache.invalidate(session.date);
			store.write([getKey(month), [...otherSessions, session]]);
			return id;
		},

		clearCaches: rangeCache.clear,
	};
}
