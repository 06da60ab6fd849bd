// Stand-ins for modules/store-billing that return what its Swift and Kotlin serializers return.
import { PLAN_IDS, PRODUCT_IDS } from '@/constants/billing';
import { MILLISECONDS_PER_DAY } from '@/lib/dates';
import { createBillingService } from '@/services/billing';

export const NOW = new Date('2027-01-10T12:00:00.000Z');

const PRICES = { monthly: 4.99, annual: 39.99 };

/** @returns {number} Epoch milliseconds, `dayCount` days after `NOW`. */
export function getTimestampAfter(dayCount) {
	return NOW.getTime() + dayCount * MILLISECONDS_PER_DAY;
}

/** Runs every queued promise callback; requires fake timers. */
export function flushPromises() {
	return jest.advanceTimersByTimeAsync(0);
}

export function createAppStoreProduct(planId, offerFields) {
	return {
		productId: PRODUCT_IDS[planId],
		displayPrice: `$${PRICES[planId]}`,
		price: PRICES[planId],
		currencyCode: 'USD',
		introductoryOffer: {
			isEligible: true,
			isFreeTrial: true,
			periodUnit: 'week',
			periodValue: 1,
			...offerFields,
		},
	};
}

export function createAppStorePurchase(planId, fields) {
	return {
		isVerified: true,
		transactionId: `${planId}-transaction`,
		productId: PRODUCT_IDS[planId],
		isUpgraded: false,
		isRevoked: false,
		isIntroductoryOffer: false,
		expiresAt: getTimestampAfter(30),
		...fields,
	};
}

/** @param {object | null} [trialPhaseFields] Null lists the base plan without a trial offer. */
export function createPlayProduct(planId, trialPhaseFields) {
	const paidPhase = {
		displayPrice: `$${PRICES[planId]}`,
		priceMicros: Math.round(PRICES[planId] * 1000000),
		currencyCode: 'USD',
		billingPeriod: planId === 'monthly' ? 'P1M' : 'P1Y',
	};
	const freePhase = { ...paidPhase, displayPrice: 'Free', priceMicros: 0, billingPeriod: 'P1W' };
	const offers = [{ basePlanId: planId, offerId: null, phases: [paidPhase] }];
	if (trialPhaseFields !== null) {
		const phases = [{ ...freePhase, ...trialPhaseFields }, paidPhase];
		offers.push({ basePlanId: planId, offerId: 'free-trial', phases });
	}
	return { productId: PRODUCT_IDS[planId], offers };
}

export function createPlayPurchase(planId, fields) {
	return {
		purchaseToken: `${planId}-token`,
		productIds: [PRODUCT_IDS[planId]],
		state: 'purchased',
		purchasedAt: NOW.getTime(),
		isAcknowledged: false,
		isSuspended: false,
		...fields,
	};
}

export const APP_STORE = {
	platform: 'ios',
	createProduct: (planId, isEligible) => createAppStoreProduct(planId, { isEligible }),
	createPurchase: (planId, isTrial) =>
		createAppStorePurchase(planId, {
			isIntroductoryOffer: isTrial,
			expiresAt: getTimestampAfter(isTrial ? 7 : 30),
		}),
	pendingResult: { status: 'pending' },
};

export const PLAY_STORE = {
	platform: 'android',
	createProduct: (planId, isEligible) => createPlayProduct(planId, isEligible ? {} : null),
	createPurchase: (planId) => createPlayPurchase(planId),
	pendingResult: {
		status: 'completed',
		purchases: [createPlayPurchase('annual', { state: 'pending' })],
	},
};

/**
 * Creates the production service over a scripted native module. Tests change `state`, or replace
 * an answer through the module's mock functions.
 */
export function createScriptedStore(store, initialState) {
	const state = { purchases: [], isOnline: true, isTrialEligible: true, ...initialState };
	const nativeListeners = {};
	const nativeModule = {
		getProducts: jest.fn(async () =>
			PLAN_IDS.map((planId) => store.createProduct(planId, state.isTrialEligible)),
		),
		getPurchases: jest.fn(async () => state.purchases),
		purchase: jest.fn(async (productId) => {
			const planId = PLAN_IDS.find((id) => PRODUCT_IDS[id] === productId);
			state.purchases = [store.createPurchase(planId, state.isTrialEligible)];
			return { status: 'completed', purchases: state.purchases };
		}),
		acknowledgePurchase: jest.fn(async () => {}),
		...(store.platform === 'ios' && { syncPurchases: jest.fn(async () => 'completed') }),
		addListener(eventName, listener) {
			nativeListeners[eventName] = listener;
		},
	};
	const billing = createBillingService({
		nativeModule,
		platform: store.platform,
		isOnline: async () => state.isOnline,
		packageName: 'app.evenday.journal',
	});
	const emitUpdate = (purchases) => nativeListeners.onPurchasesUpdated({ purchases });
	return { billing, nativeModule, state, emitUpdate };
}
