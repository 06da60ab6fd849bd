import * as fc from 'fast-check';

import { createSyntheticJournal } from '@/dev/createSyntheticJournal';
import { simulatePatternRates } from '@/dev/simulatePatternRates';
import { countDaysUntilPatterns, findPatterns, getPatternRange } from '@/lib/patterns';
import { calculateMeanScore, collectScores } from '@/lib/scores';
import { assertProperty } from '@/test/assertProperty';

const pointsArbitrary = fc.constantFrom(0, -4, 4);
const journalArbitrary = fc
	.record({
		seed: fc.nat(),
		weekCount: fc.integer({ min: 1, max: 30 }),
		loggedProbability: fc.constantFrom(0.4, 0.8, 1),
		meanScore: fc.constantFrom(0, 5, 10),
		standardDeviation: fc.constantFrom(0, 1, 3),
		symptomCount: fc.constant(2),
		weekendFactorProbability: fc.constantFrom(0.25, 1),
		eventPositions: fc.array(fc.constantFrom(0, 0.3, 0.5, 0.55, 0.8), { maxLength: 4 }),
		effects: fc.record({
			period: pointsArbitrary,
			weekend: pointsArbitrary,
			factor: pointsArbitrary,
			event: pointsArbitrary,
			trend: pointsArbitrary,
		}),
	})
	.map(createSyntheticJournal);

function assertForJournals(checkJournal) {
	assertProperty(fc.property(journalArbitrary, checkJournal), { runCount: 60 });
}

describe('findPatterns on any journal', () => {
	it('does not depend on the order of its input', () => {
		assertForJournals((journal) => {
			const reversedJournal = {
				today: journal.today,
				relaxSessions: [...journal.relaxSessions].reverse(),
				timelineEvents: [...journal.timelineEvents].reverse(),
				dayEntries: [...journal.dayEntries].reverse().map((dayEntry) => ({
					...dayEntry,
					scores: Object.fromEntries(Object.entries(dayEntry.scores).reverse()),
					factorIds: [...dayEntry.factorIds].reverse(),
				})),
			};
			expect(findPatterns(reversedJournal)).toEqual(findPatterns(journal));
		});
	});

	it('displays means that differ by at least one point in the reported direction', () => {
		assertForJournals((journal) => {
			for (const { exposed, baseline, difference } of findPatterns(journal)) {
				expect(exposed.meanScore - baseline.meanScore).toBeCloseTo(difference);
				expect(Math.abs(difference)).toBeGreaterThanOrEqual(1);
			}
		});
	});

	it('displays the plain mean of the scores since a split date', () => {
		assertForJournals((journal) => {
			const shifts = findPatterns(journal).filter(({ splitDate }) => splitDate);
			for (const { symptomId, splitDate, exposed } of shifts) {
				const laterEntries = journal.dayEntries.filter(({ date }) => date >= splitDate);
				const scores = collectScores(laterEntries, symptomId);
				expect(exposed).toEqual({ meanScore: calculateMeanScore(scores), dayCount: scores.length });
			}
		});
	});

	it('lists the largest difference first', () => {
		assertForJournals((journal) => {
			const magnitudes = findPatterns(journal).map(({ difference }) => Math.abs(difference));
			expect(magnitudes).toEqual([...magnitudes].sort((first, second) => second - first));
		});
	});

	it('reports only finite z-scores', () => {
		assertForJournals((journal) => {
			for (const { zScore } of findPatterns(journal)) expect(Number.isFinite(zScore)).toBe(true);
		});
	});

	it('never reports both an event and a trend for one symptom', () => {
		assertForJournals((journal) => {
			const types = findPatterns(journal)
				.filter(({ symptomId }) => symptomId === 'symptom-0')
				.map(({ type }) => type);
			expect(types).not.toEqual(expect.arrayContaining(['event', 'trend']));
		});
	});

	it('uses no entry from before the range', () => {
		assertForJournals((journal) => {
			const { startDate } = getPatternRange(journal.today);
			const dayEntries = journal.dayEntries.filter(({ date }) => date >= startDate);
			expect(findPatterns({ ...journal, dayEntries })).toEqual(findPatterns(journal));
		});
	});

	it('finds nothing while more days are needed', () => {
		assertForJournals((journal) => {
			if (countDaysUntilPatterns(journal) > 0) expect(findPatterns(journal)).toEqual([]);
		});
	});
});

// These samples are small, to catch regressions. scripts/measurePatternRates.js measures the rates.
describe('findPatterns rates', () => {
	it.each([6, 12, 26])('shows a pattern in at most 5%% of %i-week noise journals', (weekCount) => {
		const options = { firstSeed: 5000, journalCount: 300, weekCount, autocorrelation: 0.7 };
		expect(simulatePatternRates(options).falseRate).toBeLessThanOrEqual(0.05);
	});

	it.each([
		['factor', 0.9],
		['weekend', 0.9],
		['period', 0.6],
		['event', 0.6],
	])('finds a 2-point %s effect at a rate of at least %d', (type, minRate) => {
		const options = { firstSeed: 6000, journalCount: 150, effects: { [type]: 2 } };
		expect(simulatePatternRates(options).detectionRates[type]).toBeGreaterThanOrEqual(minRate);
	});
});
