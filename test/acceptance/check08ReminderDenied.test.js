import { screen } from 'expo-router/testing-library';

import { createFakeReminder } from '@/dev/fakeReminder';
import { renderApp } from '@/test/renderApp';
import { pressControl } from '@/test/userActions';

test('with permission denied, the toggle returns to off and the system-settings hint shows', async () => {
	const reminder = createFakeReminder({ permissionAnswer: 'denied' });
	await renderApp({ services: { reminder } });
	await pressControl('Settings');
	await pressControl('Daily reminder', 'switch');

	expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
	expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
	expect(reminder.scheduledReminders).toEqual([]);
});
