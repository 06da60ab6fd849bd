import { MAX_SCORE, MIN_SCORE } from '@/constants/limits';
import { addDays, DAYS_PER_WEEK, getWeekdayIndex, listDates } from '@/lib/dates';
import { BEFORE_PERIOD_DAY_COUNT } from '@/lib/patterns';

import { createRandom } from './createRandom';

const PERIOD_LENGTH_DAYS = 5;
const MIN_CYCLE_LENGTH_DAYS = 24;
const MAX_CYCLE_LENGTH_DAYS = 35;
const RELAX_PROBABILITY = 0.25;
const DRIFT_AUTOCORRELATION = 0.95;

// A "position" is a point in the journal, from 0 (the first day) to 1 (today).
const DEFAULT_OPTIONS = {
	today: '2027-01-14',
	weekCount: 26,
	loggedProbability: 0.8,
	/** The probability that a day repeats the previous day's scores, like "Same as yesterday". */
	repeatProbability: 0,
	symptomCount: 5,
	/** The position from which `symptom-0` is scored. */
	symptomStartPosition: 0,
	/** The mean and standard deviation apply before scores are rounded and clamped to 0–10. */
	meanScore: 4.5,
	standardDeviation: 2,
	autocorrelation: 0.5,
	symptomCorrelation: 0,
	/** The share of the variance that comes from a drift over weeks. */
	driftShare: 0,
	factorCount: 4,
	factorProbability: 0.25,
	/** Replaces `factorProbability` on Saturdays and Sundays. */
	weekendFactorProbability: undefined,
	/** The probability that a factor keeps the previous day's state. */
	factorPersistence: 0,
	/** The position from which factors are recorded. */
	factorStartPosition: 0,
	eventPositions: [0.5],
	/**
	 * Points added to `symptom-0`, by pattern type. `factor` applies to `factor-0`, `event` to
	 * `event-0`, and `trend` is the change from the first day to today.
	 */
	effects: {},
};

/** @returns {number[]} A stationary AR(1) series with mean 0 and variance 1. */
function createNoise(random, length, autocorrelation) {
	const innovationScale = Math.sqrt(1 - autocorrelation ** 2);
	let value = random.nextNormal();
	return Array.from({ length }, () => {
		value = autocorrelation * value + innovationScale * random.nextNormal();
		return value;
	});
}

/** @returns {number[]} A series with variance 1, of which `secondShare` comes from `second`. */
function mixNoise(first, second, secondShare) {
	return first.map(
		(value, index) => Math.sqrt(1 - secondShare) * value + Math.sqrt(secondShare) * second[index],
	);
}

function createSymptomNoises(random, dayCount, options) {
	const createDriftingNoise = () => {
		const noise = createNoise(random, dayCount, options.autocorrelation);
		if (options.driftShare === 0) return noise;
		const drift = createNoise(random, dayCount, DRIFT_AUTOCORRELATION);
		return mixNoise(noise, drift, options.driftShare);
	};
	const sharedNoise = createDriftingNoise();
	return Array.from({ length: options.symptomCount }, () =>
		mixNoise(createDriftingNoise(), sharedNoise, options.symptomCorrelation),
	);
}

/** @returns {{ period: boolean, beforePeriod: boolean }[]} One item per day. */
function createCyclePhases(random, dayCount) {
	const lengthChoiceCount = MAX_CYCLE_LENGTH_DAYS - MIN_CYCLE_LENGTH_DAYS + 1;
	const offsetDays = Math.floor(random.nextUniform() * MIN_CYCLE_LENGTH_DAYS);
	const phases = [];
	while (phases.length < offsetDays + dayCount) {
		const lengthDays = MIN_CYCLE_LENGTH_DAYS + Math.floor(random.nextUniform() * lengthChoiceCount);
		for (let cycleDay = 0; cycleDay < lengthDays; cycleDay++) {
			phases.push({
				period: cycleDay < PERIOD_LENGTH_DAYS,
				beforePeriod: cycleDay >= lengthDays - BEFORE_PERIOD_DAY_COUNT,
			});
		}
	}
	return phases.slice(offsetDays);
}

