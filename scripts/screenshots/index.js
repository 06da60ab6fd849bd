// Captures the scenes in scenes/ from the browser preview. Options: docs/development.md.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { launchBrowser } = require('../launchBrowser');
const { captureScene } = require('./captureScene');
const { startDevServer } = require('./devServer');
const { SIZES } = require('./variants');

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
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

	for (const scene of scenes) {
		for (const sizeName of sizeNames) {
			for (const colorScheme of colorSchemes) {
				const relativePath = `${sizeName}-${colorScheme}/${scene.name}.png`;
				const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
				const capture = { browser, serverUrl, scene, sizeName, colorScheme, outputPath };
				const errors = await captureScene(capture);
				console.log([`screenshots/${relativePath}`, ...errors].join('\n  ERROR '));
				if (errors.length > 0) process.exitCode = 1;
			}
		}
	}
	await browser.close();
}

captureScreenshots();
