import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useRepositories } from '@/context/RepositoriesProvider';
import { activeEntitlementSchema, entitlementSchema } from '@/schemas/entitlement';

import { useBilling } from './useBilling';
import { useRepositoryValue } from './useRepositoryValue';

const ENTITLEMENT_QUERY = { queryKey: ['entitlement'] };

/** @returns {object | null} The store's last valid answer, or null if it has never answered. */
export function useEntitlementCache() {
	return useRepositoryValue(({ entitlementCache }) => entitlementCache.get());
}

/** Asks the store once, and again on each `checkEntitlement`. A failure leaves the cache as is. */
export function useEntitlementQuery() {
	const billing = useBilling();
	const { entitlementCache } = useRepositories();

	return useQuery({
		...ENTITLEMENT_QUERY,
		async queryFn({ signal }) {
			const entitlement = entitlementSchema.parse(await billing.getEntitlement());
			// A newer check or a purchase aborts this query, and its answer is then outdated.
			if (!signal.aborted) entitlementCache.save(entitlement);
			return entitlement;
		},
		refetchOnMount: false,
		retryOnMount: false,
	});
}

export function useEntitlementActions() {
	const queryClient = useQueryClient();
	const { entitlementCache } = useRepositories();

	/** Starts a new check in place of any that is running. */
	function checkEntitlement() {
		queryClient.resetQueries(ENTITLEMENT_QUERY);
	}

	/**
	 * Takes the answer of a purchase, a restore or a change event. An active one applies at once.
	 * Any other may be older than the cache, so only a new check can remove access.
	 */
	function receiveEntitlement(answer) {
		const { success, data: entitlement } = activeEntitlementSchema.safeParse(answer);
		if (!success) {
			checkEntitlement();
			return;
		}
		queryClient.cancelQueries(ENTITLEMENT_QUERY);
		queryClient.setQueryData(ENTITLEMENT_QUERY.queryKey, entitlement);
		entitlementCache.save(entitlement);
	}

	return { checkEntitlement, receiveEntitlement };
}
