import { z } from 'zod';

import { APP_STORE_SUBSCRIPTIONS_URL, PLAN_IDS, PRODUCT_IDS } from '@/constants/billing';
import { DAYS_PER_WEEK } from '@/lib/dates';

const DAYS_PER_PERIOD_UNIT = { day: 1, week: DAYS_PER_WEEK };

const productSchema = z.object({
	productId: z.string(),
	displayPrice: z.string().min(1),
	price: z.number().positive(),
	currencyCode: z.string().length(3),
	introductoryOffer: z
		.object({
			isEligible: z.boolean(),
			isFreeTrial: z.boolean(),
			periodUnit: z.string(),
			periodValue: z.int().positive(),
		})
		.optional(),
});

const transactionSchema = z.discriminatedUnion('isVerified', [
	z.object({ isVerified: z.literal(false) }),
	z.object({
		isVerified: z.literal(true),
		transactionId: z.string().min(1),
		productId: z.string(),
		isUpgraded: z.boolean(),
		isRevoked: z.boolean(),
		isIntroductoryOffer: z.boolean(),
		expiresAt: z.number(),
		gracePeriodExpiresAt: z.number().optional(),
	}),
]);

const purchaseResultSchema = z.object({
	status: z.enum(['completed', 'cancelled', 'pending']),
	purchases: z.array(transactionSchema).default([]),
});

function getTrialDays(offer) {
	if (!offer?.isEligible || !offer.isFreeTrial) return null;
	const daysPerUnit = DAYS_PER_PERIOD_UNIT[offer.periodUnit];
	return daysPerUnit ? daysPerUnit * offer.periodValue : null;
}

function convertTransaction(transaction) {
	const planId = PLAN_IDS.find((id) => PRODUCT_IDS[id] === transaction.productId);
	if (!transaction.isVerified || !planId) return { state: 'unknown' };

	// StoreKit does not say whether a transaction is finished, and finishing twice is harmless.
	const acknowledgementId = transaction.transactionId;
	if (transaction.isRevoked || transaction.isUpgraded) {
		return { state: 'inactive', acknowledgementId };
	}

	const expiresAt = Math.max(transaction.expiresAt, transaction.gracePeriodExpiresAt ?? 0);
	// StoreKit lists a transaction past its expiry while it has not yet fetched the renewal.
	if (expiresAt <= Date.now()) return { state: 'unknown', acknowledgementId };

	const plan = transaction.isIntroductoryOffer ? 'trial' : planId;
	return { state: 'active', plan, expiresAt, acknowledgementId };
}

/** @returns {import('./billing').StoreAdapter} The adapter for StoreKit 2's answers. */
export function createAppStoreAdapter(nativeModule) {
	return {
		async getOffers() {
			const answer = await nativeModule.getProducts(Object.values(PRODUCT_IDS));
			const products = z.array(productSchema).parse(answer);
			return PLAN_IDS.map((planId) => {
				const product = products.find(({ productId }) => productId === PRODUCT_IDS[planId]);
				if (!product) throw new Error(`The App Store returned no product for planId ${planId}`);
				const { displayPrice, price, currencyCode, introductoryOffer } = product;
				const trialDays = getTrialDays(introductoryOffer);
				return { planId, displayPrice, price, currencyCode, trialDays };
			});
		},

		async purchase(planId) {
			const result = purchaseResultSchema.parse(await nativeModule.purchase(PRODUCT_IDS[planId]));
			return { status: result.status, purchases: result.purchases.map(convertTransaction) };
		},

		async syncPurchases() {
			return z.enum(['completed', 'cancelled']).parse(await nativeModule.syncPurchases());
		},

		parsePurchases(answer) {
			return z.array(transactionSchema).parse(answer).map(convertTransaction);
		},

		getManagementUrl() {
			return APP_STORE_SUBSCRIPTIONS_URL;
		},
	};
}
