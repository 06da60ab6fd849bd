import { screen } from 'expo-router/testing-library';

import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { dumpStorage, readStoredDay } from '@/test/storedData';
import {
	advanceTime,
	getSlider,
	openTab,
	pressControl,
	setScore,
	typeText,
} from '@/test/userActions';

const UNSAVED_TITLE = 'Your latest changes aren’t saved';
const TRUNCATED_TEXT = '{"note":"Woke at thr';

async function typeOnFullDisk() {
	const services = await renderApp();
	services.storage.setDiskFull(true);
	await typeText('Note', 'Woke at three');
	return services;
}

async function relaunchWithText(key, rawText) {
	const services = await renderApp({
		dayEntries: [{ date: YESTERDAY, scores: { 'brain-fog': 3 } }],
	});
	services.storage.set(key, rawText);
	return renderApp({ services });
}

test('a successful write says that the day is saved', async () => {
	await renderApp();
	await setScore('Brain fog', 0);
	expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

describe('a failed write', () => {
	test('shows an error that stays', async () => {
		await typeOnFullDisk();
		await advanceTime(60000);
		expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen();
	});

	test('does not say that the day is saved', async () => {
		await typeOnFullDisk();
		expect(screen.queryByText('Saved on this phone')).toBeNull();
	});

	test('keeps the input on screen, also after a visit to another tab', async () => {
		await typeOnFullDisk();
		await openTab('More');
		await openTab('Today');
		expect(screen.getByLabelText('Note')).toHaveDisplayValue('Woke at three');
	});

	test('is stored by a retry once there is space', async () => {
		const services = await typeOnFullDisk();
		services.storage.setDiskFull(false);
		await pressControl('Try again');
		expect(readStoredDay(services, TODAY).note).toBe('Woke at three');
		expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
	});

	test('keeps its error after a retry that fails', async () => {
		await typeOnFullDisk();
		await pressControl('Try again');
		expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen();
	});
});

test('a full disk shows no error until the user edits something', async () => {
	const services = await renderApp();
	services.storage.setDiskFull(true);
	await renderApp({ services });
	expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
});

describe('an unreadable day', () => {
	test('is named to the user', async () => {
		await relaunchWithText(`dayEntries/${TODAY}`, TRUNCATED_TEXT);
		expect(screen.getByText(/couldn’t read your entry for 14 January/)).toBeOnTheScreen();
	});

	test('can be logged again without losing its raw text', async () => {
		const services = await relaunchWithText(`dayEntries/${TODAY}`, TRUNCATED_TEXT);
		await setScore('Brain fog', 0);
		expect(readStoredDay(services, TODAY).scores).toEqual({ 'brain-fog': 0 });
		expect(Object.values(dumpStorage(services))).toContain(TRUNCATED_TEXT);
	});
});

test('unreadable settings open the journal, and not Onboarding', async () => {
	await relaunchWithText('settings', TRUNCATED_TEXT);
	expect(getSlider('Brain fog')).toBeOnTheScreen();
});

test('a newer schemaVersion asks for an update and leaves the data untouched', async () => {
	const services = await renderApp();
	services.storage.set('schemaVersion', '2');
	const expectedDump = dumpStorage(services);
	await renderApp({ services });
	expect(screen.getByText('Please update Evenday')).toBeOnTheScreen();
	expect(dumpStorage(services)).toEqual(expectedDump);
});

test('an unexpected error shows a screen from which the app can start again', async () => {
	jest.spyOn(console, 'error').mockImplementation(() => {});
	const services = await renderApp();
	const getString = jest.spyOn(services.storage, 'getString').mockImplementation((key) => {
		if (key === 'settings') return '{}';
		throw new Error('Read failed');
	});
	await renderApp({ services });
	expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

	getString.mockRestore();
	await pressControl('Try again');
	expect(getSlider('Brain fog')).toBeOnTheScreen();
});
