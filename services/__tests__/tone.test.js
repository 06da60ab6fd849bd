import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { tone } from '@/services/tone';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const createPlayer = () => ({
	play: jest.fn(),
	pause: jest.fn(),
	remove: jest.fn(),
	release: jest.fn(),
});
const getPlayer = (index) => createAudioPlayer.mock.results[index].value;

function throwAudioError() {
	throw new Error('The audio session is unavailable.');
}

beforeEach(() => {
	createAudioPlayer.mockReset().mockImplementation(createPlayer);
	setAudioModeAsync.mockReset().mockResolvedValue();
});

afterEach(() => tone.stop());

test('a tone plays once', async () => {
	await tone.play('inhale');
	expect(getPlayer(0).play).toHaveBeenCalledTimes(1);
});

test('a tone mixes with other audio, also in silent mode', async () => {
	await tone.play('inhale');
	expect(setAudioModeAsync).toHaveBeenCalledWith(
		expect.objectContaining({ interruptionMode: 'mixWithOthers', playsInSilentMode: true }),
	);
});

test('nothing plays if the audio mode cannot be set', async () => {
	setAudioModeAsync.mockRejectedValue(new Error('The audio session is unavailable.'));
	await tone.play('inhale');
	expect(getPlayer(0).play).not.toHaveBeenCalled();
});

test('a stop while the audio mode is pending cancels the tone', async () => {
	const playback = tone.play('inhale');
	tone.stop();
	await playback;
	expect(getPlayer(0).play).not.toHaveBeenCalled();
});

test('the next tone releases the previous player', async () => {
	await tone.play('inhale');
	await tone.play('exhale');
	expect(getPlayer(0).release).toHaveBeenCalledTimes(1);
});

test('repeated stops release the player once', async () => {
	await tone.play('inhale');
	await tone.stop();
	await tone.stop();
	expect(getPlayer(0).release).toHaveBeenCalledTimes(1);
});

test('a failure to create a player does not affect the next tone', async () => {
	createAudioPlayer.mockImplementationOnce(throwAudioError);
	await tone.play('inhale');
	await tone.play('exhale');
	expect(getPlayer(1).play).toHaveBeenCalledTimes(1);
});

test('a failure to stop does not reject', async () => {
	await tone.play('inhale');
	getPlayer(0).pause.mockImplementation(throwAudioError);
	await expect(tone.stop()).resolves.toBeUndefined();
});
