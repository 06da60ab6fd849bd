import { View } from 'react-native';

const STEPS_BY_ACTION = { increment: 1, decrement: -1 };
// Unless activation is handled, a screen reader's double tap becomes a real tap at the center.
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];
const ignoreActivation = () => {};

/** One control to a screen reader, whose swipes call `onAdjust` with 1 or -1. */
export function AdjustableView({ onAdjust, ...props }) {
	function handleAction({ nativeEvent: { actionName } }) {
		if (actionName in STEPS_BY_ACTION) onAdjust(STEPS_BY_ACTION[actionName]);
	}

	return (
		<View
			accessible
			accessibilityRole="adjustable"
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={handleAction}
			onAccessibilityTap={ignoreActivation}
			{...props}
		/>
	);
}
