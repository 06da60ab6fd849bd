// The two gestures of a horizontal control inside a scrolling screen. Their callbacks need an
// explicit 'worklet' directive, because Babel recognizes only chains that start with `Gesture`.
import { Gesture } from 'react-native-gesture-handler';

/** A touch that moves this far is a drag if horizontal, and a scroll if vertical. */
const TOUCH_SLOP = 8;
/** A slow press is still a tap. */
const MAX_TAP_DURATION_MS = 3000;

export function createHorizontalPan() {
	return Gesture.Pan()
		.maxPointers(1)
		.activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
		.failOffsetY([-TOUCH_SLOP, TOUCH_SLOP]);
}

export function createStationaryTap() {
	return Gesture.Tap().maxDistance(TOUCH_SLOP).maxDuration(MAX_TAP_DURATION_MS);
}
