import { Canvas, Circle, Group, Path, RadialGradient } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { View } from 'react-native';
import {
	cancelAnimation,
	Easing,
	ReduceMotion,
	useDerivedValue,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';

import { INHALE_DURATION_MS } from '@/constants/relax';
import { useColorSchemeName } from '@/context/ColorSchemeProvider';
import { useColors } from '@/hooks/useColors';
import { getCircleStyle } from '@/lib/breathing';

const RING_WIDTH = 3.5;
/** Keys of constants/colors.js. */
const HIGHLIGHT_COLOR_NAMES = { light: 'accent', dark: 'foreground' };

/** @returns {string} An SVG path around the origin, clockwise from the top. */
function createRingPath(radius) {
	const arc = `A${radius} ${radius} 0 0 1`;
	return `M0 ${-radius} ${arc} 0 ${radius} ${arc} 0 ${-radius}`;
}

/** A shared value that counts from `offsetMs` to `durationMs` on the UI thread while `isRunning`. */
function useAnimatedElapsedMs({ offsetMs, durationMs, isRunning }) {
	const elapsedMs = useSharedValue(offsetMs);

	useEffect(() => {
		elapsedMs.set(offsetMs);
		if (!isRunning) return;
		elapsedMs.set(
			withTiming(durationMs, {
				duration: durationMs - offsetMs,
				easing: Easing.linear,
				// This is a clock, which Reduce Motion would otherwise skip to its end.
				reduceMotion: ReduceMotion.Never,
			}),
		);
		return () => cancelAnimation(elapsedMs);
	}, [elapsedMs, offsetMs, durationMs, isRunning]);

	return elapsedMs;
}

/**
 * The breathing circle inside a progress ring; see `RelaxTimerState` in lib/relaxTimer.js. With
 * only `size`, it is still and fully inhaled, and the ring is empty.
 */
export default function BreathingCircle({
	size,
	offsetMs = INHALE_DURATION_MS,
	durationMs,
	isRunning = false,
}) {
	const colors = useColors();
	const highlightColor = colors[HIGHLIGHT_COLOR_NAMES[useColorSchemeName()]];
	const isMotionReduced = useReducedMotion();
	const elapsedMs = useAnimatedElapsedMs({ offsetMs, durationMs, isRunning });
	const transform = useDerivedValue(() => [
		{ scale: getCircleStyle(elapsedMs.get(), isMotionReduced).scale },
	]);
	const opacity = useDerivedValue(() => getCircleStyle(elapsedMs.get(), isMotionReduced).opacity);
	const progress = useDerivedValue(() => (durationMs ? elapsedMs.get() / durationMs : 0));

	const radius = size / 2 - RING_WIDTH;
	const coreRadius = radius * 0.64;
	const ring = { path: createRingPath(radius), style: 'stroke', strokeWidth: RING_WIDTH };

	return (
		<View aria-hidden>
			<Canvas style={{ width: size, height: size }}>
				<Group transform={[{ translateX: size / 2 }, { translateY: size / 2 }]}>
					<Path {...ring} color={colors.border} />
					<Path {...ring} color={colors.primary} strokeCap="round" end={progress} />
					<Group transform={transform} opacity={opacity}>
						<Circle cx={0} cy={0} r={radius * 0.9} color={colors.primary} opacity={0.08} />
						<Circle cx={0} cy={0} r={radius * 0.77} color={colors.primary} opacity={0.14} />
						<Circle cx={0} cy={0} r={coreRadius} color={colors.scoreLow} />
						<Circle cx={0} cy={0} r={coreRadius} opacity={0.55}>
							<RadialGradient
								c={{ x: -0.25 * coreRadius, y: -0.35 * coreRadius }}
								r={1.45 * coreRadius}
								colors={[highlightColor, colors.scoreLow]}
							/>
						</Circle>
					</Group>
				</Group>
			</Canvas>
		</View>
	);
}
