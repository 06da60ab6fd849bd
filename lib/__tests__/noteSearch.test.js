import * as fc from 'fast-check';

import { createExcerpt, foldQuery, searchNotes } from '@/lib/noteSearch';
import { assertProperty } from '@/test/assertProperty';

const PIECES = [..."aBsßẞéİΣςæﬁ…’'.*( \n\u00A0\uFEFF\u200B한", 'e\u0301', '👍🏽', '👩‍⚕️', '🇬🇧', '❤️'];
const piecesArbitrary = fc.array(fc.constantFrom(...PIECES), { maxLength: 12 });

const isFound = (note, query) => searchNotes([{ note }], query).length === 1;

test.each([
	['Café au lait', 'CAFE', 'Café'],
	['cafe\u0301 au lait', 'café', 'cafe\u0301'],
	['e\u0301e\u0301e\u0301 hot night', 'hot', 'hot'],
	['Große Straße today', 'strasse', 'Straße'],
	['STRASSE', 'straße', 'STRASSE'],
	['Maße', 'mas', 'Maß'],
	['İstanbul trip', 'istanbul', 'İstanbul'],
	['ΟΔΟΣ', 'οδοσ', 'ΟΔΟΣ'],
	['Søren called', 'soren', 'Søren'],
	['I couldn’t sleep', "couldn't", 'couldn’t'],
	['Felt "fine"', '“fine”', '"fine"'],
	['hot\n\n  flash', '  hot   flash ', 'hot flash'],
	['🔥🔥 hot', 'hot', 'hot'],
	['Good 👍🏽 day', '👍', '👍🏽'],
	['Saw the 👩‍⚕️ today', '👩', '👩‍⚕️'],
	['Dose (50%) [am] a+b', '(50%) [am] a+', '(50%) [am] a+'],
])('in %j, the query %j highlights %j', (note, query, expectedMatch) => {
	expect(isFound(note, query)).toBe(true);
	expect(createExcerpt(note, query).match).toBe(expectedMatch);
});

test.each(['.*', '\\w', 'h.t', '', '  ', '\u0301'])(
	'the query %j does not match "hot"',
	(query) => {
		expect(isFound('hot', query)).toBe(false);
	},
);

test('any part of a note is found, and its highlight contains that part', () => {
	assertProperty(
		fc.property(piecesArbitrary, piecesArbitrary, piecesArbitrary, (...parts) => {
			const note = parts.flat().join('');
			const query = parts[1].join('');
			fc.pre(foldQuery(query) !== '');
			expect(isFound(note, query)).toBe(true);
			expect(isFound(createExcerpt(note, query).match, query)).toBe(true);
		}),
		{ runCount: 1000 },
	);
});

test('a long note is cut between words on both sides of the match', () => {
	const note = `${'before '.repeat(50)}match${' afterwards'.repeat(50)}`;
	const { before, after } = createExcerpt(note, 'match');
	expect(before).toMatch(/^…(before ){8}$/);
	expect(after).toMatch(/^( afterwards){9}…$/);
});

test('a long note without spaces is never cut inside an emoji', () => {
	const { before, after } = createExcerpt(`${'👍🏽'.repeat(200)}x${'👍🏽'.repeat(200)}`, 'x');
	expect(before + after).toMatch(/^…(👍🏽)+…$/u);
});

test('a note is read once across searches', () => {
	const readNote = jest.fn(() => 'Warm night');
	const dayEntry = Object.defineProperty({}, 'note', { get: readNote });
	for (const query of ['w', 'wa', 'war']) searchNotes([dayEntry], query);
	expect(readNote).toHaveBeenCalledTimes(1);
});
