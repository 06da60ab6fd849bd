import { EXHALE_DURATION_MS, INHALE_DURATION_MS } from '@/constants/relax';

import { SECONDS_PER_MINUTE } from './dates';
import { formatCount, formatList } from './text';

const BREATH_DURATION_MS = INHALE_DURATION_MS + EXHALE_DURATION_MS;
const MIN_SCALE = 0.55;
const MIN_OPACITY = 0.3;

/** @returns {'inhale' | 'exhale'} The phase at `elapsedMs` into a session. */
export function getBreathPhase(elapsedMs) {
	return elapsedMs % BREATH_DURATION_MS < INHALE_DURATION_MS ? 'inhale' : 'exhale';
}

/** @returns {number} From 0, fully exhaled, to 1, fully inhaled, eased at both ends. */
export function getBreathLevel(elapsedMs) {
	'worklet';
	const offsetMs = elapsedMs % BREATH_DURATION_MS;
	const linearLevel =
		offsetMs < INHALE_DURATION_MS
			? offsetMs / INHALE_DURATION_MS
			: (BREATH_DURATION_MS - offsetMs) / EXHALE_DURATION_MS;
	return (1 - Math.cos(Math.PI * linearLevel)) / 2;
}

/**
 * @returns {{ scale: number, opacity: number }} The breathing circle at `elapsedMs`. It changes
 * size, or opacity if `isMotionReduced`.
 */
export function getCircleStyle(elapsedMs, isMotionReduced) {
	'worklet';
	const level = getBreathLevel(elapsedMs);
	return isMotionReduced
		? { scale: 1, opacity: MIN_OPACITY + (1 - MIN_OPACITY) * level }
		: { scale: MIN_SCALE + (1 - MIN_SCALE) * level, opacity: 1 };
}

function splitDuration(durationSec) {
	return {
		minuteCount: Math.floor(durationSec / SECONDS_PER_MINUTE),
		secondCount: durationSec % SECONDS_PER_MINUTE,
	};
}

/** @returns {string} For example `1:05`. */
export function formatCountdown(durationSec) {
	const { minuteCount, secondCount } = splitDuration(durationSec);
	return `${minuteCount}:${String(secondCount).padStart(2, '0')}`;
}

/** @returns {string} For example `45 seconds`, `3 minutes` or `1 minute and 5 seconds`. */
export function formatDuration(durationSec) {
	const { minuteCount, secondCount } = splitDuration(durationSec);
	return formatList(
		[
			minuteCount > 0 && formatCount(minuteCount, 'minute'),
			(secondCount > 0 || minuteCount === 0) && formatCount(secondCount, 'second'),
		].filter(Boolean),
	);
}
