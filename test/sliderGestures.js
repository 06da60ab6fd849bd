import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TRACK_INSET } from '@/components/day/ScoreTrack';

import { advanceTime, getSlider } from './userActions';

const STEP_WIDTH = 30;
const TRACK_WIDTH = 10 * STEP_WIDTH + 2 * TRACK_INSET;

const getOffset = (score) => TRACK_INSET + score * STEP_WIDTH;

async function measureSlider(name) {
	fireEvent(getSlider(name), 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } });
	await advanceTime(1);
}

async function fireGesture(testId, events) {
	await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
	await advanceTime(1);
}

/** Taps the track above `score`, which may lie between steps or beyond the ends. */
export async function tapSlider(name, score) {
	await measureSlider(name);
	await fireGesture(`${name} tap`, [{ state: State.END, x: getOffset(score) }]);
}

/** Drags across `scores`, and finishes in `endState`. */
export async function dragSlider(name, scores, endState = State.END) {
	await measureSlider(name);
	await fireGesture(`${name} drag`, [
		{ state: State.BEGAN, x: getOffset(scores[0]) },
		...scores.map((score) => ({ state: State.ACTIVE, x: getOffset(score) })),
		{ state: endState, x: getOffset(scores.at(-1)) },
	]);
}

/** Sends raw state changes, for sequences that `fireGestureHandler` would complete by itself. */
async function emitStates(testId, states, score) {
	const { handlerTag } = getByGestureTestId(testId);
	for (const [index, state] of states.entries()) {
		const oldState = states[index - 1] ?? State.UNDETERMINED;
		const event = { handlerTag, state, oldState, x: getOffset(score) };
		await act(async () => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
	}
	await advanceTime(1);
}

/** Starts a drag above `score`, and leaves the finger down. */
export async function holdSlider(name, score) {
	await measureSlider(name);
	await emitStates(`${name} drag`, [State.BEGAN, State.ACTIVE], score);
}

/** What the native recognizers report when a touch on the slider turns into a scroll. */
export async function scrollFromSlider(name, score) {
	await measureSlider(name);
	await emitStates(`${name} drag`, [State.BEGAN, State.FAILED], score);
	await emitStates(`${name} tap`, [State.BEGAN, State.FAILED], score);
}
