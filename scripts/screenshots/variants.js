const { theme } = require('../../tailwind.config');

const PHONE_INSETS = { top: 47, bottom: 34 };

// A browser has no system font scale, so `large-text` doubles the type scale instead.
const LARGE_TEXT_CSS = Object.entries(theme.fontSize)
	.map(
		([name, [fontSize, lineHeight]]) =>
			`.text-${name}:not([role=tab] *) { font-size: calc(${fontSize} * 2); line-height: calc(${lineHeight} * 2) }`,
	)
	.join('\n');

/** `tall` shows the whole of a screen that scrolls. */
const SIZES = {
	small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
	phone: { viewport: { width: 390, height: 844 }, insets: PHONE_INSETS },
	tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
	tall: { viewport: { width: 390, height: 1600 }, insets: PHONE_INSETS },
	'large-text': {
		viewport: { width: 390, height: 1600 },
		insets: PHONE_INSETS,
		css: LARGE_TEXT_CSS,
	},
};

module.exports = { SIZES };
