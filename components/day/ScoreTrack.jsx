import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MAX_SCORE } from '@/constants/limits';
import { useColors } from '@/hooks/useColors';
import { getScoreColorName } from '@/lib/scores';

/** The distance from each end of the track to the center of its outermost step. */
export const TRACK_INSET = 16;

const STEPS = Array.from({ length: MAX_SCORE + 1 }, (_, step) => step);
const RAIL_STYLE = { left: TRACK_INSET, right: TRACK_INSET };
const FILL_STYLE = { left: -TRACK_INSET, right: -TRACK_INSET / 2 };
const LAYER_STYLE = { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' };

const getStepOffset = (step) => `${(step / MAX_SCORE) * 100}%`;

/**
 * The graphic of a slider. `position` is a shared value on the score scale that the fill and the
 * thumb follow; both are hidden while `score` is null. A ring marks `previousScore`.
 */
export default function ScoreTrack({ score, previousScore, position }) {
	const colors = useColors();
	const isSet = score !== null;
	const bandColor = isSet ? colors[getScoreColorName(score)] : undefined;
	const getMarkColor = (step) => (isSet && step <= score ? colors.card : colors.mutedForeground);
	const fillStyle = useAnimatedStyle(() => ({ width: `${(position.get() / MAX_SCORE) * 100}%` }));
	const thumbStyle = useAnimatedStyle(() => ({ left: `${(position.get() / MAX_SCORE) * 100}%` }));

	return (
		<View className="pointer-events-none h-11 justify-center">
			<View className="h-[26px] rounded-full bg-muted" />
			<View className="absolute inset-y-0 justify-center" style={RAIL_STYLE}>
				{isSet && (
					<Animated.View style={[LAYER_STYLE, fillStyle]}>
						<View
							className="absolute h-[26px] rounded-full"
							style={{ ...FILL_STYLE, backgroundColor: bandColor }}
						/>
					</Animated.View>
				)}
				{STEPS.map((step) => (
					<View
						key={step}
						className="absolute -ml-0.5 h-1 w-1 rounded-full opacity-60"
						style={{ left: getStepOffset(step), backgroundColor: getMarkColor(step) }}
					/>
				))}
				{previousScore !== null && (
					<View
						className="absolute -ml-2 h-4 w-4 rounded-full border-[1.5px]"
						style={{ left: getStepOffset(previousScore), borderColor: getMarkColor(previousScore) }}
					/>
				)}
				{isSet && (
					<Animated.View style={[LAYER_STYLE, thumbStyle]}>
						<View
							className="-ml-[17px] h-[34px] w-[34px] rounded-full border-4 bg-card"
							style={{ borderColor: bandColor }}
						/>
					</Animated.View>
				)}
			</View>
		</View>
	);
}
