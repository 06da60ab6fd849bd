import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createHorizontalPan, createStationaryTap } from '@/components/ui/gestures';
import { findIntervalIndex } from '@/lib/chartLayout';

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

	const scrubGesture = createHorizontalPan()
		.withTestId('chart scrub')
		.enabled(plot !== null)
		.onStart(trackScrub)
		.onUpdate(trackScrub)
		.onEnd(() => {
			'worklet';
			scrubbedIndex.set(null);
		});

	const tapGesture = createStationaryTap()
		.withTestId('chart tap')
		.enabled(plot !== null)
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
