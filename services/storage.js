import { createMMKV } from 'react-native-mmkv';

/**
 * Opens the journal's MMKV instance. It stays in MMKV's default directory, which is the one that
 * modules/backup-exclusion keeps out of iOS backups.
 */
export function createStorage() {
	// Without `recoveryStrategy`, one corrupt byte makes MMKV discard every key.
	return createMMKV({ id: 'journal', recoveryStrategy: 'recover-on-error' });
}
