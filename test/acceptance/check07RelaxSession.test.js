import { screen } from 'expo-router/testing-library';

import { readStoredSessions, startRelaxSession } from '@/test/relaxSteps';
import { advanceTime, openTab, pressControl } from '@/test/userActions';

test('exiting a 1-minute session at 20 seconds saves nothing', async () => {
	const services = await startRelaxSession();
	await advanceTime(20000);
	await pressControl('Close');
	expect(readStoredSessions(services)).toEqual([]);
});

test('completing 1 minute saves a session of 60 seconds', async () => {
	const services = await startRelaxSession();
	await advanceTime(60000);
	expect(screen.getByRole('heading', { name: 'Session complete' })).toBeOnTheScreen();
	expect(readStoredSessions(services)).toMatchObject([{ durationSec: 60, completed: true }]);
});

test('a completed minute appears in the week’s Relax total', async () => {
	await startRelaxSession();
	await advanceTime(60000);
	await pressControl('Done');
	await openTab('Week');
	expect(screen.getByText('1 min')).toBeOnTheScreen();
	expect(screen.getByText('1 Relax session')).toBeOnTheScreen();
});
