import {
	APP_STORE_SUBSCRIPTIONS_URL,
	INACTIVE_ENTITLEMENT,
	MAX_BILLING_PERIOD_DAYS,
	PLAN_IDS,
} from '@/constants/billing';
import { MILLISECONDS_PER_DAY } from '@/lib/dates';

export const SUBSCRIPTION_STATES = ['none', 'active', 'trial', 'expired', 'restorable'];
export const RESPONSES = ['normal', 'refuse', 'slow', 'offline', 'cancel', 'pending', 'suspended'];
const TRIAL_DAYS = 7;
const PRICES = { monthly: 4.99, annual: 39.99 };

function assertOneOf(name, value, allowedValues) {
	if (!allowedValues.includes(value)) {
		throw new Error(`${name} must be one of ${allowedValues.join(', ')}; received ${value}`);
	}
}

function createSubscription(state, { plan, expiresAt } = {}) {
	assertOneOf('subscription', state, SUBSCRIPTION_STATES);
	const resolvedPlan = state === 'trial' ? 'trial' : (plan ?? 'annual');
	const dayCount = resolvedPlan === 'trial' ? TRIAL_DAYS : MAX_BILLING_PERIOD_DAYS[resolvedPlan];
	return {
		state,
		plan: resolvedPlan,
		expiresAt: expiresAt ?? new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY).toISOString(),
	};
}

/**
 * An in-memory BillingService with switches. The switches decide every answer: a subscription
 * does not lapse when the clock passes its `expiresAt`.
 *
 * @param {object} [options]
 * @param {'none' | 'active' | 'trial' | 'expired' | 'restorable'} [options.subscription] Only
 * `restore()` reveals a `restorable` subscription.
 * @param {'normal' | 'refuse' | 'slow' | 'offline' | 'cancel' | 'pending' | 'suspended'} [options.response]
 * `refuse` rejects `purchase()` and `restore()`, and `cancel` dismisses their sheets. `offline`
 * rejects every call. `slow` leaves every call unsettled until `releaseSlowCalls()`.
 * @param {'monthly' | 'annual' | 'trial'} [options.plan] Defaults to `annual`.
 * @param {string} [options.expiresAt] ISO instant; defaults to one period from now.
 * @param {boolean} [options.isTrialEligible]
 */
export function createFakeBilling({
	subscription: initialState = 'none',
	response: initialResponse = 'normal',
	plan,
	expiresAt,
	isTrialEligible: isInitiallyTrialEligible = true,
} = {}) {
	assertOneOf('response', initialResponse, RESPONSES);
	let subscription = createSubscription(initialState, { plan, expiresAt });
	let response = initialResponse;
	let isTrialEligible = isInitiallyTrialEligible;
	const listeners = new Set();
	const slowCallResolvers = [];

	function readEntitlement() {
		if (!['active', 'trial'].includes(subscription.state)) return INACTIVE_ENTITLEMENT;
		return { active: true, plan: subscription.plan, expiresAt: subscription.expiresAt };
	}

	function emitChange() {
		listeners.forEach((listener) => listener(readEntitlement()));
	}

	function revealRestorableSubscription() {
		if (subscription.state === 'restorable') subscription.state = 'active';
	}

	async function waitForStore() {
		if (response === 'slow') await new Promise((resolve) => slowCallResolvers.push(resolve));
		if (response === 'offline') throw new Error('The fake store is offline');
	}

	return {
		async getOffers() {
			await waitForStore();
			return PLAN_IDS.map((planId) => ({
				planId,
				displayPrice: `$${PRICES[planId]}`,
				price: PRICES[planId],
				currencyCode: 'USD',
				trialDays: isTrialEligible ? TRIAL_DAYS : null,
			}));
		},

		async purchase(planId) {
			assertOneOf('planId', planId, PLAN_IDS);
			const isSlow = response === 'slow';
			await waitForStore();
			if (response === 'refuse') throw new Error('The fake store refused the purchase');
			if (response === 'cancel') return { status: 'cancelled' };
			if (response === 'pending' || response === 'suspended') return { status: response };

			revealRestorableSubscription();
			if (!readEntitlement().active) {
				subscription = createSubscription(isTrialEligible ? 'trial' : 'active', { plan: planId });
				isTrialEligible = false;
			}
			if (isSlow) emitChange();
			return { status: 'purchased', entitlement: readEntitlement() };
		},

		async restore() {
			await waitForStore();
			if (response === 'refuse') throw new Error('The fake store refused the restore');
			if (response === 'cancel') return null;
			revealRestorableSubscription();
			return readEntitlement();
		},

		async getEntitlement() {
			await waitForStore();
			return readEntitlement();
		},

		onChange(callback) {
			listeners.add(callback);
			return () => {
				listeners.delete(callback);
			};
		},

		getManagementUrl() {
			return APP_STORE_SUBSCRIPTIONS_URL;
		},

		setSubscription(state, details) {
			subscription = createSubscription(state, details);
		},

		setResponse(nextResponse) {
			assertOneOf('response', nextResponse, RESPONSES);
			response = nextResponse;
		},

		setTrialEligible(isEligible) {
			isTrialEligible = isEligible;
		},

		setExpiresAt(nextExpiresAt) {
			subscription.expiresAt = nextExpiresAt;
		},

		/** Settles the waiting calls under the current response; `slow` then counts as `normal`. */
		releaseSlowCalls() {
			slowCallResolvers.splice(0).forEach((resolve) => resolve());
		},

		emitChange,
	};
}
