import { MILLISECONDS_PER_DAY } from './dates';

const GRACE_PERIOD_MS = 3 * MILLISECONDS_PER_DAY;

/**
 * @param {{ active: boolean, expiresAt: string | null } | null} entitlementCache
 * @param {Date} now
 * @returns {boolean} Whether the cache is active and `now` is at most 3 days past `expiresAt`.
 */
export function isEntitlementValid(entitlementCache, now) {
	if (!entitlementCache?.active || entitlementCache.expiresAt === null) return false;
	return now.getTime() <= Date.parse(entitlementCache.expiresAt) + GRACE_PERIOD_MS;
}
