/**
 * The look of each line on the Trends chart; no two share a color, a dash pattern or a mark.
 * `colorName` is a key of constants/colors.js, and `dashIntervals` alternates on and off lengths.
 */
export const SERIES_STYLES = [
	{ colorName: 'chart1', dashIntervals: null, markShape: 'circle' },
	{ colorName: 'chart2', dashIntervals: [5, 5], markShape: 'square' },
	{ colorName: 'chart3', dashIntervals: [0.1, 4], markShape: 'diamond' },
];

export const MAX_SERIES_COUNT = SERIES_STYLES.length;
