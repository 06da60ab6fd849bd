import { useMutation, useQueryClient } from '@tanstack/react-query';

import { activeEntitlementSchema, entitlementSchema } from '@/schemas/entitlement';

import { useBilling } from './useBilling';
import { useEntitlementActions } from './useEntitlement';
import { useShowToast } from './useShowToast';
import { useLogEvent } from './useTelemetry';

const INCOMPLETE_STATUSES = ['cancelled', 'pending', 'suspended'];
const MESSAGES = {
	purchaseFailed: 'The store didn’t confirm your purchase. Check your connection and try again.',
	restoreFailed: 'We couldn’t restore your subscription. Check your connection and try again.',
	restored: 'Your subscription is restored.',
	nothingToRestore: 'We didn’t find an active subscription on this store account.',
};

function usePurchaseMutation() {
	const billing = useBilling();
	const { receiveEntitlement } = useEntitlementActions();
	const logEvent = useLogEvent();
	const showToast = useShowToast();

	return useMutation({
		async mutationFn(planId) {
			const { status, entitlement } = await billing.purchase(planId);
			if (INCOMPLETE_STATUSES.includes(status)) return status;
			receiveEntitlement(activeEntitlementSchema.parse(entitlement));
			return 'purchased';
		},
		onSuccess: (status) => logEvent(`purchase_result:${status}`),
		onError() {
			logEvent('purchase_result:failed');
			showToast(MESSAGES.purchaseFailed, { tone: 'error' });
		},
	});
}

function useRestoreMutation() {
	const billing = useBilling();
	const { receiveEntitlement } = useEntitlementActions();
	const showToast = useShowToast();

	return useMutation({
		// The answer is null if the user dismissed the store's sign-in.
		mutationFn: async () => entitlementSchema.nullable().parse(await billing.restore()),
		onSuccess(entitlement) {
			if (entitlement === null) return;
			receiveEntitlement(entitlement);
			showToast(entitlement.active ? MESSAGES.restored : MESSAGES.nothingToRestore);
		},
		onError: () => showToast(MESSAGES.restoreFailed, { tone: 'error' }),
	});
}

/** Purchase and restore, with their toasts. While either is running, both ignore calls. */
export function useStoreActions() {
	const queryClient = useQueryClient();
	const purchaseMutation = usePurchaseMutation();
	const restoreMutation = useRestoreMutation();

	// `isPending` changes on the next render, which a quick second tap can precede.
	function startMutation(mutation, variables) {
		if (queryClient.isMutating() === 0) mutation.mutate(variables);
	}

	return {
		purchasePlan: (planId) => startMutation(purchaseMutation, planId),
		restorePurchases: () => startMutation(restoreMutation),
		isPurchasing: purchaseMutation.isPending,
		isRestoring: restoreMutation.isPending,
		isAwaitingApproval: purchaseMutation.data === 'pending',
		isSuspended: purchaseMutation.data === 'suspended',
	};
}
