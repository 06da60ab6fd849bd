import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { applyActiveTimeout } from '@/lib/activeTimeout';

const STORE_TIMEOUT_MS = 15000;

// The app is not active while the store's own sheet waits for the user.
function applyStoreTimeout(promise) {
	return applyActiveTimeout(promise, { timeoutMs: STORE_TIMEOUT_MS, appState: AppState });
}

/** The BillingService, whose asynchronous calls reject after the timeout. */
export function useBilling() {
	const { billing } = useServices();
	return {
		getEntitlement: () => applyStoreTimeout(billing.getEntitlement()),
		getOffers: () => applyStoreTimeout(billing.getOffers()),
		purchase: (planId) => applyStoreTimeout(billing.purchase(planId)),
		restore: () => applyStoreTimeout(billing.restore()),
	};
}
