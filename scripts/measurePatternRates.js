// Prints the tables in docs/patterns.md.
// Usage: node scripts/runModule.js scripts/measurePatternRates.js [journalCount] [firstSeed]
import { simulatePatternRates } from '@/dev/simulatePatternRates';

const WEEK_COUNTS = [4, 6, 12, 26];
const AUTOCORRELATIONS = [0, 0.3, 0.5, 0.7];

const EFFECT_SCENARIOS = {
	'Factor +2': { effects: { factor: 2 } },
	'Weekend +2': { effects: { weekend: 2 } },
	'Period +2': { effects: { period: 2 } },
	'Event +2': { effects: { event: 2 } },
	'Event −2': { effects: { event: -2 } },
	'Before period +2': { effects: { beforePeriod: 2 } },
	'Relax −2': { effects: { relax: -2 } },
	'Event −2, a third of the way in': { effects: { event: -2 }, eventPositions: [0.33] },
	'Event −3, period +2 and factor +2': { effects: { event: -3, period: 2, factor: 2 } },
	'Event −3, two more events 9 days away': {
		effects: { event: -3 },
		eventPositions: [0.5, 0.45, 0.55],
	},
	'Event −3, factors first used at the event': { effects: { event: -3 }, factorStartPosition: 0.5 },
	'Weekend +2, factors mostly at weekends': {
		effects: { weekend: 2 },
		factorProbability: 0.1,
		weekendFactorProbability: 0.7,
	},
	'Trend +4, no event': { effects: { trend: 4 }, eventPositions: [] },
	'Trend +4, an unrelated event in the middle': { effects: { trend: 4 } },
	'Factor +2 in 12 weeks': { effects: { factor: 2 }, weekCount: 12 },
};

const NOISE_SCENARIOS = {
	'About 70% of scores are 0': { meanScore: -1.5, standardDeviation: 4 },
	'About 85% are 0, with high spikes': { meanScore: -8, standardDeviation: 8 },
	'Symptoms correlate at 0.7': { symptomCorrelation: 0.7 },
	'Half of the days repeat the previous one': { repeatProbability: 0.5 },
	'40% of days logged': { loggedProbability: 0.4 },
	'Every day logged': { loggedProbability: 1 },
	'Factors come in streaks': { factorPersistence: 0.8 },
	'Factors mostly at weekends': { factorProbability: 0.1, weekendFactorProbability: 0.7 },
	'Factors first used halfway': { factorStartPosition: 0.5 },
	'A symptom activated late': { symptomStartPosition: 0.7 },
	'20 symptoms and 15 factors': { symptomCount: 20, factorCount: 15 },
	'Five events': { eventPositions: [0.25, 0.45, 0.5, 0.55, 0.75] },
	'Autocorrelation 0.9': { autocorrelation: 0.9 },
	'30% of the variance drifts over weeks': { autocorrelation: 0.3, driftShare: 0.3 },
};

const [journalCount = 2000, firstSeed = 1000000] = process.argv.slice(2).map(Number);
if (!Number.isInteger(journalCount) || journalCount < 1 || !Number.isInteger(firstSeed)) {
	console.error('journalCount must be a positive integer, and firstSeed an integer.');
	process.exit(2);
}

let nextSeed = firstSeed;

/** Every call uses new seeds, so the cells of the tables are independent. */
function simulateScenario(options) {
	const rates = simulatePatternRates({ ...options, journalCount, firstSeed: nextSeed });
	nextSeed += journalCount;
	return rates;
}

function formatRate(rate) {
	return `${(rate * 100).toFixed(1)}%`;
}

function printRow(cells) {
	console.log(`| ${cells.join(' | ')} |`);
}

function printHeader(cells) {
	console.log();
	printRow(cells);
	printRow(cells.map(() => '---'));
}

console.log(`${journalCount} journals per cell, seeds from ${firstSeed}`);

printHeader(['No effect', ...AUTOCORRELATIONS.map((value) => `Autocorrelation ${value}`)]);
for (const weekCount of WEEK_COUNTS) {
	const results = AUTOCORRELATIONS.map((autocorrelation) =>
		simulateScenario({ weekCount, autocorrelation }),
	);
	printRow([`${weekCount} weeks`, ...results.map(({ falseRate }) => formatRate(falseRate))]);
}

printHeader(['Real effect, in points', 'Found', 'Any other pattern']);
for (const [name, options] of Object.entries(EFFECT_SCENARIOS)) {
	const { detectionRates, falseRate } = simulateScenario(options);
	printRow([name, Object.values(detectionRates).map(formatRate).join(', '), formatRate(falseRate)]);
}

printHeader(['No effect, and', '12 weeks', '26 weeks']);
for (const [name, options] of Object.entries(NOISE_SCENARIOS)) {
	const results = [12, 26].map((weekCount) => simulateScenario({ ...options, weekCount }));
	printRow([name, ...results.map(({ falseRate }) => formatRate(falseRate))]);
}

printHeader(['No effect, every day logged', 'Autocorrelation 0.7']);
for (const weekCount of WEEK_COUNTS) {
	const { falseRate } = simulateScenario({ weekCount, autocorrelation: 0.7, loggedProbability: 1 });
	printRow([`${weekCount} weeks`, formatRate(falseRate)]);
}
