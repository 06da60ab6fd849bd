import { z } from 'zod';

import {
	MAX_BILLING_PERIOD_DAYS,
	PLAN_IDS,
	PLAY_STORE_SUBSCRIPTIONS_URL,
	PRODUCT_IDS,
} from '@/constants/billing';
import { DAYS_PER_WEEK, MILLISECONDS_PER_DAY } from '@/lib/dates';

const MICROS_PER_UNIT = 1000000;
const BILLING_PERIODS = { monthly: 'P1M', annual: 'P1Y' };
const TRIAL_PERIOD_PATTERN = /^P(\d+)([DW])$/;

const phaseSchema = z.object({
	displayPrice: z.string().min(1),
	priceMicros: z.number().nonnegative(),
	currencyCode: z.string().length(3),
	billingPeriod: z.string(),
});

const productSchema = z.object({
	productId: z.string(),
	offers: z.array(
		z.object({
			basePlanId: z.string(),
			offerId: z.string().nullable().default(null),
			phases: z.array(phaseSchema).min(1),
		}),
	),
});

const purchaseSchema = z.object({
	purchaseToken: z.string().min(1),
	productIds: z.array(z.string()),
	state: z.enum(['purchased', 'pending', 'unspecified']),
	purchasedAt: z.number(),
	isAcknowledged: z.boolean(),
	isSuspended: z.boolean(),
});

const purchaseResultSchema = z.object({
	status: z.enum(['completed', 'cancelled', 'alreadyOwned']),
	purchases: z.array(purchaseSchema).default([]),
});

/** @returns {number | null} Null unless `offer` is one free phase followed by the full price. */
function getTrialDays({ phases }) {
	if (phases.length !== 2 || phases[0].priceMicros !== 0) return null;
	const [, count, unit] = TRIAL_PERIOD_PATTERN.exec(phases[0].billingPeriod) ?? [];
	if (!count) return null;
	return Number(count) * (unit === 'W' ? DAYS_PER_WEEK : 1);
}

/** Play returns only the offers that this user may buy, so a listed trial is an eligible trial. */
function selectOffer(products, planId) {
	const product = products.find(({ productId }) => productId === PRODUCT_IDS[planId]);
	const offers = (product?.offers ?? []).filter(
		({ phases }) => phases.at(-1).billingPeriod === BILLING_PERIODS[planId],
	);
	const offer = offers.find(getTrialDays) ?? offers.find(({ offerId }) => offerId === null);
	if (!offer) throw new Error(`Google Play returned no offer for planId ${planId}`);
	return offer;
}

/** @returns {import('./billing').StoreAdapter} The adapter for Play Billing's answers. */
export function createPlayStoreAdapter(nativeModule, packageName) {
	// A Play purchase has no trial flag, so only a trial bought in this process is known as one.
	const trialDaysByPurchaseToken = new Map();

	async function getProducts() {
		return z.array(productSchema).parse(await nativeModule.getProducts(Object.values(PRODUCT_IDS)));
	}

	// A Play purchase has no expiry either: a paid one ends at most one billing period from now.
	function estimateTerm({ purchaseToken, purchasedAt }, planId) {
		const trialDays = trialDaysByPurchaseToken.get(purchaseToken);
		const trialEndsAt = trialDays ? purchasedAt + trialDays * MILLISECONDS_PER_DAY : 0;
		if (Date.now() < trialEndsAt) return { plan: 'trial', expiresAt: trialEndsAt };
		const expiresAt = Date.now() + MAX_BILLING_PERIOD_DAYS[planId] * MILLISECONDS_PER_DAY;
		return { plan: planId, expiresAt };
	}

	function convertPurchase(purchase) {
		const planId = PLAN_IDS.find((id) => purchase.productIds.includes(PRODUCT_IDS[id]));
		if (!planId || purchase.state === 'unspecified') return { state: 'unknown' };
		if (purchase.state === 'pending') return { state: 'pending' };
		if (purchase.isSuspended) return { state: 'suspended' };
		const acknowledgementId = purchase.isAcknowledged ? undefined : purchase.purchaseToken;
		return { state: 'active', ...estimateTerm(purchase, planId), acknowledgementId };
	}

	return {
		async getOffers() {
			const products = await getProducts();
			return PLAN_IDS.map((planId) => {
				const offer = selectOffer(products, planId);
				const { displayPrice, priceMicros, currencyCode } = offer.phases.at(-1);
				const price = priceMicros / MICROS_PER_UNIT;
				return { planId, displayPrice, price, currencyCode, trialDays: getTrialDays(offer) };
			});
		},

		async purchase(planId) {
			const offer = selectOffer(await getProducts(), planId);
			const productId = PRODUCT_IDS[planId];
			const answer = await nativeModule.purchase(productId, offer.basePlanId, offer.offerId);
			const { status, purchases } = purchaseResultSchema.parse(answer);
			const purchase = purchases.find(({ productIds }) => productIds.includes(productId));
			if (purchase) trialDaysByPurchaseToken.set(purchase.purchaseToken, getTrialDays(offer));
			return {
				status: purchase?.state === 'pending' ? 'pending' : status,
				purchases: purchases.map(convertPurchase),
			};
		},

		// Play's purchase query already covers the signed-in account, so there is nothing to sync.
		async syncPurchases() {
			return 'completed';
		},

		parsePurchases(answer) {
			return z.array(purchaseSchema).parse(answer).map(convertPurchase);
		},

		getManagementUrl(plan) {
			if (!PLAN_IDS.includes(plan)) return PLAY_STORE_SUBSCRIPTIONS_URL;
			return `${PLAY_STORE_SUBSCRIPTIONS_URL}?sku=${PRODUCT_IDS[plan]}&package=${packageName}`;
		},
	};
}
