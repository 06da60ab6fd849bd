import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { createFakeAppLock } from '@/dev/fakeAppLock';
import { resumeApp, setAppState } from '@/test/appState';
import { queryTodayHeading } from '@/test/billingSetup';
import { renderApp } from '@/test/renderApp';
import { pressControl, typeText } from '@/test/userActions';

const SETTINGS_URL = '/more/settings';

const queryLockHeading = () => screen.queryByRole('heading', { name: 'Your journal is locked' });
const getLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

function renderWithLock(response, initialUrl) {
	const services = { appLock: createFakeAppLock({ response }) };
	return renderApp({ initialUrl, services, settings: { appLockEnabled: true } });
}

async function lockAndCancelPrompt(appLock) {
	appLock.setResponse('cancelled');
	await resumeApp();
}

/** Opens a sheet and types into it, then locks. */
async function lockWithOpenSheet() {
	const services = await renderWithLock('authenticated', '/more/symptoms');
	await pressControl('Add a symptom');
	await typeText('Name', 'Itchy skin');
	await lockAndCancelPrompt(services.appLock);
	return services;
}

afterEach(() => jest.restoreAllMocks());

describe('the setting', () => {
	test('is off by default, and nothing prompts', async () => {
		const { appLock } = await renderApp({ initialUrl: SETTINGS_URL });

		await resumeApp();

		expect(getLockSwitch()).not.toBeChecked();
		expect(appLock.promptMessages).toEqual([]);
	});

	test('turns on after authentication', async () => {
		await renderApp({ initialUrl: SETTINGS_URL });

		await pressControl('App lock', 'switch');

		expect(getLockSwitch()).toBeChecked();
	});

	test('hides the app switcher’s preview once it is on', async () => {
		const { appLock } = await renderApp({ initialUrl: SETTINGS_URL });

		await pressControl('App lock', 'switch');

		expect(appLock.isPreviewHidden()).toBe(true);
	});

	test('stays off on a phone with no passcode, and says why', async () => {
		const { appLock } = await renderApp({ initialUrl: SETTINGS_URL });
		appLock.setResponse('unavailable');

		await pressControl('App lock', 'switch');

		expect(getLockSwitch()).not.toBeChecked();
		expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
	});

	test.each(['authenticated', 'unavailable'])('turns off after the result %s', async (response) => {
		const { appLock } = await renderWithLock(response, SETTINGS_URL);

		await pressControl('App lock', 'switch');

		expect(getLockSwitch()).not.toBeChecked();
		expect(appLock.isPreviewHidden()).toBe(false);
	});

	test.each(['cancelled', 'failed'])('stays on after the result %s', async (response) => {
		const { appLock } = await renderWithLock('authenticated', SETTINGS_URL);
		appLock.setResponse(response);

		await pressControl('App lock', 'switch');

		expect(getLockSwitch()).toBeChecked();
	});
});

describe('locking', () => {
	test('a launch shows only the lock while the prompt is open', async () => {
		await renderWithLock('slow');

		expect(queryLockHeading()).toBeOnTheScreen();
		expect(queryTodayHeading()).toBeNull();
	});

	test('the background locks at once, before any prompt', async () => {
		const { appLock } = await renderWithLock('authenticated');

		await setAppState('background');

		expect(queryLockHeading()).toBeOnTheScreen();
		expect(appLock.promptMessages).toHaveLength(1);
	});

	test('a brief interruption does not lock', async () => {
		await renderWithLock('authenticated');

		await setAppState('inactive');

		expect(queryLockHeading()).toBeNull();
	});

	test('leaving while the prompt of Settings is open locks', async () => {
		const { appLock } = await renderWithLock('authenticated', SETTINGS_URL);
		appLock.setResponse('slow');
		await pressControl('App lock', 'switch');

		await setAppState('background');
		await act(async () => appLock.closePrompt('cancelled'));
		await setAppState('active');

		expect(queryLockHeading()).toBeOnTheScreen();
	});

	test('an open sheet is hidden from screen readers', async () => {
		await lockWithOpenSheet();

		expect(screen.queryByLabelText('Name')).toBeNull();
	});

	test('the keyboard is dismissed', async () => {
		const { appLock } = await renderWithLock('authenticated');
		const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

		await lockAndCancelPrompt(appLock);

		expect(dismissKeyboard).toHaveBeenCalled();
	});

	test('the back button leaves the app, and does not reach an open sheet', async () => {
		const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
		const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
		await lockWithOpenSheet();
		const [, latestListener] = addBackListener.mock.lastCall;

		const isHandled = latestListener();

		expect(isHandled).toBe(true);
		expect(exitApp).toHaveBeenCalledTimes(1);
	});
});

describe('unlocking', () => {
	test('returning to the app prompts and opens the journal', async () => {
		await renderWithLock('authenticated');

		await resumeApp();

		expect(queryTodayHeading()).toBeOnTheScreen();
	});

	test('Unlock shows the sheet again with its typed text', async () => {
		const { appLock } = await lockWithOpenSheet();
		appLock.setResponse('authenticated');

		await pressControl('Unlock');

		expect(screen.getByDisplayValue('Itchy skin')).toBeOnTheScreen();
	});

	test('a failed prompt says so', async () => {
		await renderWithLock('failed');

		expect(screen.getByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
	});

	test('a phone whose passcode was removed opens the journal, and says why', async () => {
		await renderWithLock('unavailable');

		expect(queryTodayHeading()).toBeOnTheScreen();
		expect(screen.getByText(/^App lock is paused/)).toBeOnTheScreen();
	});

	test.each([
		['inactive', 'authenticated'],
		['inactive', 'cancelled'],
		['background', 'authenticated'],
		['background', 'cancelled'],
	])('a prompt that makes the app %s and ends %s does not reopen', async (appState, result) => {
		const { appLock } = await renderWithLock('slow');

		await setAppState(appState);
		await act(async () => appLock.closePrompt(result));
		await setAppState('active');

		expect(appLock.promptMessages).toHaveLength(1);
		expect(queryLockHeading() !== null).toBe(result === 'cancelled');
	});
});
