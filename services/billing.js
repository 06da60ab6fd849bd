import { INACTIVE_ENTITLEMENT, PLAN_IDS, PRODUCT_IDS } from '@/constants/billing';

import { createAppStoreAdapter } from './billingAppStore';
import { createPlayStoreAdapter } from './billingPlayStore';

/**
 * @typedef {object} StorePurchase One purchase, in terms common to both stores.
 * @property {'active' | 'pending' | 'suspended' | 'inactive' | 'unknown'} state An `unknown`
 * purchase neither grants access nor proves that there is no subscription.
 * @property {'monthly' | 'annual' | 'trial'} [plan] Present when `state` is `active`.
 * @property {number} [expiresAt] Epoch milliseconds; present when `state` is `active`.
 * @property {string} [acknowledgementId] Present when the store may await an acknowledgement.
 *
 * @typedef {object} StoreAdapter Validates one store's answers and throws on a malformed one.
 * @property {() => Promise<object[]>} getOffers
 * @property {(planId: string) => Promise<{ status: string, purchases: StorePurchase[] }>} purchase
 * @property {() => Promise<'completed' | 'cancelled'>} syncPurchases
 * @property {(answer: unknown) => StorePurchase[]} parsePurchases
 * @property {(plan: string | null) => string} getManagementUrl
 */

const ADAPTER_FACTORIES = { ios: createAppStoreAdapter, android: createPlayStoreAdapter };

/** A purchase in one of these states grants no access now, but Play can still charge for it. */
const UNPAID_STATES = ['pending', 'suspended'];

/** @returns {object | null} The entitlement of the active purchase that expires last. */
function findActiveEntitlement(purchases) {
	const [purchase] = purchases
		.filter(({ state }) => state === 'active')
		.sort((first, second) => second.expiresAt - first.expiresAt);
	if (!purchase) return null;
	const expiresAt = new Date(purchase.expiresAt).toISOString();
	return { active: true, plan: purchase.plan, expiresAt };
}

/**
 * The BillingService over the stores' own billing. A rejection means that the store is
 * unreachable or that its answer cannot be trusted. The caller owns the timeout and the cache.
 *
 * @param {object} dependencies
 * @param {object} dependencies.nativeModule The module in modules/store-billing.
 * @param {'ios' | 'android'} dependencies.platform
 * @param {() => Promise<boolean>} dependencies.isOnline
 * @param {string} [dependencies.packageName] The Android application id.
 */
export function createBillingService({ nativeModule, platform, isOnline, packageName }) {
	const store = ADAPTER_FACTORIES[platform](nativeModule, packageName);
	const listeners = new Set();

	function notifyListeners(entitlement) {
		listeners.forEach((listener) => listener(entitlement));
	}

	// Play refunds a purchase that stays unacknowledged for three days. Access does not wait for
	// the result, and every later query repeats an acknowledgement that failed.
	function acknowledgePurchases(purchases) {
		const ids = purchases.map(({ acknowledgementId }) => acknowledgementId).filter(Boolean);
		Promise.allSettled(ids.map((id) => nativeModule.acknowledgePurchase(id)));
	}

	async function getPurchases() {
		const purchases = store.parsePurchases(await nativeModule.getPurchases());
		acknowledgePurchases(purchases);
		return purchases;
	}

	// Offline, both stores can report no purchases, and the App Store can report a cancellation.
	async function assertStoreReachable() {
		if (!(await isOnline())) throw new Error('The store cannot be reached: the device is offline');
		// On iOS, `isOnline` is true on Wi-Fi without internet access, where a product query fails.
		await nativeModule.getProducts(Object.values(PRODUCT_IDS));
	}

	async function getEntitlement() {
		const purchases = await getPurchases();
		const entitlement = findActiveEntitlement(purchases);
		if (entitlement) return entitlement;
		if (purchases.some(({ state }) => state === 'unknown')) {
			throw new Error('The store returned an unverified, outdated or unknown purchase');
		}
		await assertStoreReachable();
		return INACTIVE_ENTITLEMENT;
	}

	// The caller may have timed out by now, so listeners receive the entitlement as well.
	function completePurchase(entitlement) {
		notifyListeners(entitlement);
		return { status: 'purchased', entitlement };
	}

	async function purchase(planId) {
		if (!PLAN_IDS.includes(planId)) throw new Error(`Unknown planId ${planId}`);
		// Play would sell the second plan beside the first and charge for both.
		const ownedPurchases = await getPurchases();
		const ownedEntitlement = findActiveEntitlement(ownedPurchases);
		if (ownedEntitlement) return completePurchase(ownedEntitlement);
		const unpaidPurchase = ownedPurchases.find(({ state }) => UNPAID_STATES.includes(state));
		if (unpaidPurchase) return { status: unpaidPurchase.state };

		const { status, purchases } = await store.purchase(planId);
		if (status === 'cancelled' || status === 'pending') return { status };
		acknowledgePurchases(purchases);
		const entitlement = findActiveEntitlement(purchases) ?? (await getEntitlement());
		if (!entitlement.active) {
			throw new Error(`Purchase status is ${status}, but no subscription is active`);
		}
		return completePurchase(entitlement);
	}

	async function restore() {
		if ((await store.syncPurchases()) === 'cancelled') {
			await assertStoreReachable();
			return null;
		}
		const entitlement = await getEntitlement();
		if (entitlement.active) notifyListeners(entitlement);
		return entitlement;
	}

	// An event can repeat or describe an old purchase, so the entitlement comes from a new query.
	async function readUpdatedEntitlement(event) {
		acknowledgePurchases(store.parsePurchases(event.purchases));
		return getEntitlement();
	}

	nativeModule.addListener('onPurchasesUpdated', async (event) => {
		// An unreachable store changes nothing here; the next foreground check asks again.
		const entitlement = await readUpdatedEntitlement(event).catch(() => null);
		if (entitlement) notifyListeners(entitlement);
	});

	return {
		getOffers: store.getOffers,
		purchase,
		restore,
		getEntitlement,
		getManagementUrl: store.getManagementUrl,
		onChange(callback) {
			listeners.add(callback);
			return () => {
				listeners.delete(callback);
			};
		},
	};
}
