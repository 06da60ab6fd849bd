import { screen } from 'expo-router/testing-library';

import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { openTab, pressControl, setScore } from '@/test/userActions';

const openMore = (options) => renderApp({ initialUrl: '/more', ...options });

test('the journal card counts the days since the first month', async () => {
	await openMore({
		dayEntries: [
			{ date: '2026-08-30', note: 'First' },
			{ date: TODAY, note: 'Latest' },
		],
	});
	expect(screen.getByText('2 days in your journal')).toBeOnTheScreen();
	expect(screen.getByText('Since August 2026, all on this phone')).toBeOnTheScreen();
});

test('an empty journal says what to do next', async () => {
	await openMore();
	expect(screen.getByText('Log your first day on Today')).toBeOnTheScreen();
});

test('the journal card includes a day that was logged while it was hidden', async () => {
	await openMore();
	await openTab('Today');
	await setScore('Hot flashes', 0);
	await openTab('More');
	expect(screen.getByText('1 day in your journal')).toBeOnTheScreen();
});

test.each([
	[TODAY, 'Today'],
	[YESTERDAY, 'Yesterday'],
	['2027-01-09', '5 days ago'],
])('a last period day on %s reads "%s"', async (date, expectedText) => {
	await openMore({ dayEntries: [{ date, period: true }] });
	expect(screen.getByRole('button', { name: `Period log, ${expectedText}` })).toBeOnTheScreen();
});

test.each([
	['Appointment summary', '/more/appointment'],
	['Period log', '/more/periods'],
	['Treatments and changes', '/more/events'],
	['Relax', '/relax'],
	['Symptoms, 2 active', '/more/symptoms'],
	['Triggers and habits, 6 active', '/more/factors'],
	['Settings', '/more/settings'],
	['Your privacy', '/privacy'],
])('%s opens %s', async (name, pathname) => {
	await openMore();
	await pressControl(name);
	expect(screen).toHavePathname(pathname);
});
