import { KEY_PREFIXES, STORAGE_KEYS } from '@/constants/storage';

import { isValidDate } from './dates';
import { formatCount, formatList } from './text';

const RECORD_DESCRIPTIONS = {
	[STORAGE_KEYS.settings]: 'your settings',
	[STORAGE_KEYS.entitlementCache]: 'your subscription details',
	[STORAGE_KEYS.symptoms]: 'your list of symptoms',
	[STORAGE_KEYS.factors]: 'your list of triggers and habits',
	[STORAGE_KEYS.timelineEvents]: 'your treatments and changes',
	[STORAGE_KEYS.appointmentQuestions]: 'your questions to ask',
};
const MAX_DESCRIBED_KEY_COUNT = 3;

function describeKey(key, formatDate) {
	const date = key.replace(KEY_PREFIXES.dayEntries, '');
	if (isValidDate(date)) return `your entry for ${formatDate(date)}`;
	if (key.startsWith(KEY_PREFIXES.relaxSessions)) return 'some Relax sessions';
	return RECORD_DESCRIPTIONS[key] ?? 'one of its own records';
}

/** @returns {string} What `keys` hold, in the user's words, such as `your settings`. */
export function describeStorageKeys(keys, formatDate) {
	if (keys.length > MAX_DESCRIBED_KEY_COUNT) {
		return `${formatCount(keys.length, 'item')} in your journal`;
	}
	return formatList([...new Set(keys.map((key) => describeKey(key, formatDate)))]);
}
