import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import exhaleSource from '@/assets/audio/exhale.wav';
import inhaleSource from '@/assets/audio/inhale.wav';

const SOURCES = { inhale: inhaleSource, exhale: exhaleSource };

// The tone is opt-in, so it also plays in silent mode.
const AUDIO_MODE = {
	playsInSilentMode: true,
	interruptionMode: 'mixWithOthers',
	shouldPlayInBackground: false,
};

// A missed tone puts nothing at stake, so a failure is not reported.
const ignoreFailure = () => {};

let activePlayer = null;

async function releaseActivePlayer() {
	if (activePlayer === null) return;
	const player = activePlayer;
	activePlayer = null;
	player.pause();
	// On Android, `release` alone leaves the player in the module's registry.
	player.remove();
	player.release();
}

async function startPlayer(source) {
	const player = createAudioPlayer(source);
	activePlayer = player;
	// Playing without this mode could interrupt the user's music.
	await setAudioModeAsync(AUDIO_MODE);
	if (activePlayer === player) player.play();
}

/** The soft tone of Relax Mode. Neither method throws or rejects. */
export const tone = {
	/** @param {'inhale' | 'exhale'} phase Its tone replaces any that is playing. */
	play(phase) {
		tone.stop();
		return startPlayer(SOURCES[phase]).catch(ignoreFailure);
	},

	stop() {
		return releaseActivePlayer().catch(ignoreFailure);
	},
};
