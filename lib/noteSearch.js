// Excerpt lengths count clusters: characters as the user sees them.
const LEADING_CONTEXT_LENGTH = 60;
const TRAILING_CONTEXT_LENGTH = 100;
const ELLIPSIS = '…';

const NON_ASCII_PATTERN = /[^\n -~]/;
// Accents, variation selectors and zero-width characters.
const IGNORED_PATTERN = /[\u0300-\u036F]|[\uFE0E\uFE0F]|[\u200B\u2060\uFEFF]/g;
// The characters that Unicode normalization does not reduce to what a user would type.
const REPLACEMENTS = {
	'‘': "'",
	'’': "'",
	'“': '"',
	'”': '"',
	'–': '-',
	'—': '-',
	Æ: 'AE',
	Œ: 'OE',
	Ø: 'O',
	Ł: 'L',
	Đ: 'D',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
// A flag, or one code point with its marks, skin tone and joined emoji.
const CLUSTER_PATTERN =
	/[\u{1F1E6}-\u{1F1FF}]{2}|[\s\S](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D[\s\S])*/gu;

const foldedNotesByEntry = new WeakMap();

function foldUnicode(text) {
	// Lower case first, because capital ẞ reaches SS only through ß.
	return text
		.normalize('NFKD')
		.replace(IGNORED_PATTERN, '')
		.toLowerCase()
		.toUpperCase()
		.replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character]);
}

/** Removes differences of case, accent, quote style and spacing. */
function foldText(text) {
	const foldedText = NON_ASCII_PATTERN.test(text) ? foldUnicode(text) : text.toUpperCase();
	return foldedText.replace(/\s{2,}|[^\S ]/g, ' ');
}

/** An edit replaces its entry object, so only the edited note is folded again. */
function getFoldedNote(dayEntry) {
	if (!foldedNotesByEntry.has(dayEntry)) foldedNotesByEntry.set(dayEntry, foldText(dayEntry.note));
	return foldedNotesByEntry.get(dayEntry);
}

/** @returns {string} `query` in the form that is compared; empty if it has nothing to search for. */
export function foldQuery(query) {
	return foldText(query).trim();
}

/**
 * @param {object[]} dayEntries Oldest first.
 * @param {string} query Literal text.
 * @returns {object[]} The entries whose note contains `query`, newest first.
 */
export function searchNotes(dayEntries, query) {
	const foldedQuery = foldQuery(query);
	if (foldedQuery === '') return [];
	return dayEntries.filter((dayEntry) => getFoldedNote(dayEntry).includes(foldedQuery)).reverse();
}

/**
 * Folding changes lengths, so a folded offset is mapped back by binary search.
 *
 * @returns {number} The fewest leading `clusters` that fold to at least `foldedLength` code units.
 */
function countClusters(clusters, foldedLength) {
	let lowCount = 0;
	let highCount = clusters.length;
	while (lowCount < highCount) {
		const count = Math.floor((lowCount + highCount) / 2);
		if (foldText(clusters.slice(0, count).join('')).length >= foldedLength) highCount = count;
		else lowCount = count + 1;
	}
	return lowCount;
}

function formatLeadingContext(clusters) {
	const text = clusters.slice(-LEADING_CONTEXT_LENGTH).join('');
	if (clusters.length <= LEADING_CONTEXT_LENGTH) return text;
	return ELLIPSIS + text.slice(text.indexOf(' ') + 1);
}

function formatTrailingContext(clusters) {
	const text = clusters.slice(0, TRAILING_CONTEXT_LENGTH).join('');
	if (clusters.length <= TRAILING_CONTEXT_LENGTH) return text;
	return text.replace(/ \S*$/, '') + ELLIPSIS;
}

/**
 * @param {string} note A note that `searchNotes` found for `query`.
 * @param {string} query
 * @returns {{ before: string, match: string, after: string }} The first match as it was typed, and
 * the words around it, on one line. No part ends inside an accented letter or an emoji.
 */
export function createExcerpt(note, query) {
	// The byte order mark counts as whitespace in a pattern, but folding removes it.
	const line = note
		.replace(/\uFEFF/g, '')
		.replace(/\s+/g, ' ')
		.trim();
	const clusters = line.match(CLUSTER_PATTERN);
	const foldedQuery = foldQuery(query);
	const foldedIndex = foldText(line).indexOf(foldedQuery);
	const startIndex = countClusters(clusters, foldedIndex + 1) - 1;
	const endIndex = countClusters(clusters, foldedIndex + foldedQuery.length);

	return {
		before: formatLeadingContext(clusters.slice(0, startIndex)),
		match: clusters.slice(startIndex, endIndex).join(''),
		after: formatTrailingContext(clusters.slice(endIndex)),
	};
}
