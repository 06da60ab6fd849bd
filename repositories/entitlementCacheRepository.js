import { STORAGE_KEYS } from '@/constants/storage';
import { entitlementCacheSchema } from '@/schemas/entitlementCache';

import { decodeRecord } from './decodeRecord';

export function createEntitlementCacheRepository({ store }) {
	const get = () =>
		store.read(STORAGE_KEYS.entitlementCache, (rawText) =>
			decodeRecord(rawText, entitlementCacheSchema),
		);

	return {
		/** @returns {object | null} The store's last answer, or null if it has never answered. */
		get,

		/** Stores an answer of the store with the current time. Throws if it is malformed. */
		save(entitlement) {
			const checkedAt = new Date().toISOString();
			const entitlementCache = entitlementCacheSchema.parse({ ...entitlement, checkedAt });
			// Reading first lets the record store quarantine an unreadable value.
			get();
			store.writeReplaceable(STORAGE_KEYS.entitlementCache, entitlementCache);
		},
	};
}
