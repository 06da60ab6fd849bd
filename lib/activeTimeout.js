const PAUSED_APP_STATES = ['inactive', 'background'];

/**
 * Settles as `promise` does, or rejects after `timeoutMs` of time in which the app was active.
 *
 * @template T
 * @param {Promise<T>} promise
 * @param {{ timeoutMs: number, appState: object }} options `appState` is React Native's AppState.
 * @returns {Promise<T>}
 */
export function applyActiveTimeout(promise, { timeoutMs, appState }) {
	let remainingMs = timeoutMs;
	let timer = null;
	let subscription;

	function pauseTimer() {
		if (timer === null) return;
		clearTimeout(timer.id);
		remainingMs -= Date.now() - timer.startedAt;
		timer = null;
	}

	const timeoutPromise = new Promise((_resolve, reject) => {
		const rejectWithTimeout = () => reject(new Error(`No result within timeoutMs ${timeoutMs}`));

		function updateTimer(state) {
			pauseTimer();
			if (PAUSED_APP_STATES.includes(state)) return;
			timer = { id: setTimeout(rejectWithTimeout, remainingMs), startedAt: Date.now() };
		}

		subscription = appState.addEventListener('change', updateTimer);
		updateTimer(appState.currentState);
	});

	return Promise.race([promise, timeoutPromise]).finally(() => {
		pauseTimer();
		subscription.remove();
	});
}
