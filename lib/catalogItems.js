/** @returns {string} The name of a symptom or factor, followed by `(inactive)` if it is. */
export function formatItemLabel(item) {
	return item.active ? item.name : `${item.name} (inactive)`;
}

/**
 * @param {number[]} rowHeights
 * @param {number} index The dragged row.
 * @param {number} distance How far it was dragged; negative is upward.
 * @returns {number} Its new index: it passes each row of which it has covered at least half.
 */
export function findDropIndex(rowHeights, index, distance) {
	const step = distance < 0 ? -1 : 1;
	let dropIndex = index;
	let remainingDistance = Math.abs(distance);
	while (remainingDistance >= (rowHeights[dropIndex + step] ?? Infinity) / 2) {
		dropIndex += step;
		remainingDistance -= rowHeights[dropIndex];
	}
	return dropIndex;
}
