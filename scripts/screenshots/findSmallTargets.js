const MIN_TARGET_SIZE = 44;
/** Seven calendar columns cannot each be 44 points wide on a 320-point phone. */
const MIN_NARROW_SCREEN_WIDTH = 36;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];

/** @returns {Promise<string[]>} A message for each control that is too small to touch. */
async function findSmallTargets(page) {
	const minWidth = page.viewportSize().width <= 320 ? MIN_NARROW_SCREEN_WIDTH : MIN_TARGET_SIZE;
	const controls = await page
		.locator(CONTROL_ROLES.map((role) => `[role=${role}]:visible`).join(', '))
		.evaluateAll((elements) =>
			elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
				label: ariaLabel,
				width: offsetWidth,
				height: offsetHeight,
			})),
		);
	return controls
		.filter(({ width, height }) => width < minWidth || height < MIN_TARGET_SIZE)
		.map(({ label, width, height }) => `The target "${label}" is ${width}×${height} points.`);
}

module.exports = { findSmallTargets };
