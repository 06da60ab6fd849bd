// Captures the scenes in scenes/ from the browser preview. Options: docs/development.md.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { launchBrowser } = require('../launchBrowser');
const { captureScene } = require('./captureScene');
const { startDevServer } = require('./devServer');
const { SIZES } = require('./variants');

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const CONCURRENCY = Math.min(4, os.availableParallelism());
const COLOR_SCHEMES = ['light', 'dark'];

function parseChoices(optionName, text, allowedValues) {
	const values = text.split(',');
	if (values.every((value) => allowedValues.includes(value))) return values;
	throw new Error(`--${optionName} takes ${allowedValues.join(', ')}; received ${text}.`);
}

function loadScenes(prefixes) {
	const scenes = fs
		.readdirSync(SCENE_DIRECTORY)
		.flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)))
		.filter((scene) => prefixes.some((prefix) => scene.name.startsWith(prefix)));
	if (scenes.length === 0) throw new Error(`No scene name starts with ${prefixes.join(' or ')}.`);
	return scenes;
}

async function captureScreenshots() {
	const { values: options } = parseArgs({
		options: {
			scenes: { type: 'string', default: '' },
			sizes: { type: 'string', default: 'small,phone,tablet' },
			schemes: { type: 'string', default: COLOR_SCHEMES.join(',') },
			url: { type: 'string' },
		},
	});
	const scenes = loadScenes(options.scenes.split(','));
	const sizeNames = parseChoices('sizes', options.sizes, Object.keys(SIZES));
	const colorSchemes = parseChoices('schemes', options.schemes, COLOR_SCHEMES);
	const serverUrl = options.url ?? (await startDevServer());
	const browser = await launchBrowser();
	const jobs = scenes.flatMap((scene) => sizeNames.map((sizeName) => ({ scene, sizeName })));

	async function runJobs() {
		while (jobs.length > 0) {
			const { scene, sizeName } = jobs.shift();
			const outputPathsByScheme = Object.fromEntries(
				colorSchemes.map((colorScheme) => [
					colorScheme,
					path.join(OUTPUT_DIRECTORY, `${sizeName}-${colorScheme}`, `${scene.name}.png`),
				]),
			);
			const errors = await captureScene({
				browser,
				serverUrl,
				scene,
				sizeName,
				outputPathsByScheme,
			});
			console.log([`${scene.name} (${sizeName})`, ...errors].join('\n  ERROR '));
			if (errors.length > 0) process.exitCode = 1;
		}
	}

	await Promise.all(Array.from({ length: CONCURRENCY }, runJobs));
	await browser.close();
}

captureScreenshots();
