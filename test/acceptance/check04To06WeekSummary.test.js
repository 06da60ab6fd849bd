import { screen, within } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';
import { openTab, pressControl } from '@/test/userActions';

const createEntry = (date, score) => ({ date, scores: { 'brain-fog': score } });
const getBrainFogRow = () => within(screen.getByRole('button', { name: /^Brain fog/ }));
const THIS_WEEK_ENTRIES = [
	createEntry('2027-01-11', 4),
	createEntry('2027-01-12', 6),
	createEntry('2027-01-13', 8),
];

async function openWeekSummary(dayEntries) {
	await renderApp({ dayEntries });
	await openTab('Week');
}

test('check 4: scores of 4, 6 and 8 give a mean of 6.0 and 3 of 7 days', async () => {
	await openWeekSummary(THIS_WEEK_ENTRIES);
	expect(getBrainFogRow().getByText('6.0')).toBeOnTheScreen();
	expect(screen.getByText('3 of 7')).toBeOnTheScreen();
});

test('check 5: a mean of 6.0 after 4.0 is +2.0 higher than last week', async () => {
	await openWeekSummary([createEntry('2027-01-06', 4), ...THIS_WEEK_ENTRIES]);
	expect(getBrainFogRow().getByText('+2.0 higher than last week')).toBeOnTheScreen();
});

test('check 6: an empty week shows the empty message and a button to Today', async () => {
	await openWeekSummary([]);
	expect(screen.getByText('Nothing logged this week')).toBeOnTheScreen();
	await pressControl('Go to Today');
	expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
