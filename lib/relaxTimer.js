import { MIN_SAVED_DURATION_SEC } from '@/constants/relax';

const MILLISECONDS_PER_SECOND = 1000;

/**
 * @typedef {object} RelaxTimerState
 * @property {'idle' | 'running' | 'paused' | 'ended'} status
 * @property {number} durationMs The planned length.
 * @property {number} elapsedMs As of the latest whole second, pause or end.
 * @property {number} offsetMs `elapsedMs` as of the latest change of `status`.
 */

export const IDLE_STATE = { status: 'idle', durationMs: 0, elapsedMs: 0, offsetMs: 0 };

/** @returns {{ elapsedSec: number, remainingSec: number, isCompleted: boolean, isKept: boolean }} */
export function getSessionProgress({ elapsedMs, durationMs }) {
	const elapsedSec = Math.floor(elapsedMs / MILLISECONDS_PER_SECOND);
	return {
		elapsedSec,
		remainingSec: durationMs / MILLISECONDS_PER_SECOND - elapsedSec,
		isCompleted: elapsedMs === durationMs,
		isKept: elapsedSec >= MIN_SAVED_DURATION_SEC,
	};
}

/**
 * Times one Relax session after another. A long enough session is saved, under one id, each time
 * that it stops running, so a paused session needs no further write however it is left.
 *
 * @param {object} dependencies
 * @param {() => number} dependencies.getTimeMs A monotonic clock.
 * @param {(session: object) => string} dependencies.saveSession Upserts by id, and returns the id.
 * @param {(state: RelaxTimerState) => void} dependencies.onChange
 */
export function createRelaxTimer({ getTimeMs, saveSession, onChange }) {
	let state = IDLE_STATE;
	let session;
	let resumeTimeMs;
	let timeoutId;

	function updateState(fields) {
		state = { ...state, ...fields };
		onChange(state);
	}

	function measureElapsedMs() {
		return Math.min(state.durationMs, state.offsetMs + getTimeMs() - resumeTimeMs);
	}

	function stopRunning(status) {
		clearTimeout(timeoutId);
		const elapsedMs = measureElapsedMs();
		const { elapsedSec, isCompleted, isKept } = getSessionProgress({ ...state, elapsedMs });
		if (isKept) {
			session.id = saveSession({ ...session, durationSec: elapsedSec, completed: isCompleted });
		}
		updateState({ status: isCompleted ? 'ended' : status, elapsedMs, offsetMs: elapsedMs });
	}

	function scheduleTick() {
		const delayMs = MILLISECONDS_PER_SECOND - (state.elapsedMs % MILLISECONDS_PER_SECOND);
		timeoutId = setTimeout(handleTick, Math.ceil(delayMs));
	}

	function handleTick() {
		const elapsedMs = measureElapsedMs();
		if (elapsedMs === state.durationMs) {
			stopRunning('ended');
		} else {
			updateState({ elapsedMs });
			scheduleTick();
		}
	}

	function startRunning(fields) {
		resumeTimeMs = getTimeMs();
		updateState({ ...fields, status: 'running' });
		scheduleTick();
	}

	return {
		/** @param {{ durationSec: number, date: string, startedAt: string }} options */
		start({ durationSec, date, startedAt }) {
			if (state.status !== 'idle') return;
			session = { date, startedAt };
			startRunning({ durationMs: durationSec * MILLISECONDS_PER_SECOND });
		},

		pause() {
			if (state.status === 'running') stopRunning('paused');
		},

		resume() {
			if (state.status === 'paused') startRunning({});
		},

		end() {
			if (state.status === 'running') stopRunning('ended');
			if (state.status === 'paused') updateState({ status: 'ended' });
		},

		reset() {
			if (state.status === 'ended') updateState(IDLE_STATE);
		},
	};
}
