import { APP_STORE, createScriptedStore, NOW, PLAY_STORE } from './scriptedStores';

describe.each([
	['the App Store', APP_STORE],
	['Google Play', PLAY_STORE],
])('the production service over %s', (_, store) => {
	const monthlyPurchase = store.createPurchase('monthly', false);

	beforeEach(() => jest.useFakeTimers({ now: NOW }));

	it.each([[null], ['ok'], [{}], [[null]], [[{ isVerified: true }]]])(
		'rejects the malformed purchase list %j',
		async (purchases) => {
			const { billing } = createScriptedStore(store, { purchases });
			await expect(billing.getEntitlement()).rejects.toThrow();
		},
	);

	it.each([[undefined], [{ status: 'unknown' }], [{ status: 'completed', purchases: [] }]])(
		'rejects the purchase result %j',
		async (result) => {
			const { billing, nativeModule } = createScriptedStore(store);
			nativeModule.purchase.mockResolvedValue(result);
			await expect(billing.purchase('annual')).rejects.toThrow();
		},
	);

	it('rejects a malformed product list', async () => {
		const { billing, nativeModule } = createScriptedStore(store);
		nativeModule.getProducts.mockResolvedValue([{ productId: 4 }]);
		await expect(billing.getOffers()).rejects.toThrow();
	});

	it('rejects offers that lack a plan', async () => {
		const { billing, nativeModule } = createScriptedStore(store);
		nativeModule.getProducts.mockResolvedValue([store.createProduct('monthly', true)]);
		await expect(billing.getOffers()).rejects.toThrow('planId annual');
	});

	it('rejects when the only purchase is of an unknown product', async () => {
		const purchases = [{ ...monthlyPurchase, productId: 'other', productIds: ['other'] }];
		const { billing } = createScriptedStore(store, { purchases });
		await expect(billing.getEntitlement()).rejects.toThrow('unknown purchase');
	});

	it('trusts an active purchase while offline', async () => {
		const { billing } = createScriptedStore(store, {
			purchases: [monthlyPurchase],
			isOnline: false,
		});
		expect(await billing.getEntitlement()).toMatchObject({ active: true });
	});

	it('rejects an empty answer while the network does not reach the store', async () => {
		const { billing, nativeModule } = createScriptedStore(store);
		nativeModule.getProducts.mockRejectedValue(new Error('Network error'));
		await expect(billing.getEntitlement()).rejects.toThrow('Network error');
	});

	it('opens no purchase sheet while a subscription is active', async () => {
		const { billing, nativeModule } = createScriptedStore(store, { purchases: [monthlyPurchase] });
		await billing.purchase('annual');
		expect(nativeModule.purchase).not.toHaveBeenCalled();
	});

	it('acknowledges a new purchase', async () => {
		const { billing, nativeModule } = createScriptedStore(store);
		await billing.purchase('annual');
		expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith(expect.stringMatching(/^annual/));
	});

	it('acknowledges an update that has no onChange listener', async () => {
		const { nativeModule, emitUpdate } = createScriptedStore(store);
		await emitUpdate([monthlyPurchase]);
		expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(1);
	});

	it('grants access without waiting for the acknowledgement', async () => {
		const { billing, nativeModule } = createScriptedStore(store);
		nativeModule.acknowledgePurchase.mockReturnValue(new Promise(() => {}));
		expect(await billing.purchase('annual')).toMatchObject({ status: 'purchased' });
	});

	it('repeats a failed acknowledgement on the next query', async () => {
		const { billing, nativeModule } = createScriptedStore(store);
		nativeModule.acknowledgePurchase.mockRejectedValueOnce(new Error('Network error'));
		await billing.purchase('annual');
		await billing.getEntitlement();
		expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
	});

	it('reports a restored subscription through onChange', async () => {
		const { billing } = createScriptedStore(store, { purchases: [monthlyPurchase] });
		const listener = jest.fn();
		billing.onChange(listener);
		await billing.restore();
		expect(listener).toHaveBeenCalledWith(expect.objectContaining({ plan: 'monthly' }));
	});

	it('reports no change for an empty update while offline', async () => {
		const { billing, emitUpdate } = createScriptedStore(store, { isOnline: false });
		const listener = jest.fn();
		billing.onChange(listener);
		await emitUpdate([]);
		expect(listener).not.toHaveBeenCalled();
	});

	it('reports no change for a malformed update', async () => {
		const { billing, emitUpdate } = createScriptedStore(store);
		const listener = jest.fn();
		billing.onChange(listener);
		await emitUpdate('malformed');
		expect(listener).not.toHaveBeenCalled();
	});
});
