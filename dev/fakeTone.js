/** Records the phase of each tone in `playedPhases`. `isPlaying` holds from `play` until `stop`. */
export function createFakeTone() {
	const playedPhases = [];
	let isPlaying = false;
	return {
		playedPhases,
		isPlaying: () => isPlaying,
		play(phase) {
			playedPhases.push(phase);
			isPlaying = true;
		},
		stop() {
			isPlaying = false;
		},
	};
}
