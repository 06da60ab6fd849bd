import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

const TOP_OFFSET = 8;
/** Clears the tab bar and a floating add button. */
const BOTTOM_OFFSET = 84;
const TOAST_SHADOW = { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.22)' };

function ToastCard({ isVisible, text1: message, props: { tone, action }, hide }) {
	// The library keeps the last toast mounted off screen, where a screen reader could reach it.
	if (!isVisible) return null;

	function handleActionPress() {
		hide();
		action.onPress();
	}

	const isError = tone === 'error';
	return (
		<View className="w-full max-w-content px-4">
			<View
				style={TOAST_SHADOW}
				className="min-h-14 flex-row items-center gap-3 rounded-card border border-border bg-card py-1.5 pl-4 pr-2"
			>
				<Icon as={isError ? CircleAlert : Info} colorName={isError ? 'destructive' : 'primary'} />
				<Text variant="secondary" weight="medium" className="flex-1 py-1.5 pr-2">
					{message}
				</Text>
				{action && (
					<Button variant="link" size="small" label={action.label} onPress={handleActionPress} />
				)}
			</View>
		</View>
	);
}

const TOAST_CONFIG = { message: (params) => <ToastCard {...params} /> };

/** Draws the toasts of `useShowToast`. */
export function ToastHost() {
	const { top, bottom } = useSafeAreaInsets();
	return (
		<Toast
			config={TOAST_CONFIG}
			type="message"
			topOffset={top + TOP_OFFSET}
			bottomOffset={bottom + BOTTOM_OFFSET}
		/>
	);
}
