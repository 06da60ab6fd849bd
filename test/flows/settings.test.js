import { fireEvent, screen } from 'expo-router/testing-library';

import { COLOR_SCHEMES } from '@/constants/colors';
import { createFakeDevice } from '@/dev/fakeDevice';
import { renderApp } from '@/test/renderApp';
import { readStoredValue } from '@/test/storedData';
import { advanceTime, pressControl } from '@/test/userActions';

jest.mock('expo-constants', () => ({
	...jest.requireActual('expo-constants'),
	__esModule: true,
	default: { expoConfig: { scheme: 'evenday', version: '1.2.3' } },
}));

const openSettings = (options) => renderApp({ initialUrl: '/more/settings', ...options });

test('a new stage shows on its row', async () => {
	await openSettings();
	await pressControl('Stage, Perimenopause');
	await pressControl(/^Postmenopause/, 'radio');
	await pressControl('Done');
	expect(screen.getByRole('button', { name: 'Stage, Postmenopause' })).toBeOnTheScreen();
});

test('the appearance is stored', async () => {
	const services = await openSettings();
	await pressControl('Dark', 'radio');
	expect(readStoredValue(services, 'settings').appearance).toBe('dark');
});

test('the dark appearance recolors the app', async () => {
	await openSettings();
	await pressControl('Dark', 'radio');
	const strokes = screen.root
		.findAll(({ props }) => !!props.stroke)
		.map(({ props }) => props.stroke);
	expect(strokes).toContain(COLOR_SCHEMES.dark.primary);
});

test('a double tap on Settings opens it once', async () => {
	await renderApp();
	const button = screen.getByRole('button', { name: 'Settings' });
	fireEvent.press(button);
	fireEvent.press(button);
	await advanceTime(0);
	await pressControl('Back');
	expect(screen).toHavePathname('/');
});

test('the reminder time follows a 12-hour clock', async () => {
	await openSettings({
		services: { device: createFakeDevice({ uses24HourClock: false }) },
		settings: { reminderEnabled: true, reminderTime: '20:30' },
	});
	expect(screen.getByRole('button', { name: 'Time, 8:30 PM' })).toBeOnTheScreen();
});

test('the version comes from the app configuration', async () => {
	await openSettings();
	expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

test.each([
	['Medical disclaimer', '/disclaimer'],
	['Your privacy', '/privacy'],
	['Terms of use', '/terms'],
])('%s opens %s', async (name, pathname) => {
	await openSettings();
	await pressControl(name);
	expect(screen).toHavePathname(pathname);
});
