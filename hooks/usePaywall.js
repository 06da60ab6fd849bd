import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppStateChange } from './useAppStateChange';
import { useBilling } from './useBilling';
import { useEntitlementActions, useEntitlementCache, useEntitlementQuery } from './useEntitlement';
import { useRepositoryValue } from './useRepositoryValue';

/** The store's offers. After a failure they load again on foreground, or on `retryStoreCalls`. */
export function useOffers() {
	const billing = useBilling();
	const { checkEntitlement } = useEntitlementActions();
	const { data, isError, isFetching, refetch } = useQuery({
		queryKey: ['offers'],
		queryFn: billing.getOffers,
	});

	useAppStateChange((state) => {
		if (state === 'active' && isError) refetch();
	});

	function retryStoreCalls() {
		refetch();
		checkEntitlement();
	}

	return { offers: data, hasFailed: isError && !isFetching, retryStoreCalls };
}

/**
 * Why the Paywall shows. `isChecking`: the store may yet confirm a subscription. `isUnconfirmed`:
 * its last answer was active, but that is past the grace period and the store is unreachable.
 */
export function usePaywallStatus() {
	const entitlementCache = useEntitlementCache();
	const { isPending } = useEntitlementQuery();
	// Later checks, such as the one that follows the store's sheet, must not replace the offers.
	const [hasCheckSettled, setHasCheckSettled] = useState(false);
	if (!isPending && !hasCheckSettled) setHasCheckSettled(true);
	const isReturning = useRepositoryValue(
		({ settings, dayEntries }) =>
			settings.get().setupStartDate !== null || dayEntries.getDates().length > 0,
	);

	return {
		isChecking: !hasCheckSettled && entitlementCache?.active !== false,
		isUnconfirmed: entitlementCache?.active === true,
		isReturning,
	};
}
