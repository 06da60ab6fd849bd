const { findSmallTargets } = require('./findSmallTargets');
const { SIZES } = require('./variants');

const NOW = new Date('2027-01-14T09:41:00Z');
const LOAD_TIMEOUT_MS = 300000;
const STEP_TIMEOUT_MS = 20000;
const LAYOUT_DURATION_MS = 300;
const ANIMATION_DURATION_MS = 700;

/** The steps that a scene's `prepare` can take. Controls are found by role and accessible name. */
function createActions(page) {
	const findControl = (role, name) => page.getByRole(role, { name, exact: true }).last();
	return {
		page,
		findControl,
		pressControl: (name, role = 'button') => findControl(role, name).click(),
		typeText: (name, text) => findControl('textbox', name).fill(text),
	};
}

/**
 * Plays a scene once, and saves a screenshot to each of `outputPathsByScheme`.
 *
 * @returns {Promise<string[]>} The console errors, failed steps and small touch targets.
 */
async function captureScene({ browser, serverUrl, scene, sizeName, outputPathsByScheme }) {
	const { viewport, insets, css } = SIZES[sizeName];
	const context = await browser.newContext({
		viewport,
		deviceScaleFactor: 2,
		locale: 'en-GB',
		timezoneId: 'Europe/London',
	});
	const page = await context.newPage();
	const errors = [];
	page.setDefaultTimeout(STEP_TIMEOUT_MS);
	page.on('pageerror', (error) => errors.push(error.message));
	page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

	const session = await context.newCDPSession(page);
	await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
	// Keeps Fast Refresh from reloading the page in the middle of a scene.
	await page.routeWebSocket(/.*/, () => {});
	await page.clock.install({ time: NOW });

	try {
		await page.goto(serverUrl + scene.url, { timeout: LOAD_TIMEOUT_MS });
		await page.getByRole('heading').first().waitFor();
		// The focus ring is the browser's; a phone draws none.
		await page.addStyleTag({ content: `* { outline: none !important } ${css ?? ''}` });
		await page.waitForTimeout(LAYOUT_DURATION_MS);
		await scene.prepare?.(createActions(page));
		await page.waitForTimeout(ANIMATION_DURATION_MS);
		errors.push(...(await findSmallTargets(page)));
	} catch (error) {
		errors.push(error.message);
	}
	for (const [colorScheme, outputPath] of Object.entries(outputPathsByScheme)) {
		await page.emulateMedia({ colorScheme });
		await page.waitForTimeout(LAYOUT_DURATION_MS);
		await page.screenshot({ path: outputPath });
	}
	await context.close();
	return errors;
}

module.exports = { captureScene };
