import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appLock } from '@/services/appLock';

jest.mock('expo-local-authentication', () => ({
	...jest.requireActual('expo-local-authentication'),
	authenticateAsync: jest.fn(),
	getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
	allowScreenCaptureAsync: jest.fn(),
	disableAppSwitcherProtectionAsync: jest.fn(),
	enableAppSwitcherProtectionAsync: jest.fn(),
	preventScreenCaptureAsync: jest.fn(),
}));

// Every value of the library's LocalAuthenticationError.
const RESULTS_BY_ERROR = {
	user_cancel: 'cancelled',
	app_cancel: 'cancelled',
	system_cancel: 'cancelled',
	not_enrolled: 'unavailable',
	not_available: 'unavailable',
	passcode_not_set: 'unavailable',
	authentication_failed: 'failed',
	invalid_context: 'failed',
	lockout: 'failed',
	no_space: 'failed',
	timeout: 'failed',
	unable_to_process: 'failed',
	unknown: 'failed',
	user_fallback: 'failed',
};

beforeEach(() => {
	jest.clearAllMocks();
	authenticateAsync.mockResolvedValue({ success: true });
	getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test('a successful prompt is authenticated', async () => {
	expect(await appLock.authenticate('Unlock')).toBe('authenticated');
});

test('the prompt keeps the default fallback to the passcode', async () => {
	await appLock.authenticate('Unlock');

	expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test.each(Object.entries(RESULTS_BY_ERROR))('the error %s is %s', async (error, expectedResult) => {
	authenticateAsync.mockResolvedValue({ success: false, error });

	expect(await appLock.authenticate('Unlock')).toBe(expectedResult);
});

test('an unknown error on a phone with nothing enrolled is unavailable', async () => {
	authenticateAsync.mockResolvedValue({ success: false, error: 'unknown: -1000, No passcode' });
	getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

	expect(await appLock.authenticate('Unlock')).toBe('unavailable');
});

test('a rejected prompt on a phone with a passcode is failed', async () => {
	authenticateAsync.mockRejectedValue(new Error('MissingActivity'));

	expect(await appLock.authenticate('Unlock')).toBe('failed');
});

test('a library that rejects every call is unavailable', async () => {
	authenticateAsync.mockRejectedValue(new Error('UnavailabilityError'));
	getEnrolledLevelAsync.mockRejectedValue(new Error('UnavailabilityError'));

	expect(await appLock.authenticate('Unlock')).toBe('unavailable');
});

test.each([
	['hidePreview', { ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }],
	['showPreview', { ios: disableAppSwitcherProtectionAsync, android: allowScreenCaptureAsync }],
])('%s calls the function of this platform', async (methodName, functionsByPlatform) => {
	await appLock[methodName]();

	expect(functionsByPlatform[Platform.OS]).toHaveBeenCalledTimes(1);
});
