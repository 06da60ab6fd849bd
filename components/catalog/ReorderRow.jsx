import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	LinearTransition,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const MOVE_DURATION_MS = 180;
/** Less than a scroll view's own threshold, so that the handle wins. */
const DRAG_ACTIVATION_DISTANCE = 2;

/** `onDrop` receives the distance that the handle was dragged, and `onStep` receives -1 or 1. */
export default function ReorderRow({ name, isFirst, isLast, onLayout, onDrop, onStep }) {
	const dragOffset = useSharedValue(0);
	const rowStyle = useAnimatedStyle(() => ({ zIndex: dragOffset.get() === 0 ? 0 : 1 }));
	const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

	const dragGesture = Gesture.Pan()
		.withTestId(`${name} reorder`)
		.minDistance(DRAG_ACTIVATION_DISTANCE)
		.onUpdate((event) => dragOffset.set(event.translationY))
		.onEnd((event, isSuccessful) => {
			dragOffset.set(withTiming(0, { duration: MOVE_DURATION_MS }));
			if (isSuccessful) scheduleOnRN(onDrop, event.translationY);
		});

	return (
		<Animated.View
			layout={LinearTransition.duration(MOVE_DURATION_MS)}
			onLayout={onLayout}
			style={rowStyle}
		>
			<Animated.View style={dragStyle}>
				<Card className="flex-row items-center border border-border py-0 pl-0 pr-2">
					<GestureDetector gesture={dragGesture}>
						<View
							collapsable={false}
							className="min-h-14 w-12 items-center justify-center self-stretch"
						>
							<Icon as={GripVertical} colorName="mutedForeground" />
						</View>
					</GestureDetector>
					<Text weight="medium" className="flex-1 py-2">
						{name}
					</Text>
					<IconButton
						label={`Move ${name} up`}
						icon={ArrowUp}
						isDisabled={isFirst}
						onPress={() => onStep(-1)}
					/>
					<IconButton
						label={`Move ${name} down`}
						icon={ArrowDown}
						isDisabled={isLast}
						onPress={() => onStep(1)}
					/>
				</Card>
			</Animated.View>
		</Animated.View>
	);
}
