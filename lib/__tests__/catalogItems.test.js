import { findDropIndex } from '@/lib/catalogItems';

test.each([
	[0, 1],
	[49, 1],
	[50, 2],
	[130, 3],
	[9000, 3],
	[-30, 0],
	[-9000, 0],
])('the second row, dragged by %p, lands at index %p', (distance, expectedIndex) => {
	expect(findDropIndex([60, 60, 100, 60], 1, distance)).toBe(expectedIndex);
});
