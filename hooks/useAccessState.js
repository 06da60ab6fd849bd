import { isEntitlementValid } from '@/lib/entitlement';

import { useRepositoryValue } from './useRepositoryValue';

/** @returns {'onboarding' | 'paywall' | 'journal'} The part of the app that the user may see. */
export function useAccessState() {
	return useRepositoryValue(({ settings, entitlementCache }) => {
		if (settings.get().onboardedAt === null) return 'onboarding';
		return isEntitlementValid(entitlementCache.get(), new Date()) ? 'journal' : 'paywall';
	});
}
