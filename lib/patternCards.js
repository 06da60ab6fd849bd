import { COMPARISON_WEEK_COUNT } from './eventComparison';
import { BEFORE_PERIOD_DAY_COUNT, PATTERN_WEEK_COUNT } from './patterns';
import { calculateDayMean, calculateMeanScore, rankSymptoms } from './scores';
import { formatList } from './text';

/**
 * @typedef {object} PatternCard
 * @property {string} key
 * @property {string} sentence
 * @property {string | null} scope Explains days that differ from those of other cards or pages.
 * @property {string | null} inactiveLabel Names the symptom or factor if it is turned off.
 * @property {{ label: string, meanScore: number, dayCount: number }} baseline
 * @property {{ label: string, meanScore: number, dayCount: number }} exposed
 */

// Each sentence is "<symptom> scored higher <condition>". The past tense suits a singular and a
// plural name alike, and the quotation marks let a factor or an event be any phrase.
const WORDING_BY_TYPE = {
	period: () => ({ condition: 'on period days', exposedLabel: 'Period' }),
	beforePeriod: () => ({
		condition: `in the ${BEFORE_PERIOD_DAY_COUNT} days before a period`,
		exposedLabel: 'Just before',
	}),
	weekend: () => ({
		condition: 'on weekends',
		baselineLabel: 'Weekdays',
		exposedLabel: 'Weekends',
	}),
	factor: ({ factor }) => ({
		condition: `on days you logged “${factor.name}”`,
		scope: 'Counted from the first day you logged it.',
		baselineLabel: 'Without',
		exposedLabel: 'With',
	}),
	relax: () => ({
		condition: 'on days with a Relax session',
		scope: 'Counted from your first session.',
		baselineLabel: 'Without',
		exposedLabel: 'With',
	}),
	event: ({ event }) => ({
		condition: `after “${event.title}”`,
		scope: `Covers all ${PATTERN_WEEK_COUNT} weeks; its own page compares up to ${COMPARISON_WEEK_COUNT} on each side.`,
		baselineLabel: 'Before',
		exposedLabel: 'Since',
	}),
	trend: ({ splitDate }, { formatDate }) => ({
		condition: `from ${formatDate(splitDate)} on`,
		baselineLabel: 'Before',
		exposedLabel: 'Since',
	}),
};

function hasAllReferences({ type, symptom, factor, event }) {
	return Boolean(symptom && (type !== 'factor' || factor) && (type !== 'event' || event));
}

function createCard(pattern, dateFormatter) {
	const { type, symptom, factor, event, difference, baseline, exposed } = pattern;
	const wording = WORDING_BY_TYPE[type](pattern, dateFormatter);
	const inactiveNames = [symptom, factor]
		.filter((item) => item && !item.active)
		.map(({ name }) => name);
	return {
		key: [type, symptom.id, factor?.id, event?.id].join('/'),
		sentence: `${symptom.name} scored ${difference > 0 ? 'higher' : 'lower'} ${wording.condition}`,
		scope: wording.scope ?? null,
		inactiveLabel: inactiveNames.length > 0 ? `Inactive: ${formatList(inactiveNames)}` : null,
		baseline: { ...baseline, label: wording.baselineLabel ?? 'Other' },
		exposed: { ...exposed, label: wording.exposedLabel },
	};
}

/**
 * @param {object} options
 * @param {import('./patterns').Pattern[]} options.patterns
 * @returns {PatternCard[]} In the order of `patterns`, except that those about an inactive symptom
 * or factor come last, and those about a deleted one are left out.
 */
export function listPatternCards({ patterns, symptoms, factors, timelineEvents, dateFormatter }) {
	const cards = patterns
		.map((pattern) => ({
			...pattern,
			symptom: symptoms.find(({ id }) => id === pattern.symptomId),
			factor: factors.find(({ id }) => id === pattern.factorId),
			event: timelineEvents.find(({ id }) => id === pattern.eventId),
		}))
		.filter(hasAllReferences)
		.map((pattern) => createCard(pattern, dateFormatter));
	return [
		...cards.filter(({ inactiveLabel }) => inactiveLabel === null),
		...cards.filter(({ inactiveLabel }) => inactiveLabel !== null),
	];
}

/**
 * @param {object[]} dayEntries Oldest first.
 * @returns {{ date: string, meanScore: number } | null} The latest of the days with the lowest mean;
 * null until two days differ.
 */
export function findEasiestDay(dayEntries) {
	const scoredEntries = dayEntries.filter((dayEntry) => calculateDayMean(dayEntry) !== null);
	const dayMeans = scoredEntries.map(calculateDayMean);
	if (new Set(dayMeans).size < 2) return null;

	const { date, scores } = scoredEntries[dayMeans.lastIndexOf(Math.min(...dayMeans))];
	return { date, meanScore: calculateMeanScore(Object.values(scores)) };
}

/**
 * @returns {{ symptom: object, meanScore: number, scoredDayCount: number } | null} The first of
 * `rankSymptoms`; null until some score is above 0.
 */
export function findHighestSymptom(dayEntries, symptoms) {
	return rankSymptoms(dayEntries, symptoms).find(({ meanScore }) => meanScore > 0) ?? null;
}
