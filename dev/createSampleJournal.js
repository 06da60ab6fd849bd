import { BUILT_IN_SYMPTOMS } from '@/constants/catalogs';
import { MAX_SCORE, MIN_SCORE } from '@/constants/limits';
import { addDays, getWeekdayIndex, listDates } from '@/lib/dates';
import { normalizeDayEntry } from '@/lib/dayEntries';

import { createRandom } from './createRandom';
import { CROWDED_SYMPTOM_NAMES, SAMPLE_NOTES, SAMPLE_QUESTIONS } from './sampleText';

const COMMON_SYMPTOM_IDS = ['hot-flashes', 'night-sweats', 'brain-fog', 'sleep-trouble', 'fatigue'];
const BASE_SCORES = { 'hot-flashes': 6.5, 'night-sweats': 4.5, 'sleep-trouble': 4.5 };
const DEFAULT_BASE_SCORE = 3.5;
const FACTOR_PROBABILITIES = { alcohol: 0.18, caffeine: 0.3, stress: 0.2, exercise: 0.3 };
const FLOWS_BY_DAY = ['medium', 'heavy', 'medium', 'light', 'light', 'spotting'];
const TREATMENT_AGE_DAYS = 45;
const MENSTRUAL_SPAN_DAYS = 7 * 365;

export const SAMPLE_JOURNALS = {
	empty: { dayCount: 0 },
	'1-day': { dayCount: 1 },
	'3-days': { dayCount: 3 },
	'6-months': { dayCount: 183 },
	'15-years': { dayCount: 5479 },
	crowded: { dayCount: 183, isCrowded: true },
};

const drawInteger = (random, min, max) => min + Math.floor(random.nextUniform() * (max - min + 1));
const clampScore = (value) => Math.min(MAX_SCORE, Math.max(MIN_SCORE, Math.round(value)));

/** Irregular periods, which stop after seven years. @returns {Map<string, string>} Flow by date. */
function createFlowsByDate(random, dates) {
	const flowsByDate = new Map();
	const endIndex = Math.min(dates.length, MENSTRUAL_SPAN_DAYS);
	for (let index = 9; index < endIndex; index += drawInteger(random, 23, 48)) {
		const flows = FLOWS_BY_DAY.slice(0, drawInteger(random, 3, FLOWS_BY_DAY.length));
		flows.forEach((flow, offset) => flowsByDate.set(dates[index + offset], flow));
	}
	return flowsByDate;
}

/** The effects that the sample contains, for the pattern cards to find. */
function calculateEffect(symptomId, { isTreated, period, factorIds }) {
	if (symptomId === 'hot-flashes' && isTreated) return -3;
	if (symptomId === 'night-sweats' && factorIds.includes('alcohol')) return 2.5;
	if (symptomId === 'sleep-trouble' && period) return 2.5;
	return 0;
}

function createDayEntries(random, dates, symptomIds, treatmentDate) {
	const flowsByDate = createFlowsByDate(random, dates);
	const deviations = Object.fromEntries(symptomIds.map((symptomId) => [symptomId, 0]));

	return dates.map((date, index) => {
		const day = {
			isTreated: treatmentDate !== null && date >= treatmentDate,
			period: flowsByDate.has(date),
			factorIds: Object.keys(FACTOR_PROBABILITIES).filter(
				(factorId) => random.nextUniform() < FACTOR_PROBABILITIES[factorId],
			),
		};
		// A slow swell over years, and a deviation of the day that all symptoms share.
		const sharedDeviation = 1.6 * Math.sin(index / 400) + 0.9 * random.nextNormal();
		const scores = {};
		for (const symptomId of symptomIds) {
			deviations[symptomId] = 0.5 * deviations[symptomId] + 1.1 * random.nextNormal();
			const baseScore = BASE_SCORES[symptomId] ?? DEFAULT_BASE_SCORE;
			const deviation = deviations[symptomId] + sharedDeviation;
			scores[symptomId] = clampScore(baseScore + deviation + calculateEffect(symptomId, day));
		}
		const hasNote = random.nextUniform() < 0.3;
		const note = hasNote ? SAMPLE_NOTES[drawInteger(random, 0, SAMPLE_NOTES.length - 1)] : '';
		const { period, factorIds } = day;
		return normalizeDayEntry({
			date,
			note,
			period,
			scores,
			factorIds,
			flow: flowsByDate.get(date),
		});
	});
}

function createTimelineEvents(dates, treatmentDate) {
	if (treatmentDate === null) return [];
	return [
		{ id: 'event-1', date: dates[40], title: 'Joined a swimming club', note: '' },
		{ id: 'event-2', date: treatmentDate, title: 'Started HRT patch', note: 'Twice a week.' },
	];
}

/**
 * A deterministic, realistic journal of the `dayCount` days that end yesterday, as options for
 * `seedJournal`. A journal of under a week ends today, so that it has something in every view.
 */
export function createSampleJournal({ today, dayCount, isCrowded = false, seed = 1 }) {
	const random = createRandom(seed);
	const isFirstWeek = dayCount < 7;
	const endDate = isFirstWeek ? today : addDays(today, -1);
	const dates = listDates(addDays(endDate, 1 - dayCount), endDate);
	const treatmentDate = dayCount > 100 ? addDays(today, -TREATMENT_AGE_DAYS) : null;
	const customSymptoms = isCrowded
		? CROWDED_SYMPTOM_NAMES.map((name, index) => ({ id: `custom-${index}`, name }))
		: [];
	const activeSymptomIds = isCrowded
		? [...BUILT_IN_SYMPTOMS, ...customSymptoms].map((symptom) => symptom.id)
		: COMMON_SYMPTOM_IDS;

	return {
		today,
		settings: { setupStartDate: dates[0] ?? today },
		activeSymptomIds,
		customSymptoms,
		dayEntries: createDayEntries(random, dates, activeSymptomIds, treatmentDate).filter(
			({ date, period }) =>
				isFirstWeek || period || date === endDate || random.nextUniform() < 0.88,
		),
		relaxSessions: dates
			.filter((date) => getWeekdayIndex(date) % 2 === 1 && random.nextUniform() < 0.6)
			.map((date) => ({ id: `relax-${date}`, date, durationSec: 180 })),
		timelineEvents: createTimelineEvents(dates, treatmentDate),
		appointmentQuestions: isFirstWeek
			? []
			: SAMPLE_QUESTIONS.map((text, index) => ({ id: `question-${index}`, text })),
	};
}
