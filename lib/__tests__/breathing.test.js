import * as fc from 'fast-check';

import {
	formatCountdown,
	formatDuration,
	getBreathLevel,
	getBreathPhase,
	getCircleStyle,
} from '@/lib/breathing';
import { assertProperty } from '@/test/assertProperty';

const elapsedMsArbitrary = fc.integer({ min: 0, max: 300000 });

test.each([
	[0, 'inhale'],
	[3999, 'inhale'],
	[4000, 'exhale'],
	[9999, 'exhale'],
	[10000, 'inhale'],
])('the phase at %i ms is %s', (elapsedMs, expectedPhase) => {
	expect(getBreathPhase(elapsedMs)).toBe(expectedPhase);
});

test('the level rises during an inhale and falls during an exhale', () => {
	assertProperty(
		fc.property(elapsedMsArbitrary, (elapsedMs) => {
			const isRising = getBreathLevel(elapsedMs + 1) > getBreathLevel(elapsedMs);
			expect(isRising).toBe(getBreathPhase(elapsedMs) === 'inhale');
		}),
	);
});

test('the circle changes size and not opacity', () => {
	expect([getCircleStyle(0, false), getCircleStyle(4000, false)]).toEqual([
		{ scale: 0.55, opacity: 1 },
		{ scale: 1, opacity: 1 },
	]);
});

test('with Reduce Motion, the circle changes opacity and not size', () => {
	expect([getCircleStyle(0, true), getCircleStyle(4000, true)]).toEqual([
		{ scale: 1, opacity: 0.3 },
		{ scale: 1, opacity: 1 },
	]);
});

test.each([
	[0, '0:00', '0 seconds'],
	[1, '0:01', '1 second'],
	[60, '1:00', '1 minute'],
	[125, '2:05', '2 minutes and 5 seconds'],
])('%i seconds are written as %s and as %s', (durationSec, countdownText, durationText) => {
	expect(formatCountdown(durationSec)).toBe(countdownText);
	expect(formatDuration(durationSec)).toBe(durationText);
});
