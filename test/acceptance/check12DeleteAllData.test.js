import { screen } from 'expo-router/testing-library';

import { completeOnboarding } from '@/test/onboardingSteps';
import { renderApp, TODAY } from '@/test/renderApp';
import { dumpStorage } from '@/test/storedData';
import { openTab, pressControl, typeText } from '@/test/userActions';

const launchWithData = () =>
	renderApp({
		settings: { reminderEnabled: true },
		customSymptoms: [{ id: 'itchy', name: 'Itchy skin' }],
		dayEntries: [{ date: TODAY, scores: { itchy: 8 }, period: true, note: 'Woke at three' }],
		relaxSessions: [{ id: 'session', date: TODAY, durationSec: 60 }],
	});

async function deleteAllData() {
	await openTab('More');
	await pressControl('Settings');
	await pressControl('Delete all data');
	await typeText('Type DELETE to confirm', 'DELETE');
	await pressControl('Delete everything');
}

test('the app returns to the first step of Onboarding', async () => {
	await launchWithData();
	await deleteAllData();
	expect(screen.getByRole('heading', { name: 'Where are you now?' })).toBeOnTheScreen();
});

test('no reminder is scheduled', async () => {
	const { reminder } = await launchWithData();
	expect(reminder.scheduledReminders).toHaveLength(1);
	await deleteAllData();
	expect(reminder.scheduledReminders).toEqual([]);
});

test('storage holds nothing that the user entered', async () => {
	const services = await launchWithData();
	await deleteAllData();
	expect(JSON.stringify(dumpStorage(services))).not.toMatch(/itchy|Woke|dayEntries|relaxSessions/i);
});

test('the Calendar is empty after the next Onboarding', async () => {
	const loggedDay = { name: /^Thursday 14 January, high, period/ };
	await launchWithData();
	await openTab('Calendar');
	expect(screen.getByRole('button', loggedDay)).toBeOnTheScreen();

	await deleteAllData();
	await completeOnboarding();
	await openTab('Calendar');
	expect(screen.getByRole('button', { name: /^Thursday 14 January/ })).toBeOnTheScreen();
	expect(screen.queryByRole('button', loggedDay)).toBeNull();
});
