import { KEY_PREFIXES } from '@/constants/storage';

/** @returns {string} The key that holds this copy of `rawText`, or else the first free one. */
function findQuarantineKey(storage, key, rawText) {
	for (let index = 0; ; index++) {
		const quarantineKey = `${KEY_PREFIXES.unreadable}${key}/${index}`;
		const storedText = storage.getString(quarantineKey);
		if (storedText === undefined || storedText === rawText) return quarantineKey;
	}
}

/** Copies the unreadable `rawText` of `key` to a key of its own, which nothing overwrites. */
export function quarantineText(storage, key, rawText) {
	storage.set(findQuarantineKey(storage, key, rawText), rawText);
}

export function isQuarantined(storage, key, rawText) {
	return storage.getString(findQuarantineKey(storage, key, rawText)) === rawText;
}
