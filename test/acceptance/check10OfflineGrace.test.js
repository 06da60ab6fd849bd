import { createFakeBilling } from '@/dev/fakeBilling';
import { createExpiredCache, queryPaywallHeading, queryTodayHeading } from '@/test/billingSetup';
import { renderApp } from '@/test/renderApp';

function launchOffline(entitlementCache) {
	const billing = createFakeBilling({ subscription: 'expired', response: 'offline' });
	return renderApp({ entitlementCache, services: { billing } });
}

test('offline, an entitlement that expired 2 days ago opens the app', async () => {
	await launchOffline(createExpiredCache(2));

	expect(queryTodayHeading()).toBeOnTheScreen();
});

test('offline, an entitlement that expired 4 days ago shows the Paywall', async () => {
	await launchOffline(createExpiredCache(4));

	expect(queryPaywallHeading()).toBeOnTheScreen();
	expect(queryTodayHeading()).toBeNull();
});
