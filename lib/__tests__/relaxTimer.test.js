import * as fc from 'fast-check';

import { createRelaxTimer } from '@/lib/relaxTimer';
import { assertProperty } from '@/test/assertProperty';

const START_OPTIONS = { durationSec: 60, date: '2027-01-14', startedAt: '2027-01-14T09:00:00Z' };

function startTimer() {
	jest.useFakeTimers({ now: 0 });
	const sessionsById = new Map();
	const onChange = jest.fn();
	const timer = createRelaxTimer({
		getTimeMs: () => Date.now(),
		onChange,
		saveSession({ id = `session-${sessionsById.size}`, ...fields }) {
			sessionsById.set(id, fields);
			return id;
		},
	});
	timer.start(START_OPTIONS);
	return {
		timer,
		getState: () => onChange.mock.lastCall[0],
		listDurations: () => [...sessionsById.values()].map((session) => session.durationSec),
	};
}

afterEach(() => jest.useRealTimers());

test.each([
	[29999, []],
	[30000, [30]],
])('ending at %i ms stores the durations %j', (elapsedMs, expectedDurations) => {
	const { timer, listDurations } = startTimer();
	jest.advanceTimersByTime(elapsedMs);
	timer.end();
	expect(listDurations()).toEqual(expectedDurations);
});

test('elapsed time follows the clock when ticks are late', () => {
	const { getState } = startTimer();
	jest.setSystemTime(40000);
	jest.advanceTimersByTime(1000);
	expect(getState().elapsedMs).toBe(41000);
});

test('a late tick never stores more than the planned duration', () => {
	const { listDurations } = startTimer();
	jest.setSystemTime(500000);
	jest.advanceTimersByTime(1000);
	expect(listDurations()).toEqual([60]);
});

test('a second start does not restart the session', () => {
	const { timer, getState } = startTimer();
	jest.advanceTimersByTime(5000);
	timer.start(START_OPTIONS);
	jest.advanceTimersByTime(1000);
	expect(getState().elapsedMs).toBe(6000);
});

test('a session after a reset is stored separately', () => {
	const { timer, listDurations } = startTimer();
	jest.advanceTimersByTime(60000);
	timer.reset();
	timer.start(START_OPTIONS);
	jest.advanceTimersByTime(45000);
	timer.end();
	expect(listDurations()).toEqual([60, 45]);
});

test('any sequence of pauses stores the running time at most once', () => {
	const durationMsArbitrary = fc.integer({ min: 0, max: 25000 });
	const intervalsArbitrary = fc.array(fc.tuple(durationMsArbitrary, durationMsArbitrary), {
		maxLength: 8,
	});
	assertProperty(
		fc.property(intervalsArbitrary, (intervals) => {
			const { timer, listDurations } = startTimer();
			for (const [runningMs, pausedMs] of intervals) {
				jest.advanceTimersByTime(runningMs);
				timer.pause();
				jest.advanceTimersByTime(pausedMs);
				timer.resume();
			}
			timer.end();

			const totalMs = intervals.reduce((sum, [runningMs]) => sum + runningMs, 0);
			const expectedSec = Math.min(60, Math.floor(totalMs / 1000));
			expect(listDurations()).toEqual(expectedSec >= 30 ? [expectedSec] : []);
		}),
	);
});
