import { act, screen } from '@testing-library/react-native';

import { DISCLAIMER, PRIVACY, TERMS } from '@/constants/legal';
import { queryPaywallHeading, renderPaywall } from '@/test/billingSetup';
import { renderApp, TODAY } from '@/test/renderApp';
import { listRoutePatterns } from '@/test/routeFiles';
import { advanceTime, openUrl, pressControl } from '@/test/userActions';

const JOURNAL_TEXT = 'Marzipan';
const JOURNAL = {
	customSymptoms: [{ id: 'custom', name: JOURNAL_TEXT }],
	dayEntries: [{ date: TODAY, note: JOURNAL_TEXT, scores: { custom: 5 } }],
};
const JOURNAL_URLS = listRoutePatterns('app/(journal)').map((pattern) =>
	pattern.replace(/\[\w+\]/, TODAY),
);
const LEGAL_PAGES = [
	{ linkName: 'Disclaimer', url: '/disclaimer', title: DISCLAIMER.title },
	{ linkName: 'Terms', url: '/terms', title: TERMS.title },
	{ linkName: 'Privacy', url: '/privacy', title: PRIVACY.title },
];
const ACCESS_STATES = [
	{ homePath: '/', launchAt: (initialUrl) => renderApp({ initialUrl }) },
	{ homePath: '/paywall', launchAt: (initialUrl) => renderPaywall({}, { initialUrl }) },
	{
		homePath: '/onboarding',
		launchAt: (initialUrl) => renderApp({ initialUrl, isOnboarded: false }),
	},
];

function expectOnlyPaywall() {
	const options = { includeHiddenElements: true };
	expect(queryPaywallHeading()).toBeOnTheScreen();
	expect(screen.queryByText(JOURNAL_TEXT, options)).toBeNull();
	expect(screen.queryByDisplayValue(JOURNAL_TEXT, options)).toBeNull();
}

describe('without an entitlement', () => {
	test.each(JOURNAL_URLS)('a launch at %s shows only the Paywall', async (initialUrl) => {
		await renderPaywall({}, { initialUrl, ...JOURNAL });

		expectOnlyPaywall();
	});

	test('no deep link into the running app leaves the Paywall', async () => {
		await renderPaywall({}, JOURNAL);

		for (const url of JOURNAL_URLS) {
			await openUrl(url);
			expectOnlyPaywall();
		}
	});

	test('a tap on the reminder stays on the Paywall', async () => {
		const { reminder } = await renderPaywall({}, JOURNAL);

		await act(async () => reminder.emitOpen());

		expectOnlyPaywall();
	});

	test('a sheet that was open at expiry closes with the journal', async () => {
		const { billing } = await renderApp({ initialUrl: '/more/symptoms', ...JOURNAL });
		await pressControl(`Edit ${JOURNAL_TEXT}`);
		billing.setSubscription('expired');

		await act(async () => billing.emitChange());
		await advanceTime(0);

		expectOnlyPaywall();
	});

	test.each(LEGAL_PAGES)('the Paywall links to $url', async ({ linkName, title }) => {
		await renderPaywall();

		await pressControl(linkName);

		expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
	});
});

describe.each(ACCESS_STATES)('for a user whose home is $homePath', ({ homePath, launchAt }) => {
	test.each(LEGAL_PAGES)('a launch at $url shows it, with a way back', async ({ url, title }) => {
		await launchAt(url);
		expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

		await pressControl('Back');

		expect(screen).toHavePathname(homePath);
	});

	test('a launch at an unknown path has a way back', async () => {
		await launchAt('/missing/page');

		await pressControl('Back to Evenday');

		expect(screen).toHavePathname(homePath);
	});
});
