import { applyActiveTimeout } from '@/lib/activeTimeout';

const TIMEOUT_MS = 1000;

function createAppState(currentState) {
	const listeners = new Set();
	return {
		currentState,
		listeners,
		emitChange: (state) => listeners.forEach((listener) => listener(state)),
		addEventListener(_eventName, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
	};
}

function startUnsettledCall(initialState) {
	const appState = createAppState(initialState);
	const onTimeout = jest.fn();
	applyActiveTimeout(new Promise(() => {}), { timeoutMs: TIMEOUT_MS, appState }).catch(onTimeout);
	return { appState, onTimeout };
}

beforeEach(() => jest.useFakeTimers());

test('a result leaves no timer and no listener', async () => {
	const appState = createAppState('active');

	const result = await applyActiveTimeout(Promise.resolve(7), { timeoutMs: TIMEOUT_MS, appState });

	expect([result, jest.getTimerCount(), appState.listeners.size]).toEqual([7, 0, 0]);
});

test.each(['active', 'unknown'])('a call that starts while %s times out', async (state) => {
	const { onTimeout } = startUnsettledCall(state);

	await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

	expect(onTimeout).toHaveBeenCalled();
});

test.each(['inactive', 'background'])('time in the state %s does not count', async (state) => {
	const { appState, onTimeout } = startUnsettledCall('active');
	await jest.advanceTimersByTimeAsync(600);
	appState.emitChange(state);
	await jest.advanceTimersByTimeAsync(60000);
	appState.emitChange('active');

	await jest.advanceTimersByTimeAsync(399);
	expect(onTimeout).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	expect(onTimeout).toHaveBeenCalled();
});
