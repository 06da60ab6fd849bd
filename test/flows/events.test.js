import { screen } from 'expo-router/testing-library';

import { renderApp, TODAY } from '@/test/renderApp';
import { readStoredValue } from '@/test/storedData';
import { pressControl, typeText } from '@/test/userActions';

const PATCH = { id: 'patch', date: '2027-01-04', title: 'Started HRT patch', note: 'Twice a week' };

const openList = (options) => renderApp({ initialUrl: '/more/events', ...options });
const openPage = (options) =>
	renderApp({ initialUrl: '/more/events/patch', timelineEvents: [PATCH], ...options });
const readEvents = (services) => readStoredValue(services, 'timelineEvents');

async function typeNewTitle(title) {
	await pressControl('Add a treatment or change');
	await typeText('What changed?', title);
}

describe('the list', () => {
	test('a new event is dated today and appears first', async () => {
		await openList({ timelineEvents: [PATCH] });
		await typeNewTitle('Stopped coffee');
		await pressControl('Add');
		expect(screen.getAllByRole('button', { name: /2027$/ })[0]).toHaveAccessibleName(
			'Stopped coffee, 14 January 2027',
		);
	});

	test('the chosen date and the note are stored', async () => {
		const services = await openList();
		await typeNewTitle('Stopped coffee');
		await pressControl('Date, Today');
		await pressControl(/^Tuesday 5 January/);
		await typeText('Note (optional)', 'Tea is fine');
		await pressControl('Add');
		expect(readEvents(services)).toMatchObject([{ date: '2027-01-05', note: 'Tea is fine' }]);
	});

	test.each([
		['a blank title', '  ', 'Say what changed.'],
		['a title of 61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
		['a duplicate on the same day', 'started  hrt PATCH', 'You’ve already added this on that day.'],
	])('%s is refused with a message', async (_, title, expectedMessage) => {
		const services = await openList({ timelineEvents: [{ ...PATCH, date: TODAY }] });
		await typeNewTitle(title);
		await pressControl('Add');
		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(readEvents(services)).toHaveLength(1);
	});

	test('a note of 2,001 characters is refused with a message', async () => {
		await openList();
		await typeNewTitle('Stopped coffee');
		await typeText('Note (optional)', 'a'.repeat(2001));
		await pressControl('Add');
		expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
	});

	test('a future day cannot be chosen', async () => {
		await openList();
		await typeNewTitle('Stopped coffee');
		await pressControl('Date, Today');
		expect(screen.getByRole('button', { name: /^Friday 15 January/ })).toBeDisabled();
	});

	test('closing the sheet with typed text asks first', async () => {
		await openList();
		await typeNewTitle('Stopped coffee');
		await pressControl('Close');
		expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
	});
});

describe('the page of an event', () => {
	test('it shows the means and day counts before and since', async () => {
		await openPage({
			dayEntries: [
				{ date: '2027-01-02', scores: { 'hot-flashes': 8 } },
				{ date: '2027-01-03', scores: { 'hot-flashes': 7 } },
				{ date: '2027-01-04', scores: { 'hot-flashes': 4 } },
			],
		});
		expect(screen.getByLabelText('Before · 2 days: 7.5')).toBeOnTheScreen();
		expect(screen.getByLabelText('Since · 1 day: 4.0')).toBeOnTheScreen();
	});

	test('an inactive symptom is labelled', async () => {
		await openPage({ dayEntries: [{ date: TODAY, scores: { fatigue: 4 } }] });
		expect(screen.getByText('Fatigue (inactive)')).toBeOnTheScreen();
	});

	test('without scores, it says what will appear', async () => {
		await openPage();
		expect(screen.getByRole('heading', { name: 'No scores around this date' })).toBeOnTheScreen();
	});

	test('editing the note keeps the title and the date', async () => {
		const services = await openPage();
		await pressControl('Edit');
		await typeText('Note (optional)', 'Once a week');
		await pressControl('Save');
		expect(readEvents(services)).toEqual([{ ...PATCH, note: 'Once a week' }]);
	});

	test('a date that travel put in the future is refused with a message', async () => {
		await openPage({ timelineEvents: [{ ...PATCH, date: '2027-01-15' }] });
		await pressControl('Edit');
		await pressControl('Save');
		expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
	});

	test('deleting returns to the list without the event', async () => {
		await openList({ timelineEvents: [PATCH] });
		await pressControl('Started HRT patch, 4 January 2027');
		await pressControl('Edit');
		await pressControl('Delete');
		await pressControl('Delete it');
		expect(screen.getByRole('heading', { name: 'Mark what changes' })).toBeOnTheScreen();
	});

	test('cancelling the deletion keeps the event', async () => {
		const services = await openPage();
		await pressControl('Edit');
		await pressControl('Delete');
		await pressControl('Keep it');
		expect(readEvents(services)).toEqual([PATCH]);
	});

	test('an unknown id shows a message and a way back', async () => {
		await openPage({ timelineEvents: [] });
		expect(screen.getByText('This isn’t in your journal')).toBeOnTheScreen();
		await pressControl('Go back');
		expect(screen).toHavePathname('/');
	});
});
