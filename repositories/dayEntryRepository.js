import { KEY_PREFIXES } from '@/constants/storage';
import { isValidDate, listDates } from '@/lib/dates';
import {
	applyFactor,
	applyScores,
	createEmptyDayEntry,
	isDayEntryEmpty,
	normalizeDayEntry,
} from '@/lib/dayEntries';
import { dayEntrySchema } from '@/schemas/dayEntry';

import { createDateIndex } from './dateIndex';
import { decodeRecord } from './decodeRecord';
import { createRangeCache } from './rangeCache';

const PRELOAD_BATCH_SIZE = 200;

const getKey = (date) => KEY_PREFIXES.dayEntries + date;
const getDateFromKey = (key) => key.slice(KEY_PREFIXES.dayEntries.length);

export class FutureDateError extends Error {
	constructor(date, today) {
		super(`date must be at most today, ${today}; received ${date}.`);
		this.name = 'FutureDateError';
	}
}

function decodeDayEntry(rawText, date) {
	const record = decodeRecord(rawText, dayEntrySchema);
	return record.value?.date === date ? record : { value: null, isIntact: false };
}

function updateIndex(index, date, wasIncluded, isIncluded) {
	if (isIncluded && !wasIncluded) index.add(date);
	if (wasIncluded && !isIncluded) index.remove(date);
}

/** One `DayEntry` per date. Every array is oldest first, and keeps its identity until it changes. */
export function createDayEntryRepository({ store, getToday }) {
	const rangeCache = createRangeCache((startDate, endDate) =>
		getEntries(listDates(startDate, endDate)),
	);
	const dateIndex = createDateIndex(() =>
		store.listKeys(KEY_PREFIXES.dayEntries).map(getDateFromKey),
	);
	const periodIndex = createDateIndex(() =>
		findEntries('"period":true', (dayEntry) => dayEntry.period).map((dayEntry) => dayEntry.date),
	);
	let allEntries = null;
	let preloadedCount = 0;

	function get(date) {
		return store.read(getKey(date), (rawText) => decodeDayEntry(rawText, date));
	}

	function isUnreadable(date) {
		return get(date) === null && store.faults.isUnreadable(getKey(date));
	}

	function getEntries(dates) {
		return dates.map(get).filter((dayEntry) => dayEntry !== null);
	}

	/** Decodes only the days whose JSON contains `text`, which `isMatch` must imply. */
	function findEntries(text, isMatch) {
		const candidateDates = dateIndex.get().filter((date) => store.mayContain(getKey(date), text));
		return getEntries(candidateDates).filter(isMatch);
	}

	function saveEntries(dayEntries) {
		const updatedAt = new Date().toISOString();
		const validEntries = dayEntries.map((dayEntry) =>
			dayEntrySchema.parse({ ...normalizeDayEntry(dayEntry), updatedAt }),
		);
		const changes = validEntries.map((dayEntry) => {
			const previousEntry = get(dayEntry.date);
			const isEmpty = isDayEntryEmpty(dayEntry);
			updateIndex(
				dateIndex,
				dayEntry.date,
				previousEntry !== null || isUnreadable(dayEntry.date),
				!isEmpty,
			);
			updateIndex(periodIndex, dayEntry.date, previousEntry?.period, dayEntry.period);
			rangeCache.invalidate(dayEntry.date);
			return [getKey(dayEntry.date), isEmpty ? null : dayEntry];
		});
		allEntries = null;
		store.write(...changes);
	}

	function updateEntry(date, applyEdit) {
		const today = getToday();
		if (!isValidDate(date)) throw new RangeError(`date must be YYYY-MM-DD; received ${date}.`);
		if (date > today) throw new FutureDateError(date, today);
		saveEntries([applyEdit(get(date) ?? createEmptyDayEntry(date))]);
	}

	return {
		/** @returns {object | null} */
		get,
		/** @returns {object[]} The entries from `startDate` to `endDate`, both inclusive. */
		getRange: rangeCache.get,
		isUnreadable,

		// The next four are linear in the history on first use, and cheap afterwards.
		getDates: dateIndex.get,
		getPeriodDates: periodIndex.get,
		getAll: () => (allEntries ??= getEntries(dateIndex.get())),
		/** Decodes the next batch of days, so that `getAll` does not decode them all at once. */
		preloadBatch() {
			getEntries(dateIndex.get().slice(preloadedCount, preloadedCount + PRELOAD_BATCH_SIZE));
			preloadedCount += PRELOAD_BATCH_SIZE;
		},
		isPreloaded: () => preloadedCount > 0 && preloadedCount >= dateIndex.get().length,

		/** @param {Record<string, number | null>} scores A null score is removed. */
		setScores: (date, scores) => updateEntry(date, (entry) => applyScores(entry, scores)),
		setNote: (date, note) => updateEntry(date, (entry) => ({ ...entry, note })),
		/** Sets both fields; an omitted `flow` is removed. */
		setPeriod: (date, period, flow) => updateEntry(date, (entry) => ({ ...entry, period, flow })),
		setFactor: (date, factorId, isPresent) =>
			updateEntry(date, (entry) => applyFactor(entry, factorId, isPresent)),
		remove: (date) => updateEntry(date, () => createEmptyDayEntry(date)),

		// For cascades, which also reach the days that a time-zone change put in the future.
		findEntries,
		saveEntries,

		clearCaches() {
			[rangeCache, dateIndex, periodIndex].forEach((cache) => cache.clear());
			allEntries = null;
			preloadedCount = 0;
		},
	};
}
