import { countDaysBetween } from './dates';
import { calculateZScores } from './patternRegression';

const MIN_DIFFERENCE = 1;
/** Events closer together than this describe the same shift. */
const MIN_EVENT_SEPARATION_DAYS = 28;
/** A regression with fewer scores per predictor would fit noise. */
const MIN_SCORES_PER_PREDICTOR = 7;
/** The evidence that a trend needs, with the events held fixed, to be preferred to them. */
const MIN_TREND_Z_SCORE_OVER_EVENTS = 2;

const isEvent = ({ subject }) => subject.type === 'event';
const isTrend = ({ subject }) => subject.type === 'trend';

/** The difference weighted by the group sizes. It ranks candidates; it is not a test. */
function calculateSeparation({ difference, exposed, baseline }) {
	return Math.abs(difference) / Math.sqrt(1 / exposed.dayCount + 1 / baseline.dayCount);
}

function areNeighboringEvents(first, second) {
	if (!isEvent(first) || !isEvent(second)) return false;
	const separationDays = countDaysBetween(first.subject.splitDate, second.subject.splitDate);
	return Math.abs(separationDays) < MIN_EVENT_SEPARATION_DAYS;
}

/** @returns {object[]} The candidates worth testing, best separated first. */
function screenCandidates(candidates, series) {
	const rankedCandidates = candidates
		.filter(({ difference }) => Math.abs(difference) >= MIN_DIFFERENCE)
		.sort((first, second) => calculateSeparation(second) - calculateSeparation(first));
	const accepted = [];
	for (const candidate of rankedCandidates) {
		if (!accepted.some((other) => areNeighboringEvents(candidate, other))) accepted.push(candidate);
	}
	return accepted.slice(0, Math.floor(series.scores.length / MIN_SCORES_PER_PREDICTOR));
}

function createPredictor(candidate, { entryIndexes }) {
	// A trend is tested as a straight line, which tells a steady change from a step at an event.
	if (isTrend(candidate)) return entryIndexes.map((_, index) => index / entryIndexes.length);

	// A day in neither group takes the predictor's mean, where it favors neither group.
	const { exposures, exposed, baseline } = candidate;
	const exposedShare = exposed.dayCount / (exposed.dayCount + baseline.dayCount);
	return entryIndexes.map((entryIndex) => Number(exposures[entryIndex] ?? exposedShare));
}

/** Sets each candidate's `zScore`, which is negative if the fit contradicts the displayed means. */
function testCandidates(candidates, series) {
	if (candidates.length === 0) return [];
	const predictors = candidates.map(({ predictor }) => predictor);
	const zScores = calculateZScores(series, predictors);
	return candidates.map((candidate, index) => ({
		...candidate,
		zScore: zScores[index] * Math.sign(candidate.difference),
	}));
}

/** @returns {object[]} The candidates to drop before the next fit; none when all may be reported. */
function findRejectedCandidates(candidates) {
	const trend = candidates.find(isTrend);
	const events = candidates.filter(isEvent);
	if (trend && events.length > 0) {
		const eventZScores = events.map(({ zScore }) => zScore);
		const isSteadyChange = trend.zScore > Math.max(MIN_TREND_Z_SCORE_OVER_EVENTS, ...eventZScores);
		return isSteadyChange ? events : [trend];
	}

	// Only the weakest goes: two overlapping candidates both fail until one of them is dropped.
	return candidates
		.filter(({ zScore, criticalZScore }) => zScore < criticalZScore)
		.sort((first, second) => first.zScore - second.zScore)
		.slice(0, 1);
}

/**
 * Backward elimination: fits one symptom's candidates together and drops candidates until every
 * remaining one is significant with the others held fixed.
 *
 * @param {import('./patternCandidates').Candidate[]} candidates
 * @param {import('./patternCandidates').Series} series
 * @param {(type: string) => number} getCriticalZScore
 * @returns {(import('./patternCandidates').Candidate & { zScore: number })[]}
 */
export function selectSignificantCandidates(candidates, series, getCriticalZScore) {
	let remaining = screenCandidates(candidates, series).map((candidate) => ({
		...candidate,
		predictor: createPredictor(candidate, series),
		criticalZScore: getCriticalZScore(candidate.subject.type),
	}));
	while (true) {
		const tested = testCandidates(remaining, series);
		const rejected = findRejectedCandidates(tested);
		if (rejected.length === 0) return tested;
		remaining = tested.filter((candidate) => !rejected.includes(candidate));
	}
}
