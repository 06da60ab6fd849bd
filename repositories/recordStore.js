import { STORAGE_KEYS } from '@/constants/storage';

import { isQuarantined, quarantineText } from './quarantine';
import { createWriteQueue } from './writeQueue';

const FILLER_LENGTH = 64 * 1024;

/**
 * JSON records over an MMKV-like `storage`. Each key is decoded once and cached, so a record keeps
 * its identity until it is written. The cache also holds edits that a failed write left unsaved.
 */
export function createRecordStore(storage) {
	const valuesByKey = new Map();
	const unreadableTextsByKey = new Map();
	const listeners = new Set();
	const writeQueue = createWriteQueue();
	let unacknowledgedKeys = [];

	function notifyListeners() {
		listeners.forEach((listener) => listener());
	}

	function flushWrites() {
		writeQueue.flush();
		notifyListeners();
	}

	function reportUnreadable(key, rawText) {
		unreadableTextsByKey.set(key, rawText);
		if (isQuarantined(storage, key, rawText)) return;
		unacknowledgedKeys = [...unacknowledgedKeys, key];
		// Reads happen during render, where React forbids updates to other components.
		queueMicrotask(notifyListeners);
	}

	function writeValue(key, value) {
		if (value !== null) {
			storage.set(key, JSON.stringify(value));
			return;
		}
		// Unlike `set`, MMKV's `remove` does not throw when it fails.
		storage.remove(key);
		if (storage.getString(key) !== undefined) throw new Error(`Could not remove key ${key}.`);
	}

	function enqueueQuarantine(key) {
		const rawText = unreadableTextsByKey.get(key);
		if (rawText !== undefined)
			writeQueue.enqueue(null, () => quarantineText(storage, key, rawText));
	}

	return {
		/**
		 * @param {string} key
		 * @param {(rawText: string) => { value: unknown, isIntact: boolean }} decode
		 * @returns {unknown} The value, or null if the key is absent or wholly unreadable.
		 */
		read(key, decode) {
			if (!valuesByKey.has(key)) {
				const rawText = storage.getString(key);
				const record = rawText === undefined ? { value: null, isIntact: true } : decode(rawText);
				valuesByKey.set(key, record.value);
				if (!record.isIntact) reportUnreadable(key, rawText);
			}
			return valuesByKey.get(key);
		},

		/**
		 * Writes each `[key, value]` in order, then notifies once. A null value removes the key.
		 * Callers read a key before they write it, so that unreadable text is quarantined first.
		 */
		write(...changes) {
			for (const [key, value] of changes) {
				enqueueQuarantine(key);
				unreadableTextsByKey.delete(key);
				valuesByKey.set(key, value);
				writeQueue.enqueue(key, () => writeValue(key, value));
			}
			flushWrites();
		},

		/** As `write`, for a value that can be fetched again: a failure loses nothing of the user's. */
		writeReplaceable(key, value) {
			valuesByKey.set(key, value);
			try {
				if (unreadableTextsByKey.has(key))
					quarantineText(storage, key, unreadableTextsByKey.get(key));
				writeValue(key, value);
				unreadableTextsByKey.delete(key);
			} catch {
				// The value stays in memory until the next answer replaces it.
			}
			flushWrites();
		},

		/** @returns {string[]} The unsorted keys under `prefix`. Linear in the number of keys. */
		listKeys(prefix) {
			return [...new Set([...storage.getAllKeys(), ...valuesByKey.keys()])].filter(
				(key) =>
					key.startsWith(prefix) &&
					(valuesByKey.get(key) !== null || unreadableTextsByKey.has(key)),
			);
		},

		/** @returns {boolean} False only if the JSON of `key` certainly lacks `text`. Decodes nothing. */
		mayContain: (key, text) => valuesByKey.has(key) || !!storage.getString(key)?.includes(text),

		/** Overwrites the text that MMKV's `clearAll` leaves in its file. The store must be empty. */
		scrubFile() {
			writeQueue.enqueue(null, () => storage.set(STORAGE_KEYS.filler, '0'.repeat(FILLER_LENGTH)));
			writeQueue.enqueue(null, () => storage.clearAll());
			writeQueue.flush();
		},

		/** Removes every record from storage and from memory. Does not notify. */
		clear() {
			storage.clearAll();
			writeQueue.clear();
			valuesByKey.clear();
			unreadableTextsByKey.clear();
			unacknowledgedKeys = [];
		},

		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},

		faults: {
			hasUnsavedChanges: writeQueue.hasPendingWrites,
			retryWrites: flushWrites,
			isUnreadable: (key) => unreadableTextsByKey.has(key),
			/** @returns {string[]} The unreadable keys found so far that the user has not dismissed. */
			getUnacknowledgedKeys: () => unacknowledgedKeys,
			/** Quarantines those keys, which also keeps later launches from reporting them again. */
			acknowledgeUnreadableKeys() {
				unacknowledgedKeys.forEach(enqueueQuarantine);
				unacknowledgedKeys = [];
				flushWrites();
			},
		},
	};
}
