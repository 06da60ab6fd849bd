/** @returns {string} The name of a symptom or factor, followed by `(inactive)` if it is. */
export function formatItemLabel(item) {
	return item.active ? item.name : `${item.name} (inactive)`;
}
