import { MIN_SCORE } from '@/constants/limits';

import { isBlank } from './text';

/** @returns {object} A `DayEntry` for `date` with nothing logged. It is never stored. */
export function createEmptyDayEntry(date) {
	return { id: date, date, note: '', period: false, scores: {} };
}

/** @returns {boolean} Whether the entry has no score, note, period or factor. */
export function isDayEntryEmpty({ scores, note, period, factorIds = [] }) {
	return Object.keys(scores).length === 0 && isBlank(note) && !period && factorIds.length === 0;
}

/**
 * @returns {object} The entry in its stored form: a blank note is empty, `flow` exists only on a
 * period day, and `factorIds` exists only when it has items.
 */
export function normalizeDayEntry({ flow, factorIds, ...dayEntry }) {
	return {
		...dayEntry,
		note: isBlank(dayEntry.note) ? '' : dayEntry.note,
		...(dayEntry.period && flow ? { flow } : {}),
		...(factorIds?.length > 0 ? { factorIds } : {}),
	};
}

/** @returns {object} A copy of the entry with `scores` merged in; a null score is removed. */
export function applyScores(dayEntry, scores) {
	const mergedScores = { ...dayEntry.scores, ...scores };
	for (const symptomId of Object.keys(scores)) {
		if (scores[symptomId] === null) delete mergedScores[symptomId];
	}
	return { ...dayEntry, scores: mergedScores };
}

/** @returns {object} A copy of the entry with `factorId` added or removed. */
export function applyFactor(dayEntry, factorId, isPresent) {
	const otherIds = (dayEntry.factorIds ?? []).filter((id) => id !== factorId);
	return { ...dayEntry, factorIds: isPresent ? [...otherIds, factorId] : otherIds };
}

export function hasScore(dayEntry, symptomId) {
	return dayEntry?.scores[symptomId] !== undefined;
}

export function hasFactor(dayEntry, factorId) {
	return dayEntry?.factorIds?.includes(factorId) ?? false;
}

function listUnscoredIds(dayEntry, symptoms) {
	return symptoms
		.filter((symptom) => symptom.active && !hasScore(dayEntry, symptom.id))
		.map((symptom) => symptom.id);
}

/** @returns {Record<string, number>} The previous day's score for each unscored active symptom. */
export function getCopiedScores(dayEntry, previousDayEntry, symptoms) {
	return Object.fromEntries(
		listUnscoredIds(dayEntry, symptoms)
			.filter((symptomId) => hasScore(previousDayEntry, symptomId))
			.map((symptomId) => [symptomId, previousDayEntry.scores[symptomId]]),
	);
}

/** @returns {Record<string, number>} A score of 0 for each unscored active symptom. */
export function getZeroScores(dayEntry, symptoms) {
	return Object.fromEntries(listUnscoredIds(dayEntry, symptoms).map((id) => [id, MIN_SCORE]));
}

/**
 * @returns {Record<string, null>} The removals that undo `filledScores`. A score that the user has
 * changed since the fill is kept.
 */
export function getUndoScores(dayEntry, filledScores) {
	return Object.fromEntries(
		Object.keys(filledScores)
			.filter((symptomId) => dayEntry?.scores[symptomId] === filledScores[symptomId])
			.map((symptomId) => [symptomId, null]),
	);
}
