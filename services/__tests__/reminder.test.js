import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminder } from '@/services/reminder';

jest.mock('expo-notifications', () => ({
	...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
	...jest.requireActual('expo-notifications/build/Notifications.types'),
	addNotificationResponseReceivedListener: jest.fn(),
	cancelScheduledNotificationAsync: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getNotificationChannelAsync: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
// Android 13+ reports `denied` before its first prompt.
const NOT_ASKED = {
	status: IS_ANDROID ? 'denied' : 'undetermined',
	granted: false,
	canAskAgain: true,
};

function mockPermission(permission, promptAnswer) {
	Notifications.getPermissionsAsync.mockResolvedValue(permission);
	Notifications.requestPermissionsAsync.mockImplementation(async () => {
		Notifications.getPermissionsAsync.mockResolvedValue(promptAnswer);
		return promptAnswer;
	});
}

const listRequests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();

beforeEach(() => {
	Object.values(Notifications)
		.filter(jest.isMockFunction)
		.forEach((mockFunction) => mockFunction.mockReset());
});

describe('requestPermission', () => {
	test.each([
		[true, GRANTED],
		[false, BLOCKED],
	])('resolves to %s after the first prompt', async (expected, promptAnswer) => {
		mockPermission(NOT_ASKED, promptAnswer);
		expect(await reminder.requestPermission()).toBe(expected);
	});

	test.each([GRANTED, BLOCKED])('does not prompt once the status is $status', async (answer) => {
		mockPermission(answer);
		await reminder.requestPermission();
		expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
	});

	test('creates a channel before the prompt, on Android only', async () => {
		mockPermission(NOT_ASKED, GRANTED);
		await reminder.requestPermission();
		const [promptOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
		const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
		expect(channelOrder < promptOrder).toBe(IS_ANDROID);
	});
});

describe('hasPermission', () => {
	test('never prompts', async () => {
		mockPermission(NOT_ASKED, GRANTED);
		expect(await reminder.hasPermission()).toBe(false);
	});

	test('is false while notifications are disabled although `granted` is true', async () => {
		mockPermission({ ...GRANTED, status: 'denied' });
		expect(await reminder.hasPermission()).toBe(false);
	});

	test('is false for a blocked channel, on Android only', async () => {
		mockPermission(GRANTED);
		const importance = Notifications.AndroidImportance.NONE;
		Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
		expect(await reminder.hasPermission()).toBe(!IS_ANDROID);
	});
});

describe('schedule and cancel', () => {
	test('the notification repeats daily at the local time', async () => {
		await reminder.schedule('08:05', 'Text');
		expect(listRequests()).toMatchObject([
			{ content: { body: 'Text' }, trigger: { type: 'daily', hour: 8, minute: 5 } },
		]);
	});

	test('every schedule and cancel names the same notification', async () => {
		await reminder.schedule('20:00', 'Text');
		await reminder.schedule('21:00', 'Text');
		await reminder.cancel();
		const [[identifier]] = Notifications.cancelScheduledNotificationAsync.mock.calls;
		expect(listRequests()).toMatchObject([{ identifier }, { identifier }]);
	});

	test('a scheduling error rejects', async () => {
		Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));
		await expect(reminder.schedule('20:00', 'Text')).rejects.toThrow('Failed to schedule');
	});
});

describe('onOpen', () => {
	test('reports the tap that launched the app once', () => {
		Notifications.getLastNotificationResponse.mockReturnValue({ notification: {} });
		Notifications.clearLastNotificationResponse.mockImplementation(() =>
			Notifications.getLastNotificationResponse.mockReturnValue(null),
		);
		const callback = jest.fn();
		reminder.onOpen(callback);
		reminder.onOpen(callback);
		expect(callback).toHaveBeenCalledTimes(1);
	});

	test('reports a tap while the app runs', () => {
		const callback = jest.fn();
		reminder.onOpen(callback);
		const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
		listener({ notification: {} });
		expect(callback).toHaveBeenCalledTimes(1);
	});

	test('returns a function that removes the listener', () => {
		const remove = jest.fn();
		Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
		reminder.onOpen(jest.fn())();
		expect(remove).toHaveBeenCalledTimes(1);
	});
});
