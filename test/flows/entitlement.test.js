import { act, screen } from '@testing-library/react-native';

import { INACTIVE_ENTITLEMENT } from '@/constants/billing';
import { STORAGE_KEYS } from '@/constants/storage';
import { createFakeBilling } from '@/dev/fakeBilling';
import { resumeApp } from '@/test/appState';
import {
	createExpiredCache,
	queryPaywallHeading,
	queryTodayHeading,
	renderPaywall,
	STORE_TIMEOUT_MS,
	TRIAL_LABEL,
} from '@/test/billingSetup';
import { completeOnboarding } from '@/test/onboardingSteps';
import { DEFAULT_NOW, renderApp } from '@/test/renderApp';
import { readStoredValue } from '@/test/storedData';
import { advanceTime, pressControl, typeText } from '@/test/userActions';

const MALFORMED_ANSWERS = [
	undefined,
	{ active: false },
	{ active: true, plan: 'annual', expiresAt: null },
	{ active: true, plan: 'lifetime', expiresAt: '2030-01-01T00:00:00.000Z' },
];

const readCache = (services) => readStoredValue(services, STORAGE_KEYS.entitlementCache);
const queryCheckingState = () => screen.queryByLabelText('Checking your subscription');

function launchWithStore(billingOptions, entitlementCache) {
	return renderApp({ entitlementCache, services: { billing: createFakeBilling(billingOptions) } });
}

async function resumeAndSettle(options) {
	await resumeApp(options);
	await advanceTime(0);
}

async function runStoreStep(step) {
	await act(async () => step());
	await advanceTime(0);
}

describe('at launch', () => {
	test('a valid cache opens Today before the store answers', async () => {
		await launchWithStore({ response: 'slow' });

		expect(queryTodayHeading()).toBeOnTheScreen();
	});

	test('an inactive answer shows the Paywall although the cache is valid', async () => {
		await launchWithStore({ subscription: 'expired' });

		expect(queryPaywallHeading()).toBeOnTheScreen();
	});

	test('a stale cache shows a checking state and no offers', async () => {
		await launchWithStore({ subscription: 'active', response: 'slow' }, createExpiredCache(10));

		expect(queryCheckingState()).toBeOnTheScreen();
		expect(queryPaywallHeading()).toBeNull();
	});

	test('a stale cache that the store renews opens Today without ever showing the Paywall', async () => {
		const { telemetry } = await launchWithStore({ subscription: 'active' }, createExpiredCache(10));

		expect(queryTodayHeading()).toBeOnTheScreen();
		expect(telemetry.events).not.toContain('paywall_shown');
	});

	test('the checking state ends at the timeout, and says that the store was not reached', async () => {
		await launchWithStore({ response: 'slow' }, createExpiredCache(10));

		await advanceTime(STORE_TIMEOUT_MS + 1);

		expect(screen.getByText(/couldn’t reach your store to confirm/)).toBeOnTheScreen();
	});

	test.each(['offline', 'slow'])('a store that is %s leaves the cache as is', async (response) => {
		const cache = createExpiredCache(2);
		const services = await launchWithStore({ response }, cache);

		await advanceTime(STORE_TIMEOUT_MS + 1);

		expect(readCache(services)).toMatchObject({ active: true, ...cache });
	});
});

describe('on foreground', () => {
	test('a subscription that ended in the background shows the Paywall', async () => {
		const { billing } = await renderApp();
		billing.setSubscription('expired');

		await resumeAndSettle();

		expect(queryPaywallHeading()).toBeOnTheScreen();
	});

	test('offline, the last millisecond of the grace period keeps the journal open', async () => {
		await launchWithStore({ response: 'offline' }, createExpiredCache(3));

		await resumeAndSettle({ now: DEFAULT_NOW });

		expect(queryTodayHeading()).toBeOnTheScreen();
	});

	test('offline, the millisecond after the grace period shows the Paywall', async () => {
		await launchWithStore({ response: 'offline' }, createExpiredCache(3));

		await resumeAndSettle({ now: DEFAULT_NOW.getTime() + 1 });

		expect(queryPaywallHeading()).toBeOnTheScreen();
	});

	test('a cache that went stale in the background shows the checking state', async () => {
		const { billing } = await launchWithStore({ response: 'offline' }, createExpiredCache(2));
		billing.setResponse('slow');

		await resumeAndSettle({ now: new Date(2027, 0, 20) });

		expect(queryCheckingState()).toBeOnTheScreen();
	});

	test('an older inactive answer does not overwrite a newer purchase', async () => {
		const { billing } = await renderPaywall();
		let resolveCheck;
		billing.getEntitlement = () => new Promise((resolve) => (resolveCheck = resolve));
		await resumeAndSettle();
		await pressControl(TRIAL_LABEL);

		await runStoreStep(() => resolveCheck(INACTIVE_ENTITLEMENT));

		expect(queryTodayHeading()).toBeOnTheScreen();
	});
});

describe('a change event', () => {
	test('with an active subscription opens Today', async () => {
		const { billing } = await renderPaywall();
		billing.setSubscription('active');

		await runStoreStep(billing.emitChange);

		expect(queryTodayHeading()).toBeOnTheScreen();
	});

	test('with an ended subscription shows the Paywall', async () => {
		const { billing } = await renderApp();
		billing.setSubscription('expired');

		await runStoreStep(billing.emitChange);

		expect(queryPaywallHeading()).toBeOnTheScreen();
	});
});

test.each(MALFORMED_ANSWERS)('the malformed answer %j leaves the cache as is', async (answer) => {
	const cache = createExpiredCache(4);
	const billing = { ...createFakeBilling(), getEntitlement: async () => answer };

	const services = await renderApp({ entitlementCache: cache, services: { billing } });

	expect(readCache(services)).toMatchObject({ active: true, plan: 'annual', ...cache });
	expect(queryPaywallHeading()).toBeOnTheScreen();
});

test('after Delete all data, a subscriber goes from Onboarding straight to Today', async () => {
	await renderApp({ initialUrl: '/more/settings' });
	await pressControl('Delete all data');
	await typeText('Type DELETE to confirm', 'DELETE');
	await pressControl('Delete everything');

	await completeOnboarding();

	expect(queryTodayHeading()).toBeOnTheScreen();
});
