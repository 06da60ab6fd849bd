import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	FadeIn,
	FadeOut,
	FadeInDown,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useOverlayRegistration } from '@/context/OverlayProvider';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { IconButton } from './button';
import { OverlayTitle } from './overlay-title';
import { ScrollBody } from './scroll-body';

const DISMISS_DISTANCE = 100;
const TOP_MARGIN = 12;
const FILL_STYLE = { flex: 1 };

/** The backdrop, header and drag gesture of a `Sheet`. */
export function SheetFrame({ title, footer, onDismiss, children }) {
	const insets = useSafeAreaInsets();
	const { isCovered } = useOverlayRegistration();
	const dragOffset = useSharedValue(0);
	const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
	useHardwareBack(onDismiss);

	const dragGesture = Gesture.Pan()
		.withTestId('sheet-drag')
		.activeOffsetY(10)
		.onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
		.onEnd((event) => {
			dragOffset.set(withSpring(0));
			if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
		});

	return (
		<Animated.View
			aria-hidden={isCovered}
			entering={FadeIn.duration(150)}
			exiting={FadeOut.duration(150)}
			style={StyleSheet.absoluteFill}
		>
			<Pressable aria-hidden onPress={onDismiss} className="absolute inset-0 bg-black/50" />
			<Animated.View
				// A short travel: the keyboard handler measures a focused field only once, even mid-entry.
				entering={FadeInDown.duration(200)}
				style={[FILL_STYLE, { marginTop: insets.top + TOP_MARGIN }]}
			>
				<Animated.View style={[FILL_STYLE, dragStyle]}>
					<View
						role="dialog"
						aria-modal
						aria-label={title}
						onAccessibilityEscape={onDismiss}
						className="w-full max-w-content flex-1 self-center overflow-hidden rounded-t-[28px] bg-background"
					>
						<GestureDetector gesture={dragGesture}>
							<View collapsable={false} className="px-4 pb-1 pt-2">
								<View className="h-1 w-9 self-center rounded-full bg-border" />
								<View className="mt-1 flex-row items-center gap-3">
									<OverlayTitle className="flex-1 pl-1">{title}</OverlayTitle>
									<IconButton label="Close" icon={X} onPress={onDismiss} />
								</View>
							</View>
						</GestureDetector>
						<ScrollBody footer={footer} bottomInset={insets.bottom}>
							{children}
						</ScrollBody>
					</View>
				</Animated.View>
			</Animated.View>
		</Animated.View>
	);
}
