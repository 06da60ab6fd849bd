import { KEY_PREFIXES } from '@/constants/storage';

/** @returns {unknown} What is on disk under `key`, or null. It bypasses every cache of the app. */
export function readStoredValue({ storage }, key) {
	return JSON.parse(storage.getString(key) ?? 'null');
}

export function readStoredDay(services, date) {
	return readStoredValue(services, KEY_PREFIXES.dayEntries + date);
}

/** @returns {Record<string, string>} The raw text of every key. */
export function dumpStorage({ storage }) {
	return Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key)]));
}
