import { createFakeDriver, createStoreDriver } from './billingDrivers';
import { APP_STORE, flushPromises, NOW, PLAY_STORE } from './scriptedStores';

const INACTIVE = { active: false, plan: null, expiresAt: null };
const MONTHLY = { active: true, plan: 'monthly', expiresAt: expect.stringMatching(/^2027-02-/) };
const TRIAL = { active: true, plan: 'trial', expiresAt: '2027-01-17T12:00:00.000Z' };

describe.each([
	['the fake', createFakeDriver],
	['the App Store', () => createStoreDriver(APP_STORE)],
	['Google Play', () => createStoreDriver(PLAY_STORE)],
])('BillingService over %s', (_, createDriver) => {
	let driver;
	let billing;
	let listener;

	beforeEach(() => {
		jest.useFakeTimers({ now: NOW });
		driver = createDriver();
		billing = driver.billing;
		listener = jest.fn();
	});

	describe('getOffers', () => {
		it('lists both plans with their prices and trials', async () => {
			const sharedFields = { currencyCode: 'USD', trialDays: 7 };
			expect(await billing.getOffers()).toEqual([
				{ planId: 'monthly', displayPrice: '$4.99', price: 4.99, ...sharedFields },
				{ planId: 'annual', displayPrice: '$39.99', price: 39.99, ...sharedFields },
			]);
		});

		it('offers no trial to an ineligible user', async () => {
			driver.setTrialIneligible();
			expect(await billing.getOffers()).toMatchObject([{ trialDays: null }, { trialDays: null }]);
		});
	});

	describe('purchase', () => {
		it('starts a 7-day trial for an eligible user', async () => {
			expect(await billing.purchase('annual')).toEqual({ status: 'purchased', entitlement: TRIAL });
		});

		it('starts the paid plan for an ineligible user', async () => {
			driver.setTrialIneligible();
			expect((await billing.purchase('monthly')).entitlement).toEqual(MONTHLY);
		});

		it('is reflected by the next entitlement check', async () => {
			await billing.purchase('annual');
			expect(await billing.getEntitlement()).toEqual(TRIAL);
		});

		it('returns the subscription that is already owned', async () => {
			driver.setSubscribed('monthly');
			expect((await billing.purchase('annual')).entitlement).toEqual(MONTHLY);
		});

		it('resolves as cancelled when the sheet is dismissed', async () => {
			driver.setCancelled();
			expect(await billing.purchase('annual')).toEqual({ status: 'cancelled' });
		});

		it('resolves as pending while approval is awaited', async () => {
			driver.setPending();
			expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
		});

		it('rejects an unknown planId', async () => {
			await expect(billing.purchase('weekly')).rejects.toThrow('planId');
		});
	});

	describe('restore', () => {
		it('returns an existing subscription', async () => {
			driver.setRestorable('monthly');
			expect(await billing.restore()).toEqual(MONTHLY);
		});

		it('is inactive when there is nothing to restore', async () => {
			expect(await billing.restore()).toEqual(INACTIVE);
		});
	});

	describe('getEntitlement', () => {
		it('is inactive without a subscription', async () => {
			expect(await billing.getEntitlement()).toEqual(INACTIVE);
		});

		it('names the plan and its expiry', async () => {
			driver.setSubscribed('monthly');
			expect(await billing.getEntitlement()).toEqual(MONTHLY);
		});
	});

	describe('onChange', () => {
		it('reports a subscription that starts outside the app', async () => {
			billing.onChange(listener);
			driver.setSubscribed('monthly');
			await driver.emitUpdate();
			expect(listener).toHaveBeenCalledWith(MONTHLY);
		});

		it('reports a refund', async () => {
			driver.setSubscribed('monthly');
			billing.onChange(listener);
			driver.setRefunded();
			await driver.emitUpdate();
			expect(listener).toHaveBeenCalledWith(INACTIVE);
		});

		it('stops after unsubscribing', async () => {
			const unsubscribe = billing.onChange(listener);
			unsubscribe();
			await driver.emitUpdate();
			expect(listener).not.toHaveBeenCalled();
		});
	});

	describe('a failing store', () => {
		it.each(['purchase', 'restore'])('rejects a refused %s', async (methodName) => {
			driver.setRefused();
			await expect(billing[methodName]('annual')).rejects.toThrow();
		});

		it.each(['getOffers', 'purchase', 'restore', 'getEntitlement'])(
			'rejects %s while offline',
			async (methodName) => {
				driver.setOffline();
				await expect(billing[methodName]('annual')).rejects.toThrow();
			},
		);

		it('leaves a call unsettled while the store does not answer', async () => {
			const onSettled = jest.fn();
			driver.setSlow();
			billing.getEntitlement().then(onSettled, onSettled);
			await jest.runAllTimersAsync();
			expect(onSettled).not.toHaveBeenCalled();
		});

		it('reports a late purchase through onChange', async () => {
			billing.onChange(listener);
			driver.setSlow();
			billing.purchase('annual');
			driver.releaseSlowCalls();
			await flushPromises();
			expect(listener).toHaveBeenCalledWith(TRIAL);
		});
	});

	it.each(['monthly', 'annual', 'trial', null])('has a management page for plan %s', (plan) => {
		expect(billing.getManagementUrl(plan)).toMatch(/^https:\/\/.+\/account\/subscriptions/);
	});
});
