import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/context/ServicesProvider';

import { useAppStateChange } from './useAppStateChange';
import { useEntitlementActions, useEntitlementQuery } from './useEntitlement';
import { useSetting } from './useSetting';

/** Only "Delete all data" clears `onboardedAt`. Resetting also restarts the entitlement check. */
function useQueryResetAfterDeletion() {
	const queryClient = useQueryClient();
	const [onboardedAt] = useSetting('onboardedAt');
	const previousOnboardedAtRef = useRef(onboardedAt);

	useEffect(() => {
		if (onboardedAt === null && previousOnboardedAtRef.current !== null) queryClient.resetQueries();
		previousOnboardedAtRef.current = onboardedAt;
	}, [onboardedAt, queryClient]);
}

/**
 * Updates the entitlement cache at launch, on foreground, after "Delete all data" and when the
 * store reports a change. Call it once, at the root.
 */
export function useEntitlementSync() {
	const { billing } = useServices();
	const { checkEntitlement, receiveEntitlement } = useEntitlementActions();
	const handleChange = useEffectEvent(receiveEntitlement);

	useEntitlementQuery();
	useQueryResetAfterDeletion();
	useEffect(() => billing.onChange((answer) => handleChange(answer)), [billing]);
	useAppStateChange((state) => {
		if (state === 'active') checkEntitlement();
	});
}
