import { act, screen } from 'expo-router/testing-library';
import Toast from 'react-native-toast-message';

import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { dumpStorage, readStoredDay } from '@/test/storedData';
import { pressControl, typeText } from '@/test/userActions';

const FIELD_LABEL = 'Type DELETE to confirm';
const JOURNAL = {
	settings: { reminderEnabled: true },
	dayEntries: [
		{ date: YESTERDAY, period: true },
		{ date: TODAY, note: 'Woke at three' },
	],
};

const getDeleteButton = () => screen.getByRole('button', { name: 'Delete everything' });

async function openDialog(journal = JOURNAL) {
	const services = await renderApp({ initialUrl: '/more/settings', ...journal });
	await pressControl('Delete all data');
	return services;
}

async function confirmDeletion() {
	await typeText(FIELD_LABEL, 'DELETE');
	await pressControl('Delete everything');
}

test('the dialog names the number of days', async () => {
	await openDialog();
	expect(screen.getByText(/removes 2 days of entries/)).toBeOnTheScreen();
});

test('the dialog names no days for an empty journal', async () => {
	await openDialog({});
	expect(screen.queryByText(/days of entries/)).toBeNull();
});

test('the dialog says that the subscription continues', async () => {
	await openDialog();
	expect(screen.getByText(/doesn’t cancel your subscription/)).toBeOnTheScreen();
});

test('any text other than the word keeps the button disabled', async () => {
	await openDialog();
	for (const text of ['', 'DELET', 'DELETE ALL', 'DE LETE']) {
		await typeText(FIELD_LABEL, text);
		expect(getDeleteButton()).toBeDisabled();
	}
});

test('the word is accepted in any case, with surrounding spaces', async () => {
	await openDialog();
	await typeText(FIELD_LABEL, ' deLete ');
	expect(getDeleteButton()).toBeEnabled();
});

test('"Keep my journal" changes nothing', async () => {
	const services = await openDialog();
	const expectedStorage = dumpStorage(services);
	await typeText(FIELD_LABEL, 'DELETE');
	await pressControl('Keep my journal');
	expect(dumpStorage(services)).toEqual(expectedStorage);
});

test('a failed cancel of the reminder does not block the deletion', async () => {
	const services = await openDialog();
	services.reminder.setFailing(true);
	await confirmDeletion();
	expect(readStoredDay(services, TODAY)).toBeNull();
});

test('a reminder whose cancel failed is gone after the next launch', async () => {
	const services = await openDialog();
	services.reminder.setFailing(true);
	await confirmDeletion();
	services.reminder.setFailing(false);
	await renderApp({ services, isOnboarded: false });
	expect(services.reminder.scheduledReminders).toEqual([]);
});

test('a visible toast is hidden', async () => {
	await openDialog();
	await act(async () => Toast.show({ type: 'message', text1: 'Day cleared' }));
	expect(screen.getByText('Day cleared')).toBeOnTheScreen();
	await confirmDeletion();
	expect(screen.queryByText('Day cleared')).toBeNull();
});

test('a wipe that throws is reported', async () => {
	const { storage } = await openDialog();
	storage.setWriteLimit(0);
	await confirmDeletion();
	expect(screen.getByText(/Your data couldn’t be deleted/)).toBeOnTheScreen();
});
