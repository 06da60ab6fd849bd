import { findPatterns } from '@/lib/patterns';

import { createSyntheticJournal } from './createSyntheticJournal';

function isRealPattern({ type, symptomId, factorId, eventId, difference }, effects) {
	return (
		symptomId === 'symptom-0' &&
		Math.sign(difference) === Math.sign(effects[type] ?? 0) &&
		(type !== 'factor' || factorId === 'factor-0') &&
		(type !== 'event' || eventId === 'event-0')
	);
}

/**
 * Runs `findPatterns` on `journalCount` synthetic journals with consecutive seeds.
 *
 * @param {{ firstSeed: number, journalCount: number }} options The remaining options go to
 * `createSyntheticJournal`.
 * @returns {{ falseRate: number, detectionRates: Record<string, number> }} The share of journals
 * with any pattern that is not in `effects`, and for each type in `effects` the share that has it.
 */
export function simulatePatternRates({ firstSeed, journalCount, ...journalOptions }) {
	const { effects = {} } = journalOptions;
	const patternsByJournal = Array.from({ length: journalCount }, (_, index) =>
		findPatterns(createSyntheticJournal({ ...journalOptions, seed: firstSeed + index })),
	);
	const calculateRate = (predicate) =>
		patternsByJournal.filter((patterns) => patterns.some(predicate)).length / journalCount;

	return {
		falseRate: calculateRate((pattern) => !isRealPattern(pattern, effects)),
		detectionRates: Object.fromEntries(
			Object.keys(effects).map((type) => [
				type,
				calculateRate((pattern) => pattern.type === type && isRealPattern(pattern, effects)),
			]),
		),
	};
}
