import { EVENT_NAMES } from '@/constants/telemetry';
import { renderPaywall, TRIAL_LABEL } from '@/test/billingSetup';
import { renderApp, YESTERDAY } from '@/test/renderApp';
import { listRoutePatterns } from '@/test/routeFiles';
import { openTab, openUrl, pressControl } from '@/test/userActions';

test('the list has one screen event for each route', () => {
	const expectedNames = listRoutePatterns('app').map((pattern) => `screen_viewed:${pattern}`);

	const screenEventNames = EVENT_NAMES.filter((name) => name.startsWith('screen_viewed:'));

	expect(screenEventNames.sort()).toEqual(expectedNames.sort());
});

test('each screen is logged once, by its pattern', async () => {
	const { telemetry } = await renderApp();

	await openTab('More');
	await openUrl(`/day/${YESTERDAY}?note=private`);

	expect(telemetry.events).toEqual([
		'screen_viewed:/',
		'screen_viewed:/more',
		'screen_viewed:/day/[date]',
	]);
});

test('an unknown path is not logged', async () => {
	const { telemetry } = await renderApp({ initialUrl: '/private/words' });

	expect(telemetry.events).toEqual([]);
});

test('a guarded deep link is logged as the Paywall', async () => {
	const { telemetry } = await renderPaywall({}, { initialUrl: '/week' });

	expect(telemetry.events.sort()).toEqual(['paywall_shown', 'screen_viewed:/paywall']);
});

test.each([
	['normal', 'purchased'],
	['cancel', 'cancelled'],
	['pending', 'pending'],
	['refuse', 'failed'],
])('the %s response logs the purchase result %s', async (response, expectedResult) => {
	const { telemetry } = await renderPaywall({ response });

	await pressControl(TRIAL_LABEL);

	expect(telemetry.events).toContain(`purchase_result:${expectedResult}`);
});