/** @returns {string[][]} The factor ids of each day. */
function createFactorIds(random, weekendFlags, options) {
	const { factorProbability, weekendFactorProbability = factorProbability } = options;
	const allIds = Array.from({ length: options.factorCount }, (_, index) => `factor-${index}`);
	let currentIds = [];
	return weekendFlags.map((isWeekend) => {
		currentIds = allIds.filter((factorId) =>
			random.nextUniform() < options.factorPersistence
				? currentIds.includes(factorId)
				: random.nextUniform() < (isWeekend ? weekendFactorProbability : factorProbability),
		);
		return currentIds;
	});
}

function calculateEffect(effects, exposuresByType) {
	return Object.entries(effects).reduce(
		(sum, [type, points]) => sum + points * Number(exposuresByType[type]),
		0,
	);
}

function createScores(noises, dayIndex, firstSymptomEffect, { meanScore, standardDeviation }) {
	return Object.fromEntries(
		noises.map((noise, symptomIndex) => {
			const effect = symptomIndex === 0 ? firstSymptomEffect : 0;
			const score = Math.round(meanScore + effect + standardDeviation * noise[dayIndex]);
			return [`symptom-${symptomIndex}`, Math.min(Math.max(score, MIN_SCORE), MAX_SCORE)];
		}),
	);
}

function createRelaxSession(date) {
	const startedAt = `${date}T12:00:00.000Z`;
	return { id: `session-${date}`, date, startedAt, durationSec: 180, completed: true };
}

/**
 * Creates a journal whose true effects are known, for measuring `findPatterns`.
 *
 * @param {{ seed: number } & Partial<typeof DEFAULT_OPTIONS>} overrides
 * @returns {{ dayEntries: object[], relaxSessions: object[], timelineEvents: object[], today: string }}
 */
export function createSyntheticJournal({ seed, ...overrides }) {
	const options = { ...DEFAULT_OPTIONS, ...overrides };
	const { today } = options;
	const random = createRandom(seed);
	const dates = listDates(addDays(today, 1 - options.weekCount * DAYS_PER_WEEK), today);
	const weekendFlags = dates.map((date) => getWeekdayIndex(date) >= 5);
	const noises = createSymptomNoises(random, dates.length, options);
	const cyclePhases = createCyclePhases(random, dates.length);
	const factorIdsByDay = createFactorIds(random, weekendFlags, options);
	const relaxFlags = dates.map(() => random.nextUniform() < RELAX_PROBABILITY);
	const timelineEvents = options.eventPositions.map((position, index) => ({
		id: `event-${index}`,
		date: dates[Math.round(position * (dates.length - 1))],
		title: `Treatment ${index + 1}`,
		note: '',
	}));

	const dayEntries = [];
	dates.forEach((date, dayIndex) => {
		if (random.nextUniform() >= options.loggedProbability) return;
		const position = dayIndex / (dates.length - 1);
		const effect = calculateEffect(options.effects, {
			...cyclePhases[dayIndex],
			weekend: weekendFlags[dayIndex],
			factor: factorIdsByDay[dayIndex].includes('factor-0'),
			relax: relaxFlags[dayIndex],
			event: date >= timelineEvents[0]?.date,
			trend: position,
		});
		const isRepeated = dayEntries.length > 0 && random.nextUniform() < options.repeatProbability;
		const scores = isRepeated
			? { ...dayEntries.at(-1).scores }
			: createScores(noises, dayIndex, effect, options);
		if (position < options.symptomStartPosition) delete scores['symptom-0'];
		dayEntries.push({
			id: `entry-${date}`,
			date,
			note: '',
			period: cyclePhases[dayIndex].period,
			updatedAt: `${date}T20:00:00.000Z`,
			scores,
			factorIds: position < options.factorStartPosition ? [] : factorIdsByDay[dayIndex],
		});
	});

	const relaxSessions = dates.filter((_, index) => relaxFlags[index]).map(createRelaxSession);
	return { dayEntries, relaxSessions, timelineEvents, today };
}
