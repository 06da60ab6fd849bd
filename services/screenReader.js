import { AccessibilityInfo } from 'react-native';

export const screenReader = {
	/** Moves VoiceOver's or TalkBack's cursor to a mounted native view. */
	moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
