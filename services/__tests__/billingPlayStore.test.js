import {
	createPlayProduct,
	createPlayPurchase,
	createScriptedStore,
	getTimestampAfter,
	NOW,
	PLAY_STORE,
} from './scriptedStores';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('Play offers', () => {
	it.each([
		[{ billingPeriod: 'P7D' }, 7],
		[{ billingPeriod: 'P2W' }, 14],
		[{ priceMicros: 990000 }, null],
	])('reads the first phase %j as trialDays %s', async (phaseFields, trialDays) => {
		const { billing, nativeModule } = createScriptedStore(PLAY_STORE);
		nativeModule.getProducts.mockResolvedValue([
			createPlayProduct('annual', phaseFields),
			createPlayProduct('monthly', phaseFields),
		]);
		expect(await billing.getOffers()).toMatchObject([{ trialDays }, { trialDays }]);
	});

	it('rejects a product whose billing period contradicts its plan', async () => {
		const { billing, nativeModule } = createScriptedStore(PLAY_STORE);
		const monthlyProduct = createPlayProduct('monthly');
		const annualProduct = { ...createPlayProduct('annual'), offers: monthlyProduct.offers };
		nativeModule.getProducts.mockResolvedValue([monthlyProduct, annualProduct]);
		await expect(billing.getOffers()).rejects.toThrow('planId annual');
	});
});

describe('Play purchase', () => {
	it.each([
		[true, 'free-trial'],
		[false, null],
	])('with isTrialEligible %s buys offerId %s', async (isTrialEligible, offerId) => {
		const { billing, nativeModule } = createScriptedStore(PLAY_STORE, { isTrialEligible });
		await billing.purchase('annual');
		const productId = 'app.evenday.journal.annual';
		expect(nativeModule.purchase).toHaveBeenCalledWith(productId, 'annual', offerId);
	});

	it.each([
		[{ state: 'pending' }, 'pending'],
		[{ isSuspended: true }, 'suspended'],
	])('sells no second plan beside a purchase with %j', async (fields, status) => {
		const purchases = [createPlayPurchase('monthly', fields)];
		const { billing, nativeModule } = createScriptedStore(PLAY_STORE, { purchases });
		expect(await billing.purchase('annual')).toEqual({ status });
		expect(nativeModule.purchase).not.toHaveBeenCalled();
	});

	it('queries again when Play answers that the item is already owned', async () => {
		const { billing, nativeModule, state } = createScriptedStore(PLAY_STORE);
		nativeModule.purchase.mockImplementation(async () => {
			state.purchases = [createPlayPurchase('annual')];
			return { status: 'alreadyOwned' };
		});
		expect((await billing.purchase('annual')).entitlement.plan).toBe('annual');
	});

	it('rejects an already owned item that the query does not list', async () => {
		const { billing, nativeModule } = createScriptedStore(PLAY_STORE);
		nativeModule.purchase.mockResolvedValue({ status: 'alreadyOwned' });
		await expect(billing.purchase('annual')).rejects.toThrow('alreadyOwned');
	});

	it.each([{ isAcknowledged: true }, { state: 'pending' }, { isSuspended: true }])(
		'does not acknowledge a purchase with %j',
		async (fields) => {
			const purchases = [createPlayPurchase('annual', fields)];
			const { billing, nativeModule } = createScriptedStore(PLAY_STORE, { purchases });
			await billing.getEntitlement();
			expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
		},
	);
});

describe('Play entitlement', () => {
	it.each([
		['monthly', '2027-02-10T12:00:00.000Z'],
		['annual', '2028-01-11T12:00:00.000Z'],
	])('estimates a listed %s purchase, renewed or in grace, until %s', async (plan, expiresAt) => {
		const purchases = [createPlayPurchase(plan, { purchasedAt: getTimestampAfter(-370) })];
		const { billing } = createScriptedStore(PLAY_STORE, { purchases });
		expect(await billing.getEntitlement()).toEqual({ active: true, plan, expiresAt });
	});

	it.each([{ state: 'pending' }, { isSuspended: true }])('is inactive for %j', async (fields) => {
		const purchases = [createPlayPurchase('annual', fields)];
		const { billing } = createScriptedStore(PLAY_STORE, { purchases });
		expect((await billing.getEntitlement()).active).toBe(false);
	});

	it('rejects a purchase in an unspecified state', async () => {
		const purchases = [createPlayPurchase('annual', { state: 'unspecified' })];
		const { billing } = createScriptedStore(PLAY_STORE, { purchases });
		await expect(billing.getEntitlement()).rejects.toThrow('unknown purchase');
	});

	it('becomes the paid plan when the trial ends', async () => {
		const { billing } = createScriptedStore(PLAY_STORE);
		await billing.purchase('monthly');
		jest.setSystemTime(getTimestampAfter(7));
		expect(await billing.getEntitlement()).toEqual({
			active: true,
			plan: 'monthly',
			expiresAt: '2027-02-17T12:00:00.000Z',
		});
	});

	it('does not treat a recent purchase from another process as a trial', async () => {
		const purchases = [createPlayPurchase('annual')];
		const { billing } = createScriptedStore(PLAY_STORE, { purchases });
		expect((await billing.getEntitlement()).plan).toBe('annual');
	});
});

describe('Play management page', () => {
	const listUrl = 'https://play.google.com/store/account/subscriptions';

	it.each([
		['annual', `${listUrl}?sku=app.evenday.journal.annual&package=app.evenday.journal`],
		['trial', listUrl],
		[null, listUrl],
	])('for plan %s is %s', (plan, expectedUrl) => {
		expect(createScriptedStore(PLAY_STORE).billing.getManagementUrl(plan)).toBe(expectedUrl);
	});
});
