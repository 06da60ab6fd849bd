import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/context/ServicesProvider';
import { cn } from '@/lib/classNames';

import { PressableRow } from './row';

const THUMB_TRAVEL = 20;

/** The graphic of a switch. The pressable around it carries the role and the state. */
function SwitchIndicator({ isChecked }) {
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: 160 }) }],
	}));

	return (
		<View
			className={cn(
				'h-8 w-[52px] items-start justify-center rounded-full px-[3px]',
				isChecked ? 'bg-primary' : 'bg-border',
			)}
		>
			<Animated.View style={thumbStyle}>
				<View className="h-[26px] w-[26px] rounded-full bg-white" />
			</Animated.View>
		</View>
	);
}

/** A row that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ isChecked, onChange, title, subtitle, ...props }) {
	const { haptics } = useServices();

	function handlePress() {
		haptics.playTick();
		onChange(!isChecked);
	}

	return (
		<PressableRow
			role="switch"
			aria-label={title}
			aria-checked={isChecked}
			accessibilityHint={subtitle}
			title={title}
			subtitle={subtitle}
			onPress={handlePress}
			{...props}
		>
			<SwitchIndicator isChecked={isChecked} />
		</PressableRow>
	);
}
