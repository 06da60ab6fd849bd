import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createFakeDevice } from '@/dev/fakeDevice';
import { setAppState } from '@/test/appState';
import { advanceSeconds, readStoredSessions, startRelaxSession } from '@/test/relaxSteps';
import { TODAY } from '@/test/renderApp';
import { advanceTime, openUrl, pressControl, typeText } from '@/test/userActions';

async function expireSubscription({ billing }) {
	billing.setSubscription('expired');
	await act(async () => billing.emitChange());
}

test.each([
	['End session', () => pressControl('End session')],
	['Close', () => pressControl('Close')],
	['the back gesture', () => act(async () => router.back())],
	['a notification tap', ({ reminder }) => act(async () => reminder.emitOpen())],
	['a deep link', () => openUrl('/more/symptoms')],
	['the subscription guard', expireSubscription],
	['the background, where the process may be killed', () => setAppState('background')],
	['the app switcher, where the process may be killed', () => setAppState('inactive')],
])('leaving by %s at 35 seconds keeps one session', async (_, leaveSession) => {
	const services = await startRelaxSession();
	await advanceTime(35000);
	await leaveSession(services);
	await advanceTime(0);
	await advanceTime(30000);
	expect(readStoredSessions(services)).toMatchObject([
		{ date: TODAY, durationSec: 35, completed: false },
	]);
});

test('locked at 20 seconds and resumed 5 minutes later, the session is at 20 seconds', async () => {
	await startRelaxSession();
	await advanceSeconds(20);
	await setAppState('background');
	await advanceTime(300000);
	await setAppState('active');
	expect(screen.getByText('0:40 left')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('a session saved in the background and then completed is stored once', async () => {
	const services = await startRelaxSession();
	await advanceTime(35000);
	await setAppState('background');
	await setAppState('active');
	await pressControl('Resume');
	await advanceTime(25000);
	await pressControl('Done');
	expect(readStoredSessions(services)).toMatchObject([{ durationSec: 60, completed: true }]);
});

test('a session that passes midnight keeps its local start date', async () => {
	const services = await startRelaxSession({
		now: new Date('2027-01-11T07:59:45Z'),
		services: { device: createFakeDevice({ timeZone: 'America/Los_Angeles' }) },
	});
	await advanceTime(60000);
	expect(readStoredSessions(services)).toMatchObject([{ date: '2027-01-10' }]);
});

test('a session left open does not return after Delete all data', async () => {
	const services = await startRelaxSession();
	await advanceTime(35000);
	await openUrl('/more/settings');
	await pressControl('Delete all data');
	await typeText('Type DELETE to confirm', 'DELETE');
	await pressControl('Delete everything');
	expect(readStoredSessions(services)).toEqual([]);
});
