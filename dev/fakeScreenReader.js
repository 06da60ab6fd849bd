/** Records each view that receives the screen reader's focus in `focusedViews`. */
export function createFakeScreenReader() {
	const focusedViews = [];
	return { focusedViews, moveFocus: (view) => focusedViews.push(view) };
}
