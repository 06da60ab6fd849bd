import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Advances the fake clock, and runs the timers, promises and renders that fall due. */
export async function advanceTime(durationMs) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function performAction(action) {
	// A promise that the handler returns is not awaited: it may need the clock or a render to settle.
	await act(async () => {
		action();
	});
	await advanceTime(0);
}

export function pressControl(name, role = 'button') {
	const control = screen.getByRole(role, { name });
	return performAction(() => fireEvent.press(control));
}

export function openTab(name) {
	return pressControl(name, 'tab');
}

/** Follows a deep link while the app is open. */
export function openUrl(url) {
	return performAction(() => router.navigate(url));
}

/** Replaces the whole text of the input named `label`. */
export function typeText(label, text) {
	const input = screen.getByLabelText(label);
	return performAction(() => fireEvent.changeText(input, text));
}

export async function dragVertically(gestureTestId, translationY) {
	const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationY }));
	await performAction(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
	await advanceTime(1);
}

export function getSlider(name) {
	return screen.getByRole('adjustable', { name });
}

/** @param {'increment' | 'decrement'} actionName */
export function adjustSlider(name, actionName) {
	const slider = getSlider(name);
	return performAction(() =>
		fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
	);
}

/** Scores an unset slider as a screen reader does: the first increment sets 0. */
export async function setScore(name, score) {
	for (let step = 0; step <= score; step++) await adjustSlider(name, 'increment');
}
