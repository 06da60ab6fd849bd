import { screen } from 'expo-router/testing-library';

import { addDays } from '@/lib/dates';
import { renderApp, TODAY } from '@/test/renderApp';
import { advanceTime, pressControl, typeText } from '@/test/userActions';

const FIELD_LABEL = 'Search your notes';
const LOAD_DURATION_MS = 100;
const NOTES = [
	{ date: '2015-03-02', note: 'The cafe was too warm.' },
	{ date: '2027-01-05', note: 'Coffee at the Café with Jo.' },
	{ date: '2027-01-06', note: 'Slept well.' },
];

const listResultLabels = () =>
	screen
		.queryAllByRole('button', { name: /^\w+day \d/ })
		.map((row) => row.props.accessibilityLabel);

async function openSearch(dayEntries = NOTES) {
	await renderApp({ initialUrl: '/search', dayEntries });
	await advanceTime(LOAD_DURATION_MS);
}

async function searchFor(query, dayEntries) {
	await openSearch(dayEntries);
	await typeText(FIELD_LABEL, query);
}

test('the Calendar’s search button opens the search', async () => {
	await renderApp({ initialUrl: '/calendar' });
	await pressControl('Search notes');
	expect(screen).toHavePathname('/search');
});

test('results are newest first', async () => {
	await searchFor('CAFE');
	expect(listResultLabels()).toEqual([
		'Tuesday 5 January, Coffee at the Café with Jo.',
		'Monday 2 March 2015, The cafe was too warm.',
	]);
});

test('the match is highlighted as it was typed in the note', async () => {
	await searchFor('cafe with');
	expect(screen.getByText('Café with')).toBeOnTheScreen();
});

test('a result opens its day', async () => {
	await searchFor('slept');
	await pressControl(/Slept well/);
	expect(screen).toHavePathname('/day/2027-01-06');
});

test('results follow an edit made from one of them', async () => {
	await searchFor('cafe');
	await pressControl(/with Jo/);
	await typeText('Note', 'Tea at home.');
	await pressControl('Back');
	expect(screen.getByText('1 note found')).toBeOnTheScreen();
});

test('a long list of results is rendered in part', async () => {
	const dayEntries = Array.from({ length: 300 }, (_, index) => ({
		date: addDays(TODAY, -index),
		note: 'Warm night',
	}));
	await searchFor('warm', dayEntries);
	expect(screen.getByText('300 notes found')).toBeOnTheScreen();
	expect(listResultLabels().length).toBeLessThan(50);
});

test('a journal without notes leads to Today', async () => {
	await openSearch([]);
	await pressControl('Write today’s note');
	expect(screen).toHavePathname('/');
});

test('a query with no match says so', async () => {
	await searchFor('.*');
	expect(screen.getByText('No notes match')).toBeOnTheScreen();
});

test('clearing the query returns to the empty state', async () => {
	await searchFor('cafe');
	await pressControl('Clear search');
	expect(screen.getByText('Find any day by its note')).toBeOnTheScreen();
});

test('an over-long query is cut with a message', async () => {
	await searchFor('a'.repeat(150));
	expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('a'.repeat(100));
	expect(screen.getByText(/^A search holds 100 characters/)).toBeOnTheScreen();
});
