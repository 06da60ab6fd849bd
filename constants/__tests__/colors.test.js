import { COLOR_SCHEMES } from '@/constants/colors';

const SURFACES = ['background', 'card', 'muted', 'accent', 'periodSurface', 'destructiveSurface'];
const TEXT_COLORS = ['foreground', 'mutedForeground', 'primary', 'destructive', 'period'];
const GRAPHIC_COLORS = ['scoreLow', 'scoreMid', 'scoreHigh', 'chart1', 'chart2', 'chart3'];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
	const [red, green, blue] = [1, 3, 5]
		.map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const listPairs = (names, surfaces) =>
	names.flatMap((name) => surfaces.map((surface) => [name, surface]));

describe.each(Object.entries(COLOR_SCHEMES))('%s', (_, colors) => {
	function listPairsBelow(minRatio, pairs) {
		return pairs.filter((pair) => {
			const luminances = pair.map((name) => calculateLuminance(colors[name]) + 0.05);
			return Math.max(...luminances) / Math.min(...luminances) < minRatio;
		});
	}

	test('text has a contrast of 4.5 on every surface', () => {
		expect(listPairsBelow(4.5, listPairs(TEXT_COLORS, SURFACES))).toEqual([]);
	});

	test('button labels have a contrast of 4.5', () => {
		const pairs = [
			['primaryForeground', 'primary'],
			['destructiveForeground', 'destructive'],
		];
		expect(listPairsBelow(4.5, pairs)).toEqual([]);
	});

	test('graphics have a contrast of 3 on cards and tracks', () => {
		expect(listPairsBelow(3, listPairs(GRAPHIC_COLORS, ['card', 'muted']))).toEqual([]);
	});
});

test('both schemes define the same colors', () => {
	expect(Object.keys(COLOR_SCHEMES.dark)).toEqual(Object.keys(COLOR_SCHEMES.light));
});
