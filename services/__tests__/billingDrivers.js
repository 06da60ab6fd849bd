// A driver puts one BillingService implementation into each situation of the contract suite.
import { createFakeBilling } from '@/dev/fakeBilling';

import { createScriptedStore } from './scriptedStores';

export function createFakeDriver() {
	const billing = createFakeBilling();
	return {
		billing,
		setSubscribed: (plan) => billing.setSubscription('active', { plan }),
		setRestorable: (plan) => billing.setSubscription('restorable', { plan }),
		setRefunded: () => billing.setSubscription('expired'),
		setTrialIneligible: () => billing.setTrialEligible(false),
		setCancelled: () => billing.setResponse('cancel'),
		setPending: () => billing.setResponse('pending'),
		setRefused: () => billing.setResponse('refuse'),
		setOffline: () => billing.setResponse('offline'),
		setSlow: () => billing.setResponse('slow'),
		releaseSlowCalls: billing.releaseSlowCalls,
		emitUpdate: billing.emitChange,
	};
}

export function createStoreDriver(store) {
	const { billing, nativeModule, state, emitUpdate } = createScriptedStore(store);
	const { getProducts, getPurchases, purchase, syncPurchases } = nativeModule;
	const slowCallResolvers = [];

	function setSubscribed(planId) {
		state.purchases = [store.createPurchase(planId, false)];
	}

	return {
		billing,
		setSubscribed,
		setRestorable(planId) {
			if (!syncPurchases) return setSubscribed(planId);
			syncPurchases.mockImplementation(async () => {
				setSubscribed(planId);
				return 'completed';
			});
		},
		setRefunded() {
			state.purchases = [];
		},
		setTrialIneligible() {
			state.isTrialEligible = false;
		},
		setCancelled: () => purchase.mockResolvedValue({ status: 'cancelled' }),
		setPending: () => purchase.mockResolvedValue(store.pendingResult),
		setRefused() {
			purchase.mockRejectedValue(new Error('Refused'));
			(syncPurchases ?? getPurchases).mockRejectedValue(new Error('Refused'));
		},
		setOffline() {
			state.isOnline = false;
			getProducts.mockRejectedValue(new Error('Network error'));
			purchase.mockRejectedValue(new Error('Network error'));
		},
		setSlow() {
			getPurchases.mockImplementationOnce(async () => {
				await new Promise((resolve) => slowCallResolvers.push(resolve));
				return state.purchases;
			});
		},
		releaseSlowCalls: () => slowCallResolvers.forEach((resolve) => resolve()),
		emitUpdate: () => emitUpdate(state.purchases),
	};
}
