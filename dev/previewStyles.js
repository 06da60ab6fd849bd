/** Makes the browser's inputs behave as a phone's: a note grows with its text, with no focus ring. */
export function addPreviewStyles() {
	const style = document.createElement('style');
	style.textContent = 'textarea { field-sizing: content } input, textarea { outline: none }';
	document.head.append(style);
}
