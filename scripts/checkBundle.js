// Exports the production app for iOS and Android into dist/, and fails if a bundle contains
// development code or outgrows its budget.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'];
const NON_PRODUCT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;
const MAX_IOS_BYTECODE_SIZE = 5.8e6;
// React Native ships no Hermes compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles() {
	const args = ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['-p', platform])];
	if (!CAN_COMPILE_BYTECODE) args.push('--no-bytecode');
	execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
		cwd: REPOSITORY_ROOT,
		stdio: 'inherit',
	});
}

/** @returns {string[]} What is wrong with the bundle of `platform`. */
function findProblems(platform) {
	const { fileMetadata } = JSON.parse(
		fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')),
	);
	const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
	const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
	const { size } = fs.statSync(bundlePath);
	console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB`);

	const problems = sources
		.filter((source) => NON_PRODUCT_SOURCE_PATTERN.test(source))
		.map((source) => `The ${platform} bundle contains ${source}.`);
	// Proves that source paths have the form that the pattern above expects.
	if (!sources.some((source) => /^\/?services\/storage\.js$/.test(source))) {
		problems.push(`The ${platform} source map does not list services/storage.js.`);
	}
	if (platform === 'ios' && CAN_COMPILE_BYTECODE && size >= MAX_IOS_BYTECODE_SIZE) {
		problems.push(`The iOS bytecode has ${size} bytes; the limit is ${MAX_IOS_BYTECODE_SIZE}.`);
	}
	return problems;
}

exportBundles();
const problems = PLATFORMS.flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
if (problems.length > 0) process.exitCode = 1;
