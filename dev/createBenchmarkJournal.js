import { BUILT_IN_FACTORS, BUILT_IN_SYMPTOMS } from '@/constants/catalogs';
import { addDays } from '@/lib/dates';
import { normalizeDayEntry } from '@/lib/dayEntries';

import { createRandom } from './createRandom';
import { SAMPLE_NOTES } from './sampleText';

const NOTE_LENGTH = 200;
const CYCLE_LENGTH_DAYS = 29;

function createNote(random) {
	let note = '';
	while (note.length < NOTE_LENGTH) {
		note += `${SAMPLE_NOTES[Math.floor(random.nextUniform() * SAMPLE_NOTES.length)]} `;
	}
	return note.slice(0, NOTE_LENGTH);
}

/**
 * A journal with twelve scores and a 200-character note on every day, as options for `seedJournal`.
 * It is generated backwards from `today`, so journals of every length share their recent days.
 */
export function createBenchmarkJournal({ today, yearCount, seed = 1 }) {
	const random = createRandom(seed);
	const drawScore = () => Math.floor(random.nextUniform() * 11);
	const dayEntries = Array.from({ length: Math.round(yearCount * 365.25) }, (_, ageDays) => {
		const date = addDays(today, -ageDays);
		return normalizeDayEntry({
			id: date,
			date,
			note: createNote(random),
			period: (ageDays + 10) % CYCLE_LENGTH_DAYS < 5,
			updatedAt: `${date}T20:00:00.000Z`,
			scores: Object.fromEntries(BUILT_IN_SYMPTOMS.map(({ id }) => [id, drawScore()])),
			factorIds: BUILT_IN_FACTORS.map(({ id }) => id).filter(() => random.nextUniform() < 0.2),
		});
	}).reverse();

	return {
		today,
		activeSymptomIds: BUILT_IN_SYMPTOMS.map(({ id }) => id),
		dayEntries,
		relaxSessions: dayEntries
			.filter(({ scores }) => scores.anxiety > 7)
			.map(({ date }) => ({ id: `relax-${date}`, date, durationSec: 180 })),
		timelineEvents: [{ id: 'event', date: addDays(today, -60), title: 'New dose', note: '' }],
	};
}
