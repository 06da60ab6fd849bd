import { screen } from 'expo-router/testing-library';

import { renderApp, TODAY } from '@/test/renderApp';
import { readStoredDay } from '@/test/storedData';
import { getSlider, openTab, setScore, typeText } from '@/test/userActions';

test('check 2: a score of 7 survives a relaunch, and today’s dot is high', async () => {
	const services = await renderApp();
	await setScore('Hot flashes', 7);

	await renderApp({ services });
	expect(getSlider('Hot flashes')).toHaveAccessibilityValue({ now: 7 });
	await openTab('Calendar');
	expect(screen.getByRole('button', { name: 'Thursday 14 January, high' })).toBeOnTheScreen();
});

test('check 3: clearing a day’s only note removes the entry and its dot', async () => {
	const services = await renderApp({ dayEntries: [{ date: TODAY, note: 'Slept badly' }] });
	await openTab('Calendar');
	expect(screen.getByRole('button', { name: 'Thursday 14 January, no score' })).toBeOnTheScreen();

	await openTab('Today');
	await typeText('Note', '');
	await openTab('Calendar');
	expect(readStoredDay(services, TODAY)).toBeNull();
	expect(screen.getByRole('button', { name: 'Thursday 14 January' })).toBeOnTheScreen();
});
