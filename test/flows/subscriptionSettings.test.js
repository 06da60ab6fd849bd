import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { APP_STORE_SUBSCRIPTIONS_URL } from '@/constants/billing';
import { createFakeBilling } from '@/dev/fakeBilling';
import { renderApp } from '@/test/renderApp';
import { pressControl } from '@/test/userActions';

function renderSettings(billingOptions) {
	const billing = createFakeBilling({ subscription: 'active', ...billingOptions });
	return renderApp({ initialUrl: '/more/settings', services: { billing } });
}

test.each([
	['monthly', 'Monthly'],
	['trial', 'Free trial'],
])('the plan %s reads %s', async (plan, expectedName) => {
	await renderSettings({ plan });

	expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('Manage subscription opens the store’s page', async () => {
	const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
	await renderSettings();

	await pressControl('Manage subscription');

	expect(openUrl).toHaveBeenCalledWith(APP_STORE_SUBSCRIPTIONS_URL);
});

test('a store page that cannot open is reported', async () => {
	jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
	await renderSettings();

	await pressControl('Manage subscription');

	expect(screen.getByText(/couldn’t open your store/)).toBeOnTheScreen();
});

test('Restore confirms an active subscription', async () => {
	await renderSettings();

	await pressControl('Restore');

	expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
});

test('a failed Restore keeps the journal open', async () => {
	await renderSettings({ response: 'offline' });

	await pressControl('Restore');

	expect(screen.getByText(/couldn’t restore/)).toBeOnTheScreen();
	expect(screen).toHavePathname('/more/settings');
});
