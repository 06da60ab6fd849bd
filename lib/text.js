const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;
// Zero-width space, word joiner and byte order mark, which pasted text often carries.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u2060\uFEFF]/g;

/** @returns {boolean} Whether `text` is empty or only whitespace. */
export function isBlank(text) {
	return text.trim() === '';
}

/** @returns {string} `name` in Unicode NFC, trimmed, with inner whitespace collapsed. */
export function normalizeName(name) {
	return name.normalize('NFC').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** @returns {boolean} Whether two names match, ignoring case, spacing and Unicode form. */
export function areNamesEqual(firstName, secondName) {
	// Upper case also folds ß and the final sigma; iOS types ’ for an apostrophe.
	const foldName = (name) => normalizeName(name).normalize('NFKC').toUpperCase().replace(/’/g, "'");
	return foldName(firstName) === foldName(secondName);
}

/** @returns {string} `noun` for a count of 1, otherwise `noun` with an s. */
export function pluralizeNoun(count, noun) {
	return count === 1 ? noun : `${noun}s`;
}

/** @returns {string} `count` with thousands separators, such as `2,000`. */
export function formatNumber(count) {
	return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** @returns {string} For example `1 day` or `1,200 days`. */
export function formatCount(count, noun) {
	return `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;
}

/** @returns {string} For example `a`, `a and b`, or `a, b and c`. */
export function formatList(items) {
	if (items.length <= 1) return items.join('');
	return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

function countCommonSuffixLength(firstText, secondText) {
	const maxLength = Math.min(firstText.length, secondText.length);
	let length = 0;
	while (length < maxLength && firstText.at(-1 - length) === secondText.at(-1 - length)) length++;
	return length;
}

/**
 * Fits an edit into `maxLength` by cutting the end of the inserted text, so that the text after
 * the caret survives. Never cuts inside a surrogate pair.
 *
 * @param {string} previousText At most `maxLength` long.
 * @param {string} nextText `previousText` after one insertion or replacement.
 * @param {number} maxLength In UTF-16 code units.
 * @returns {string}
 */
export function truncateInsertion(previousText, nextText, maxLength) {
	if (nextText.length <= maxLength) return nextText;

	let suffixStart = nextText.length - countCommonSuffixLength(previousText, nextText);
	if (HIGH_SURROGATE_PATTERN.test(nextText.charAt(suffixStart - 1))) suffixStart++;
	const suffix = nextText.slice(suffixStart);

	let prefixLength = maxLength - suffix.length;
	if (HIGH_SURROGATE_PATTERN.test(nextText.charAt(prefixLength - 1))) prefixLength--;
	return nextText.slice(0, prefixLength) + suffix;
}
