import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];
// The prompt falls back to the passcode, so these errors mean that it has no method left.
const UNAVAILABILITY_ERRORS = ['not_enrolled', 'passcode_not_set', 'not_available'];

async function isEnrolled() {
	const level = await getEnrolledLevelAsync().catch(() => SecurityLevel.NONE);
	return level > SecurityLevel.NONE;
}

/** The phone's own biometrics and passcode, and its protection of the app switcher's preview. */
export const appLock = {
	/**
	 * @param {string} promptMessage
	 * @returns {Promise<'authenticated' | 'cancelled' | 'failed' | 'unavailable'>} Never rejects.
	 * `unavailable` means that the phone has no way to identify its owner.
	 */
	async authenticate(promptMessage) {
		const { success, error } = await authenticateAsync({ promptMessage }).catch(() => ({
			success: false,
		}));
		if (success) return 'authenticated';
		if (CANCELLATION_ERRORS.includes(error)) return 'cancelled';
		if (UNAVAILABILITY_ERRORS.includes(error)) return 'unavailable';
		return (await isEnrolled()) ? 'failed' : 'unavailable';
	},

	/** On Android, a hidden preview also blocks screenshots. */
	hidePreview() {
		return Platform.OS === 'ios'
			? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
			: preventScreenCaptureAsync();
	},

	showPreview() {
		return Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync();
	},
};
