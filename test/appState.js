import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

/** Replaces React Native's inert AppState mock with one that `setAppState` drives. */
export function installAppState() {
	AppState.currentState = 'active';
	AppState.addEventListener = (eventName, listener) => {
		if (eventName === 'change') listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	};
}

/** @param {'active' | 'inactive' | 'background'} state */
export async function setAppState(state) {
	AppState.currentState = state;
	await act(async () => [...listeners].forEach((listener) => listener(state)));
}

/** Sends the app to the background and brings it back, at the instant `now` if one is given. */
export async function resumeApp({ now } = {}) {
	await setAppState('background');
	if (now) jest.setSystemTime(now);
	await setAppState('active');
}
