import fs from 'node:fs';
import path from 'node:path';

import { EXHALE_DURATION_MS, INHALE_DURATION_MS } from '@/constants/relax';

const HEADER_LENGTH = 44;
const SAMPLE_RATE_OFFSET = 24;
const MAX_SAMPLE = 32767;
const EDGE_SAMPLE_COUNT = 80;

function readWav(name) {
	const buffer = fs.readFileSync(path.join(__dirname, `../../assets/audio/${name}.wav`));
	const samples = Array.from(
		{ length: (buffer.length - HEADER_LENGTH) / 2 },
		(_, index) => buffer.readInt16LE(HEADER_LENGTH + index * 2) / MAX_SAMPLE,
	);
	return { samples, durationMs: (1000 * samples.length) / buffer.readUInt32LE(SAMPLE_RATE_OFFSET) };
}

const findPeak = (values) => values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
const listDifferences = (values) => values.slice(1).map((value, index) => value - values[index]);

describe.each([
	['inhale', INHALE_DURATION_MS],
	['exhale', EXHALE_DURATION_MS],
])('the %s tone', (name, phaseDurationMs) => {
	const { samples, durationMs } = readWav(name);

	test('starts and ends in silence', () => {
		const edgeSamples = [
			...samples.slice(0, EDGE_SAMPLE_COUNT),
			...samples.slice(-EDGE_SAMPLE_COUNT),
		];
		expect(findPeak(edgeSamples)).toBeLessThan(0.001);
	});

	test('has no discontinuity, which the second difference would show', () => {
		expect(findPeak(listDifferences(listDifferences(samples)))).toBeLessThan(0.03);
	});

	test('is audible and far from clipping', () => {
		expect(findPeak(samples)).toBeGreaterThan(0.2);
		expect(findPeak(samples)).toBeLessThan(0.5);
	});

	test('ends before its phase does', () => {
		expect(durationMs).toBeLessThan(phaseDurationMs);
	});
});
