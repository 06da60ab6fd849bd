const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutablePath() {
	const executablePath = process.env.PATH.split(path.delimiter)
		.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
		.find((candidatePath) => fs.existsSync(candidatePath));
	if (!executablePath) {
		throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM is not set.`);
	}
	return executablePath;
}

/** Starts headless Chromium from the CHROMIUM environment variable or from PATH. */
function launchBrowser() {
	return chromium.launch({
		executablePath: process.env.CHROMIUM ?? findExecutablePath(),
		args: ['--disable-quic', '--enable-unsafe-swiftshader'],
	});
}

module.exports = { launchBrowser };
