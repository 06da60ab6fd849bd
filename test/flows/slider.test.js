import { screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setAppState } from '@/test/appState';
import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { dragSlider, holdSlider, scrollFromSlider, tapSlider } from '@/test/sliderGestures';
import { readStoredDay } from '@/test/storedData';
import { adjustSlider, getSlider, pressControl } from '@/test/userActions';

const renderWithScore = (score) =>
	renderApp({ dayEntries: [{ date: TODAY, scores: { 'hot-flashes': score } }] });
const readScores = (services) => readStoredDay(services, TODAY).scores;

test('a slider starts unset', async () => {
	await renderApp();
	expect(getSlider('Hot flashes')).toHaveAccessibilityValue({ text: 'Not logged' });
});

test('one tap stores the nearest score, and no score for other sliders', async () => {
	const services = await renderApp();
	await tapSlider('Hot flashes', 6.6);
	expect(readScores(services)).toEqual({ 'hot-flashes': 7 });
});

test.each([
	[-0.5, 0],
	[10.5, 10],
])('a tap at position %p, past the last step, stores %p', async (position, expectedScore) => {
	const services = await renderApp();
	await tapSlider('Hot flashes', position);
	expect(readScores(services)).toEqual({ 'hot-flashes': expectedScore });
});

test('a drag is stored on release', async () => {
	const services = await renderApp();
	await dragSlider('Hot flashes', [2, 3, 4]);
	expect(readScores(services)).toEqual({ 'hot-flashes': 4 });
});

test('a cancelled drag is stored', async () => {
	const services = await renderApp();
	await dragSlider('Hot flashes', [2, 3], State.CANCELLED);
	expect(readScores(services)).toEqual({ 'hot-flashes': 3 });
});

test('a drag in progress shows its score and stores nothing yet', async () => {
	const services = await renderApp();
	await holdSlider('Hot flashes', 8);
	expect(getSlider('Hot flashes')).toHaveAccessibilityValue({ now: 8 });
	expect(readStoredDay(services, TODAY)).toBeNull();
});

test('a drag in progress is stored on backgrounding', async () => {
	const services = await renderApp();
	await holdSlider('Hot flashes', 8);
	await setAppState('background');
	expect(readScores(services)).toEqual({ 'hot-flashes': 8 });
});

test('a vertical swipe that starts on a slider stores nothing', async () => {
	const services = await renderApp();
	await scrollFromSlider('Hot flashes', 5);
	expect(readStoredDay(services, TODAY)).toBeNull();
});

test('the native recognizers give up a touch that moves 8 points vertically', async () => {
	await renderApp();
	expect(getByGestureTestId('Hot flashes drag').config).toMatchObject({
		failOffsetYStart: -8,
		failOffsetYEnd: 8,
	});
	expect(getByGestureTestId('Hot flashes tap').config).toMatchObject({ maxDist: 8 });
});

test('a step that the finger stays on ticks once', async () => {
	const { haptics } = await renderWithScore(3);
	await dragSlider('Hot flashes', [3, 3.2, 2.9]);
	expect(haptics.events).toEqual(['tick']);
});

test('the first increment of an unset slider stores 0', async () => {
	const services = await renderApp();
	await adjustSlider('Hot flashes', 'increment');
	expect(readScores(services)).toEqual({ 'hot-flashes': 0 });
});

test.each([
	[10, 'increment', 10],
	[0, 'decrement', 0],
	[5, 'decrement', 4],
	[8, 'activate', 8],
])('from %p, %s stores %p', async (score, actionName, expectedScore) => {
	const services = await renderWithScore(score);
	await adjustSlider('Hot flashes', actionName);
	expect(readScores(services)).toEqual({ 'hot-flashes': expectedScore });
});

test('clearing the only score deletes the entry', async () => {
	const services = await renderWithScore(0);
	await pressControl('Clear Hot flashes');
	expect(readStoredDay(services, TODAY)).toBeNull();
});

test('a row names the band and the score of the previous day', async () => {
	await renderApp({ dayEntries: [{ date: YESTERDAY, scores: { 'hot-flashes': 5 } }] });
	await tapSlider('Hot flashes', 7);
	expect(screen.getByText('High · yesterday 5')).toBeOnTheScreen();
});
