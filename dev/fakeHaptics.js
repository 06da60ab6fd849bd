/** Records each vibration in `events`, as `tick` or `pulse`. */
export function createFakeHaptics() {
	const events = [];
	return {
		events,
		playTick: () => events.push('tick'),
		playPulse: () => events.push('pulse'),
	};
}
