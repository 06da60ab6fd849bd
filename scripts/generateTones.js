// Synthesizes the Relax Mode tones in assets/audio/ as 16-bit mono WAV files.
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/audio');
const SAMPLE_RATE_HZ = 16000;
const BYTES_PER_SAMPLE = 2;
const HEADER_LENGTH = 44;
const MAX_SAMPLE = 32767;
const ATTACK_DURATION_SEC = 0.25;
const GAIN = 0.4;

// A fifth apart, and high enough for a phone's speaker. Each ends before its phase does.
const TONES = {
	inhale: { frequencyHz: 523.25, durationSec: 2.5 },
	exhale: { frequencyHz: 349.23, durationSec: 3 },
};

// Overtones decay faster than the fundamental, as a bell's do.
const HARMONICS = [
	{ ratio: 1, amplitude: 0.8, decayPerSec: 0.5 },
	{ ratio: 2, amplitude: 0.15, decayPerSec: 1.5 },
	{ ratio: 3, amplitude: 0.05, decayPerSec: 2.5 },
];

/** Starts and ends at 0 with zero slope, so that neither edge clicks. */
function calculateEnvelope(timeSec, durationSec) {
	const linearLevel = Math.min(
		timeSec / ATTACK_DURATION_SEC,
		(durationSec - timeSec) / (durationSec - ATTACK_DURATION_SEC),
	);
	return (1 - Math.cos(Math.PI * linearLevel)) / 2;
}

function createSamples({ frequencyHz, durationSec }) {
	return Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) => {
		const timeSec = index / SAMPLE_RATE_HZ;
		const angle = 2 * Math.PI * frequencyHz * timeSec;
		const wave = HARMONICS.reduce(
			(sum, { ratio, amplitude, decayPerSec }) =>
				sum + amplitude * Math.exp(-decayPerSec * timeSec) * Math.sin(ratio * angle),
			0,
		);
		return Math.round(MAX_SAMPLE * GAIN * calculateEnvelope(timeSec, durationSec) * wave);
	});
}

function encodeWav(samples) {
	const dataLength = samples.length * BYTES_PER_SAMPLE;
	const buffer = Buffer.alloc(HEADER_LENGTH + dataLength);
	buffer.write('RIFF', 0);
	buffer.writeUInt32LE(buffer.length - 8, 4);
	buffer.write('WAVEfmt ', 8);
	buffer.writeUInt32LE(16, 16); // Format chunk length
	buffer.writeUInt16LE(1, 20); // PCM
	buffer.writeUInt16LE(1, 22); // Channel count
	buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
	buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
	buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
	buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
	buffer.write('data', 36);
	buffer.writeUInt32LE(dataLength, 40);
	samples.forEach((sample, index) =>
		buffer.writeInt16LE(sample, HEADER_LENGTH + index * BYTES_PER_SAMPLE),
	);
	return buffer;
}

for (const [name, tone] of Object.entries(TONES)) {
	fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(createSamples(tone)));
}
