import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { createFakeDevice } from '@/dev/fakeDevice';
import { resumeApp, setAppState } from '@/test/appState';
import { renderApp } from '@/test/renderApp';
import { dumpStorage, readStoredDay } from '@/test/storedData';
import {
	adjustSlider,
	advanceTime,
	getSlider,
	pressControl,
	setScore,
	typeText,
} from '@/test/userActions';

const LATE_EVENING = new Date(2027, 0, 10, 23, 59);
const NEXT_MORNING = new Date(2027, 0, 11, 7);
const TWO_MINUTES_MS = 120000;

const listStoredDates = (services) =>
	Object.keys(dumpStorage(services))
		.filter((key) => key.startsWith('dayEntries/'))
		.map((key) => key.slice(-10));

async function focusNoteAcrossMidnight() {
	const services = await renderApp({ now: LATE_EVENING });
	fireEvent(screen.getByLabelText('Note'), 'focus');
	await advanceTime(TWO_MINUTES_MS);
	return services;
}

async function logInAucklandAndFlyToHonolulu() {
	const device = createFakeDevice({ timeZone: 'Pacific/Auckland' });
	const services = await renderApp({ now: new Date('2026-05-26T21:00:00Z'), services: { device } });
	await setScore('Hot flashes', 1);
	device.setTimeZone('Pacific/Honolulu');
	return services;
}

test('a score set after resuming the next morning is stored on the new date', async () => {
	const services = await renderApp({ now: LATE_EVENING });
	await resumeApp({ now: NEXT_MORNING });
	await setScore('Hot flashes', 0);
	expect(listStoredDates(services)).toEqual(['2027-01-11']);
});

test('Today rolls over at midnight', async () => {
	await renderApp({ now: LATE_EVENING });
	await advanceTime(TWO_MINUTES_MS);
	expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
});

test('edits go to the date in the header while the note has focus across midnight', async () => {
	const services = await focusNoteAcrossMidnight();
	await typeText('Note', 'Still awake');
	expect(screen.getByText('Sunday 10 January')).toBeOnTheScreen();
	expect(listStoredDates(services)).toEqual(['2027-01-10']);
});

test('Today rolls over once the note loses focus', async () => {
	await focusNoteAcrossMidnight();
	fireEvent(screen.getByLabelText('Note'), 'blur');
	expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
});

test('a note that kept its focus overnight does not hold Today on the old date', async () => {
	await focusNoteAcrossMidnight();
	await resumeApp({ now: NEXT_MORNING });
	expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
});

test('01:37 on 3 June in Berlin is stored on 3 June', async () => {
	const device = createFakeDevice({ timeZone: 'Europe/Berlin' });
	const services = await renderApp({ now: new Date('2026-06-02T23:37:00Z'), services: { device } });
	await setScore('Hot flashes', 0);
	expect(listStoredDates(services)).toEqual(['2026-06-03']);
});

test('the date order follows the phone', async () => {
	await renderApp({ services: { device: createFakeDevice({ localeTag: 'en-US' }) } });
	expect(screen.getByText('Thursday, January 14')).toBeOnTheScreen();
});

describe.each([
	['/day/2027-01-15', 'That day hasn’t come yet'],
	['/day/2027-02-31', 'That date doesn’t exist'],
	['/day/yesterday', 'That date doesn’t exist'],
])('a deep link to %s', (initialUrl, expectedMessage) => {
	test('shows a message and no editor', async () => {
		await renderApp({ initialUrl });
		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(screen.queryByRole('adjustable')).toBeNull();
	});

	test('has a way back', async () => {
		await renderApp({ initialUrl });
		await pressControl('Go back');
		expect(screen).toHavePathname('/');
	});
});

describe('after 27 May is logged in Auckland and the phone moves to Honolulu', () => {
	test('the entry keeps its date', async () => {
		const services = await logInAucklandAndFlyToHonolulu();
		await setAppState('active');
		expect(screen.getByText('Tuesday 26 May')).toBeOnTheScreen();
		expect(listStoredDates(services)).toEqual(['2026-05-27']);
	});

	test('the entry is shown read-only', async () => {
		const services = await logInAucklandAndFlyToHonolulu();
		await renderApp({ initialUrl: '/day/2026-05-27', now: new Date(), services });
		expect(getSlider('Hot flashes')).toHaveAccessibilityValue({ now: 1 });
		expect(getSlider('Hot flashes')).toBeDisabled();
		expect(screen.getByLabelText('Note')).toHaveProp('readOnly', true);
		expect(screen.queryByRole('button', { name: /^Clear/ })).toBeNull();
	});

	test('an edit before the screen has noticed is refused with a message', async () => {
		const services = await logInAucklandAndFlyToHonolulu();
		await adjustSlider('Hot flashes', 'increment');
		expect(screen.getByText('That day hasn’t started yet where you are.')).toBeOnTheScreen();
		expect(readStoredDay(services, '2026-05-27').scores).toEqual({ 'hot-flashes': 1 });
	});
});

test('Today returns to its top on a new day', async () => {
	await renderApp({ now: LATE_EVENING });
	ScrollView.prototype.scrollTo.mockClear();
	await resumeApp({ now: NEXT_MORNING });
	expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});
