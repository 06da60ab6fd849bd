/** Collects each logged event name in `events`. */
export function createFakeTelemetry() {
	const events = [];
	return { events, log: (name) => events.push(name) };
}
