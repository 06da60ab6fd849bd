import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createFakeReminder } from '@/dev/fakeReminder';
import { resumeApp } from '@/test/appState';
import { completeOnboarding } from '@/test/onboardingSteps';
import { renderApp, YESTERDAY } from '@/test/renderApp';
import { advanceTime, openTab, openUrl, pressControl, typeText } from '@/test/userActions';

jest.mock('expo-linking', () => ({
	...jest.requireActual('expo-linking'),
	openSettings: jest.fn(),
}));

const TEXT = 'How are you feeling today? Take a minute to log.';
const HINT = 'Notifications are off for Evenday';
const ERROR = 'Your reminder couldn’t be set';
const REMINDER_ON = { settings: { reminderEnabled: true } };

const openSettingsScreen = (options) => renderApp({ initialUrl: '/more/settings', ...options });
const getToggle = () => screen.getByRole('switch', { name: 'Daily reminder' });
const pressToggle = () => pressControl('Daily reminder', 'switch');

async function tapNotification(reminder) {
	await act(async () => reminder.emitOpen());
	await advanceTime(0);
}

describe('scheduling', () => {
	test('turning the reminder on schedules one, with the text of the specification', async () => {
		const { reminder } = await openSettingsScreen();
		await pressToggle();
		expect(reminder.scheduledReminders).toEqual([{ time: '20:00', text: TEXT }]);
	});

	test('turning the reminder off cancels it', async () => {
		const { reminder } = await openSettingsScreen(REMINDER_ON);
		await pressToggle();
		expect(reminder.scheduledReminders).toEqual([]);
	});

	test('a new time, a relaunch and a new time zone reschedule once, at the new time', async () => {
		const services = await openSettingsScreen(REMINDER_ON);
		await pressControl('Time, 20:00');
		await typeText('Time (HH:mm)', '21:00');
		await renderApp({ services });
		services.device.setTimeZone('Pacific/Auckland');
		const schedule = jest.spyOn(services.reminder, 'schedule');
		await resumeApp();
		expect(schedule.mock.calls).toEqual([['21:00', TEXT]]);
	});

	test('a launch schedules the reminder without a permission prompt', async () => {
		const { reminder } = await renderApp(REMINDER_ON);
		expect(reminder.scheduledReminders).toHaveLength(1);
		expect(reminder.permissionRequests).toEqual([]);
	});

	test('a foreground restores a reminder that the phone dropped', async () => {
		const { reminder } = await renderApp(REMINDER_ON);
		await reminder.cancel();
		await resumeApp();
		expect(reminder.scheduledReminders).toHaveLength(1);
	});

	test('a scheduling error is shown until a retry succeeds', async () => {
		const { reminder } = await openSettingsScreen();
		reminder.setFailing(true);
		await pressToggle();
		expect(screen.getByText(ERROR)).toBeOnTheScreen();
		reminder.setFailing(false);
		await pressControl('Try again');
		expect(screen.queryByText(ERROR)).toBeNull();
		expect(reminder.scheduledReminders).toHaveLength(1);
	});
});

describe('a revoked permission', () => {
	async function revokePermission(options) {
		const { reminder } = await openSettingsScreen({ ...REMINDER_ON, ...options });
		reminder.setPermissionAnswer('denied');
		await resumeApp();
		return reminder;
	}

	test('turns the toggle off and shows the hint on the next foreground', async () => {
		await revokePermission();
		expect(getToggle()).not.toBeChecked();
		expect(screen.getByText(HINT)).toBeOnTheScreen();
	});

	test('shows the hint after it was noticed on another screen', async () => {
		await revokePermission({ initialUrl: '/' });
		await resumeApp();
		await pressControl('Settings');
		expect(screen.getByText(HINT)).toBeOnTheScreen();
	});

	test('has a hint that opens the system settings', async () => {
		await revokePermission();
		await pressControl('Open system settings');
		expect(openSettings).toHaveBeenCalledTimes(1);
	});

	test('loses its hint once notifications are allowed again', async () => {
		const reminder = await revokePermission();
		reminder.setPermissionAnswer('granted');
		await resumeApp();
		expect(screen.queryByText(HINT)).toBeNull();
	});
});

describe('a tap on the notification', () => {
	test('opens Today from a cold start', async () => {
		const reminder = createFakeReminder();
		reminder.emitOpen();
		await renderApp({ initialUrl: '/more', services: { reminder } });
		expect(screen).toHavePathname('/');
	});

	test('opens Today from a legal page that was the first screen', async () => {
		const { reminder } = await renderApp({ initialUrl: '/privacy' });
		await tapNotification(reminder);
		expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
	});

	test('opens Today from another tab', async () => {
		const { reminder } = await renderApp();
		await openTab('More');
		await tapNotification(reminder);
		expect(screen).toHavePathname('/');
	});

	test.each(['/more/settings', `/day/${YESTERDAY}`, '/relax', '/privacy'])(
		'opens Today from %s',
		async (url) => {
			const { reminder } = await renderApp({ initialUrl: '/more' });
			await openUrl(url);
			await tapNotification(reminder);
			expect(screen).toHavePathname('/');
		},
	);

	test('closes every pushed screen', async () => {
		const { reminder } = await renderApp({ initialUrl: '/more' });
		await pressControl('Settings');
		await pressControl('Terms of use');
		await tapNotification(reminder);
		expect(screen).toHavePathname('/');
		expect(router.canDismiss()).toBe(false);
	});

	test('stays in Onboarding', async () => {
		const { reminder } = await renderApp({ isOnboarded: false });
		await pressControl('Continue');
		await tapNotification(reminder);
		expect(screen).toHavePathname('/onboarding/symptoms');
	});

	test('stays on the Paywall', async () => {
		const { reminder } = await renderApp({ isOnboarded: false });
		await completeOnboarding();
		await tapNotification(reminder);
		expect(screen).toHavePathname('/paywall');
	});
});
