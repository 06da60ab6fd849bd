import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findIntervalIndex } from '@/lib/chartLayout';

/** A touch that moves this far is a scrub if horizontal, and a scroll if vertical. */
const TOUCH_SLOP = 8;
const MAX_TAP_DURATION_MS = 3000;

/** Calls `onSelect` with the index of the interval under a tap or a horizontal drag. */
export default function ScrubArea({ plot, onSelect, children }) {
	const scrubbedIndex = useSharedValue(null);

	const trackScrub = (event) => {
		'worklet';
		const index = findIntervalIndex(plot, event.x);
		if (index === scrubbedIndex.get()) return;
		scrubbedIndex.set(index);
		scheduleOnRN(onSelect, index);
	};

	const scrubGesture = Gesture.Pan()
		.withTestId('chart scrub')
		.enabled(plot !== null)
		.maxPointers(1)
		.activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
		.failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
		.onStart(trackScrub)
		.onUpdate(trackScrub)
		.onEnd(() => {
			'worklet';
			scrubbedIndex.set(null);
		});

	const tapGesture = Gesture.Tap()
		.withTestId('chart tap')
		.enabled(plot !== null)
		.maxDistance(TOUCH_SLOP)
		.maxDuration(MAX_TAP_DURATION_MS)
		.onEnd((event, isSuccessful) => {
			'worklet';
			if (isSuccessful) scheduleOnRN(onSelect, findIntervalIndex(plot, event.x));
		});

	return (
		<GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)}>
			<View collapsable={false} className="flex-1">
				{children}
			</View>
		</GestureDetector>
	);
}
