import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 8000;

/**
 * @param {string} message
 * @param {{ tone?: 'default' | 'error', action?: { label: string, onPress: () => void } }} [options]
 */
function showToast(message, { tone = 'default', action } = {}) {
	Toast.show({
		type: 'message',
		// An action belongs within the thumb's reach; a plain message must not cover a main button.
		position: action ? 'bottom' : 'top',
		text1: message,
		props: { tone, action },
		visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
	});
	AccessibilityInfo.announceForAccessibility(message);
}

export function useShowToast() {
	return showToast;
}
