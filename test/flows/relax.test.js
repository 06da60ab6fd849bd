import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { advanceSeconds, startRelaxSession } from '@/test/relaxSteps';
import { renderApp } from '@/test/renderApp';
import { pressControl } from '@/test/userActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const WITH_TONE = { settings: { relaxToneEnabled: true } };

let wakeLockCount = 0;

useKeepAwake.mockImplementation(function useFakeKeepAwake() {
	useEffect(() => {
		wakeLockCount++;
		return () => wakeLockCount--;
	}, []);
});

test('the duration and the tone are remembered after a relaunch', async () => {
	const services = await renderApp({ initialUrl: '/relax' });
	await pressControl('5 minutes', 'radio');
	await pressControl('Soft tone', 'switch');
	await renderApp({ initialUrl: '/relax', services });
	await pressControl('Start');
	expect(screen.getByText('5:00 left')).toBeOnTheScreen();
	expect(screen.getByRole('switch', { name: 'Soft tone' })).toBeChecked();
});

test('the prompt changes to breathe out after 4 seconds', async () => {
	await startRelaxSession();
	await advanceSeconds(3);
	expect(screen.getByText('Breathe in')).toBeOnTheScreen();
	await advanceSeconds(1);
	expect(screen.getByText('Breathe out')).toBeOnTheScreen();
});

test('each phase has one pulse', async () => {
	const { haptics } = await startRelaxSession();
	await advanceSeconds(10);
	expect(haptics.events).toEqual(['pulse', 'pulse', 'pulse']);
});

test('each phase is announced once', async () => {
	const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
	await startRelaxSession();
	await advanceSeconds(10);
	expect(announce.mock.calls.flat()).toEqual(['Breathe in', 'Breathe out', 'Breathe in']);
});

test('there is no tone by default', async () => {
	const { tone } = await startRelaxSession();
	expect(tone.playedPhases).toEqual([]);
});

test('with the tone on, each phase plays its tone', async () => {
	const { tone } = await startRelaxSession(WITH_TONE);
	await advanceSeconds(10);
	expect(tone.playedPhases).toEqual(['inhale', 'exhale', 'inhale']);
});

test.each([
	['Pause', 'button'],
	['Close', 'button'],
	['Soft tone', 'switch'],
])('pressing %s stops the tone', async (name, role) => {
	const { tone } = await startRelaxSession(WITH_TONE);
	await pressControl(name, role);
	expect(tone.isPlaying()).toBe(false);
});

test('paused time does not count', async () => {
	await startRelaxSession();
	await advanceSeconds(2);
	await pressControl('Pause');
	await advanceSeconds(10);
	await pressControl('Resume');
	await advanceSeconds(3);
	expect(screen.getByText('0:55 left')).toBeOnTheScreen();
});

test('changing the phone’s time does not change the session', async () => {
	await startRelaxSession();
	jest.setSystemTime(new Date(2027, 0, 14, 10));
	await advanceSeconds(1);
	expect(screen.getByText('0:59 left')).toBeOnTheScreen();
});

test('the screen stays awake only while the session runs', async () => {
	await startRelaxSession();
	expect(wakeLockCount).toBe(1);
	await pressControl('Pause');
	expect(wakeLockCount).toBe(0);
});

test('a session under 30 seconds says what is kept', async () => {
	await startRelaxSession();
	await pressControl('End session');
	expect(screen.getByText(/Sessions of 30 seconds or more are added/)).toBeOnTheScreen();
});

test('with a full disk, the result does not say saved', async () => {
	const { storage } = await startRelaxSession();
	storage.setDiskFull(true);
	await advanceSeconds(30);
	await pressControl('End session');
	expect(screen.getByText('You took 30 seconds for yourself.')).toBeOnTheScreen();
});

test('Breathe again returns to the set-up', async () => {
	await startRelaxSession();
	await pressControl('End session');
	await pressControl('Breathe again');
	expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
