const plugin = require('tailwindcss/plugin');

const { COLOR_SCHEMES } = require('./constants/colors');

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const COLOR_NAMES = Object.keys(COLOR_SCHEMES.light);

function createColorVariables(colors) {
	return Object.fromEntries(
		COLOR_NAMES.map((name) => [`--${convertToKebabCase(name)}`, colors[name]]),
	);
}

module.exports = {
	content: { relative: true, files: ['./app/**/*.jsx', './components/**/*.{js,jsx}'] },
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	theme: {
		// Android cannot select a weight within a bundled family, so each weight is a family.
		fontFamily: {
			'sans-regular': 'DMSans_400Regular',
			'sans-medium': 'DMSans_500Medium',
			'sans-semibold': 'DMSans_600SemiBold',
			display: 'Fraunces_500Medium',
		},
		fontSize: {
			hero: ['56px', '64px'],
			title: ['32px', '38px'],
			figure: ['26px', '30px'],
			heading: ['21px', '26px'],
			body: ['17px', '24px'],
			secondary: ['15px', '20px'],
			caption: ['13px', '18px'],
		},
		extend: {
			colors: Object.fromEntries(
				COLOR_NAMES.map(convertToKebabCase).map((name) => [name, `var(--${name})`]),
			),
			borderRadius: { card: '20px' },
			maxWidth: { content: '600px' },
		},
	},
	plugins: [
		plugin(({ addBase }) =>
			addBase({
				':root': createColorVariables(COLOR_SCHEMES.light),
				'.dark:root': createColorVariables(COLOR_SCHEMES.dark),
				'@media (prefers-color-scheme: dark)': {
					':root': createColorVariables(COLOR_SCHEMES.dark),
				},
			}),
		),
	],
};
