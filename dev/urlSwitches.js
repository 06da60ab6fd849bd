import { SWITCHES } from './switches';

/** Applies the switches in the preview's URL, then removes them so that a reload keeps the edits. */
export function applyUrlSwitches(services) {
	const url = new URL(window.location.href);
	for (const [name, { values, apply }] of Object.entries(SWITCHES)) {
		const value = url.searchParams.get(name);
		if (value === null) continue;
		if (!values.includes(value)) {
			throw new Error(
				`URL parameter ${name} must be one of ${values.join(', ')}; received ${value}.`,
			);
		}
		apply(services, value);
		url.searchParams.delete(name);
	}
	window.history.replaceState(null, '', url);
}
