import {
	APP_STORE,
	createAppStoreProduct,
	createAppStorePurchase,
	createScriptedStore,
	getTimestampAfter,
	NOW,
} from './scriptedStores';

const UNVERIFIED_PURCHASE = { isVerified: false };

function getEntitlementFrom(...purchases) {
	return createScriptedStore(APP_STORE, { purchases }).billing.getEntitlement();
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('App Store offers', () => {
	it.each([
		[{ periodUnit: 'day', periodValue: 7 }, 7],
		[{ periodUnit: 'week', periodValue: 2 }, 14],
		[{ isFreeTrial: false }, null],
	])('reads the introductory offer %j as trialDays %s', async (offerFields, trialDays) => {
		const { billing, nativeModule } = createScriptedStore(APP_STORE);
		nativeModule.getProducts.mockResolvedValue([
			createAppStoreProduct('annual', offerFields),
			createAppStoreProduct('monthly', offerFields),
		]);
		expect(await billing.getOffers()).toMatchObject([{ trialDays }, { trialDays }]);
	});
});

describe('App Store entitlement', () => {
	it('lasts until the end of a billing grace period', async () => {
		const purchase = createAppStorePurchase('monthly', {
			expiresAt: getTimestampAfter(-2),
			gracePeriodExpiresAt: getTimestampAfter(14),
		});
		expect((await getEntitlementFrom(purchase)).expiresAt).toBe('2027-01-24T12:00:00.000Z');
	});

	it('comes from the purchase that expires last', async () => {
		const annualPurchase = createAppStorePurchase('annual', { expiresAt: getTimestampAfter(300) });
		const entitlement = await getEntitlementFrom(createAppStorePurchase('monthly'), annualPurchase);
		expect(entitlement.plan).toBe('annual');
	});

	it.each(['isRevoked', 'isUpgraded'])('is inactive for a purchase that %s', async (fieldName) => {
		const purchase = createAppStorePurchase('monthly', { [fieldName]: true });
		expect((await getEntitlementFrom(purchase)).active).toBe(false);
	});

	it('rejects while StoreKit lists only a purchase past its expiry', async () => {
		const purchase = createAppStorePurchase('monthly', { expiresAt: getTimestampAfter(-1) });
		await expect(getEntitlementFrom(purchase)).rejects.toThrow('outdated');
	});

	it('rejects when the only purchase is unverified', async () => {
		await expect(getEntitlementFrom(UNVERIFIED_PURCHASE)).rejects.toThrow('unverified');
	});

	it('ignores an unverified purchase beside an active one', async () => {
		const purchase = createAppStorePurchase('monthly');
		expect((await getEntitlementFrom(UNVERIFIED_PURCHASE, purchase)).active).toBe(true);
	});
});

describe('App Store purchase', () => {
	it('rejects an unverified transaction without finishing it', async () => {
		const { billing, nativeModule } = createScriptedStore(APP_STORE);
		const purchases = [UNVERIFIED_PURCHASE];
		nativeModule.purchase.mockResolvedValue({ status: 'completed', purchases });
		await expect(billing.purchase('annual')).rejects.toThrow();
		expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
	});

	it('proceeds while StoreKit lists an outdated purchase', async () => {
		const purchases = [createAppStorePurchase('monthly', { expiresAt: getTimestampAfter(-9) })];
		const { billing } = createScriptedStore(APP_STORE, { purchases });
		expect((await billing.purchase('annual')).status).toBe('purchased');
	});

	it('finishes an expired transaction that arrives as an update', async () => {
		const { nativeModule, emitUpdate } = createScriptedStore(APP_STORE);
		await emitUpdate([createAppStorePurchase('monthly', { expiresAt: getTimestampAfter(-9) })]);
		expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('monthly-transaction');
	});
});

describe('App Store sign-in', () => {
	it('is not requested by an entitlement check', async () => {
		const { billing, nativeModule } = createScriptedStore(APP_STORE);
		await billing.getEntitlement();
		expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
	});

	it('resolves restore as null when dismissed while online', async () => {
		const { billing, nativeModule } = createScriptedStore(APP_STORE);
		nativeModule.syncPurchases.mockResolvedValue('cancelled');
		expect(await billing.restore()).toBeNull();
	});

	it('rejects restore when reported as dismissed while offline', async () => {
		const { billing, nativeModule } = createScriptedStore(APP_STORE, { isOnline: false });
		nativeModule.syncPurchases.mockResolvedValue('cancelled');
		await expect(billing.restore()).rejects.toThrow('offline');
	});
});
