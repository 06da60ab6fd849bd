import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling } from '@/dev/fakeBilling';
import { resumeApp, setAppState } from '@/test/appState';
import {
	queryPaywallHeading,
	queryTodayHeading,
	renderPaywall,
	STORE_TIMEOUT_MS,
	TRIAL_LABEL,
} from '@/test/billingSetup';
import { renderApp, TODAY } from '@/test/renderApp';
import { readStoredDay } from '@/test/storedData';
import { advanceTime, pressControl, typeText } from '@/test/userActions';

const queryPurchaseFailure = () => screen.queryByText(/didn’t confirm your purchase/);

async function startSlowPurchase() {
	const services = await renderPaywall();
	services.billing.setResponse('slow');
	await pressControl(TRIAL_LABEL);
	return services;
}

describe('the offers', () => {
	test('show the store’s prices and the saving', async () => {
		await renderPaywall();

		const annualName = '$39.99 a year, Annual plan, first 7 days free, Save 33%';
		expect(screen.getByRole('radio', { name: annualName })).toBeChecked();
		expect(screen.getByRole('radio', { name: /^\$4\.99 a month/ })).not.toBeChecked();
	});

	test('state when the selected plan’s trial converts', async () => {
		await renderPaywall();

		await pressControl(/Monthly plan/, 'radio');

		expect(screen.getByText(/^Free until 21 January, then \$4\.99 a month\./)).toBeOnTheScreen();
	});

	test('mention no trial to a user who is not eligible', async () => {
		await renderPaywall({ isTrialEligible: false });

		expect(screen.getByRole('button', { name: 'Subscribe for $39.99 a year' })).toBeOnTheScreen();
		expect(screen.queryByText(/free|trial/i)).toBeNull();
	});

	test('show a spinner while they load', async () => {
		await renderPaywall({ response: 'slow' });

		expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
	});

	test('load on Retry after a failure', async () => {
		const { billing } = await renderPaywall({ response: 'offline' });
		billing.setResponse('normal');

		await pressControl('Retry');

		expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeOnTheScreen();
	});

	test('load on foreground after a failure', async () => {
		const { billing } = await renderPaywall({ response: 'offline' });
		billing.setResponse('normal');

		await resumeApp();
		await advanceTime(0);

		expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeOnTheScreen();
	});
});

describe('a purchase', () => {
	test('that succeeds opens Today', async () => {
		await renderPaywall();

		await pressControl(TRIAL_LABEL);

		expect(queryTodayHeading()).toBeOnTheScreen();
	});

	test('buys the selected plan once, even on a double tap', async () => {
		const { billing } = await renderPaywall();
		const purchase = jest.spyOn(billing, 'purchase');
		await pressControl(/Monthly plan/, 'radio');
		const button = screen.getByRole('button', { name: TRIAL_LABEL });

		fireEvent.press(button);
		fireEvent.press(button);
		await advanceTime(0);

		expect(purchase.mock.calls).toEqual([['monthly']]);
	});

	test('that fails shows a toast and stays on the Paywall', async () => {
		await renderPaywall({ response: 'refuse' });

		await pressControl(TRIAL_LABEL);

		expect(queryPurchaseFailure()).toBeOnTheScreen();
		expect(queryPaywallHeading()).toBeOnTheScreen();
	});

	test('with a malformed answer fails', async () => {
		const { billing } = await renderPaywall();
		billing.purchase = async () => ({ status: 'purchased', entitlement: { active: true } });

		await pressControl(TRIAL_LABEL);

		expect(queryPurchaseFailure()).toBeOnTheScreen();
	});

	test('that is cancelled shows no error', async () => {
		await renderPaywall({ response: 'cancel' });

		await pressControl(TRIAL_LABEL);

		expect(queryPurchaseFailure()).toBeNull();
		expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeEnabled();
	});

	test('that is pending says that it awaits approval', async () => {
		await renderPaywall({ response: 'pending' });

		await pressControl(TRIAL_LABEL);

		expect(screen.getByText('Your purchase is awaiting approval')).toBeOnTheScreen();
	});

	test('beside a suspended subscription leads to the store', async () => {
		await renderPaywall({ response: 'suspended' });

		await pressControl(TRIAL_LABEL);

		expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
	});

	test('fails at the timeout', async () => {
		await startSlowPurchase();

		await advanceTime(STORE_TIMEOUT_MS);

		expect(queryPurchaseFailure()).toBeOnTheScreen();
	});

	test('does not time out while the store’s sheet is open', async () => {
		await startSlowPurchase();

		await setAppState('inactive');
		await advanceTime(4 * STORE_TIMEOUT_MS);
		await setAppState('active');

		expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeBusy();
	});

	test('that succeeds after the timeout still opens Today', async () => {
		const { billing } = await startSlowPurchase();
		await advanceTime(STORE_TIMEOUT_MS);

		await act(async () => billing.releaseSlowCalls());
		await advanceTime(0);

		expect(queryTodayHeading()).toBeOnTheScreen();
	});
});

describe('Restore', () => {
	test.each([
		['normal', /didn’t find an active subscription/],
		['refuse', /couldn’t restore your subscription/],
	])('with the %s response and no subscription says %s', async (response, expectedMessage) => {
		await renderPaywall({ response });

		await pressControl('Restore');

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	test('says nothing when the store’s sign-in is dismissed', async () => {
		await renderPaywall({ response: 'cancel' });

		await pressControl('Restore');

		expect(screen.queryByText(/didn’t find|couldn’t restore/)).toBeNull();
	});
});

describe('after expiry', () => {
	function renderExpiredJournal() {
		return renderApp({
			dayEntries: [{ date: TODAY, note: 'Slept well' }],
			services: { billing: createFakeBilling({ subscription: 'expired', isTrialEligible: false }) },
		});
	}

	test('the Paywall says that the journal is kept', async () => {
		await renderExpiredJournal();

		expect(screen.getByRole('heading', { name: 'Your journal is still here' })).toBeOnTheScreen();
	});

	test('subscribing again shows the same journal', async () => {
		await renderExpiredJournal();

		await pressControl('Subscribe for $39.99 a year');

		expect(screen.getByDisplayValue('Slept well')).toBeOnTheScreen();
	});

	test('Delete all data wipes the journal and returns to Onboarding', async () => {
		const services = await renderExpiredJournal();

		await pressControl('Delete all data');
		await typeText('Type DELETE to confirm', 'DELETE');
		await pressControl('Delete everything');

		expect(readStoredDay(services, TODAY)).toBeNull();
		expect(screen).toHavePathname('/onboarding');
	});
});

test('a user who has never subscribed can delete all data', async () => {
	await renderPaywall();

	expect(screen.getByRole('button', { name: 'Delete all data' })).toBeEnabled();
});
