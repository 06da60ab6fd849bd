/** `colorName` is a key of constants/colors.js. */
export const SCORE_BANDS = {
	low: { label: 'Low', colorName: 'scoreLow' },
	mid: { label: 'Mid', colorName: 'scoreMid' },
	high: { label: 'High', colorName: 'scoreHigh' },
};
