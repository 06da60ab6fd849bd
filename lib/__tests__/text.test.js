import * as fc from 'fast-check';

import {
	areNamesEqual,
	formatCount,
	formatList,
	normalizeName,
	truncateInsertion,
} from '@/lib/text';
import { assertProperty } from '@/test/assertProperty';

const MAX_LENGTH = 12;
const textArbitrary = (maxLength) =>
	fc.string({ unit: fc.constantFrom('a', 'b', '😀', '🌀'), maxLength, size: 'max' });
const insertionArbitrary = fc.tuple(textArbitrary(3), textArbitrary(12), textArbitrary(3));

test('normalizeName collapses tabs, newlines and no-break spaces', () => {
	expect(normalizeName('\u00a0Dry\t\n eyes ')).toBe('Dry eyes');
});

test('normalizeName empties a name of zero-width characters', () => {
	expect(normalizeName('\u200b \ufeff')).toBe('');
});

test.each([
	['Naus\u00e9e', 'NAUSE\u0301E'],
	['Schweiß', 'SCHWEISS'],
	['Can’t sleep', "can't  sleep"],
])('%s and %s are the same name', (firstName, secondName) => {
	expect(areNamesEqual(firstName, secondName)).toBe(true);
});

test.each([
	[0, '0 days'],
	[1, '1 day'],
	[5479, '5,479 days'],
])('formatCount of %p is %s', (count, expectedText) => {
	expect(formatCount(count, 'day')).toBe(expectedText);
});

test.each([
	[['a'], 'a'],
	[['a', 'b', 'c'], 'a, b and c'],
])('formatList of %j is %s', (items, expectedText) => {
	expect(formatList(items)).toBe(expectedText);
});

test('truncateInsertion cuts a paste in the middle, and not the text after it', () => {
	expect(truncateInsertion('start end', 'start PASTED end', 12)).toBe('start PA end');
});

describe('a truncated insertion', () => {
	function assertResult(check) {
		assertProperty(
			fc.property(insertionArbitrary, ([prefix, insertion, suffix]) => {
				const text = truncateInsertion(prefix + suffix, prefix + insertion + suffix, MAX_LENGTH);
				check({ text, prefix, suffix });
			}),
			{ runCount: 500 },
		);
	}

	test('fits the limit', () => {
		assertResult(({ text }) => expect(text.length).toBeLessThanOrEqual(MAX_LENGTH));
	});

	test('never splits a surrogate pair', () => {
		assertResult(({ text }) => expect(text.isWellFormed()).toBe(true));
	});

	test('keeps the text on both sides of it', () => {
		assertResult(({ text, prefix, suffix }) =>
			expect(text).toMatch(new RegExp(`^${prefix}.*${suffix}$`)),
		);
	});
});
