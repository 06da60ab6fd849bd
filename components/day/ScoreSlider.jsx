import { useEffect, useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AdjustableView } from '@/components/ui/adjustable-view';
import { createHorizontalPan, createStationaryTap } from '@/components/ui/gestures';
import { MAX_SCORE, MIN_SCORE } from '@/constants/limits';

import ScoreTrack, { TRACK_INSET } from './ScoreTrack';

const SPRING_CONFIG = { duration: 160, dampingRatio: 1 };

function clampScore(score) {
	'worklet';
	return Math.min(MAX_SCORE, Math.max(MIN_SCORE, score));
}

function convertOffsetToScore(offset, trackWidth) {
	'worklet';
	return clampScore(
		Math.round(((offset - TRACK_INSET) / (trackWidth - 2 * TRACK_INSET)) * MAX_SCORE),
	);
}

/**
 * A 0–10 slider whose `score` may be null. A drag calls `onPreview` at each step and `onCommit`
 * when it ends or is cancelled; a tap or a screen-reader action calls only `onCommit`.
 */
export default function ScoreSlider({
	label,
	valueText,
	score,
	previousScore,
	isDisabled,
	onPreview,
	onCommit,
}) {
	const [trackWidth, setTrackWidth] = useState(null);
	// A touch cannot be converted to a score until the track has been measured.
	const isTouchEnabled = !isDisabled && trackWidth !== null;
	const draggedScore = useSharedValue(null);
	const position = useSharedValue(score ?? MIN_SCORE);

	// During a drag the UI thread moves the thumb, and `score` trails it.
	useEffect(() => {
		if (draggedScore.get() === null) position.set(withSpring(score ?? MIN_SCORE, SPRING_CONFIG));
	}, [score, draggedScore, position]);

	const trackDrag = (event) => {
		'worklet';
		const nextScore = convertOffsetToScore(event.x, trackWidth);
		if (nextScore === draggedScore.get()) return;
		draggedScore.set(nextScore);
		position.set(withSpring(nextScore, SPRING_CONFIG));
		scheduleOnRN(onPreview, nextScore);
	};

	const dragGesture = createHorizontalPan()
		.withTestId(`${label} drag`)
		.enabled(isTouchEnabled)
		.onStart(trackDrag)
		.onUpdate(trackDrag)
		.onEnd(() => {
			'worklet';
			const finalScore = draggedScore.get();
			draggedScore.set(null);
			scheduleOnRN(onCommit, finalScore);
		});

	const tapGesture = createStationaryTap()
		.withTestId(`${label} tap`)
		.enabled(isTouchEnabled)
		.onEnd((event, isSuccessful) => {
			'worklet';
			if (isSuccessful) scheduleOnRN(onCommit, convertOffsetToScore(event.x, trackWidth));
		});

	function adjustScore(step) {
		if (isDisabled) return;
		if (score !== null) onCommit(clampScore(score + step));
		else if (step > 0) onCommit(MIN_SCORE);
	}

	return (
		<GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
			<AdjustableView
				aria-label={label}
				aria-disabled={isDisabled}
				aria-valuemin={MIN_SCORE}
				aria-valuemax={MAX_SCORE}
				aria-valuenow={score ?? undefined}
				aria-valuetext={valueText}
				onAdjust={adjustScore}
				onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
				collapsable={false}
			>
				<ScoreTrack score={score} previousScore={previousScore} position={position} />
			</AdjustableView>
		</GestureDetector>
	);
}
