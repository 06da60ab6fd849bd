import { fireEvent, screen } from 'expo-router/testing-library';

import { getChart, measureChart, scrubChart, tapChart } from '@/test/chartGestures';
import { renderApp, TODAY } from '@/test/renderApp';
import { advanceTime, openTab, pressControl, setScore } from '@/test/userActions';

const createEntry = (date, score) => ({ date, scores: { 'brain-fog': score } });
const createEvent = (date, index) => ({ id: `event-${index}`, date, title: `Change ${index}` });
// The four weeks start on 21 and 28 December, and on 4 and 11 January.
const dayEntries = [
	createEntry('2026-12-22', 9),
	createEntry('2026-12-28', 4),
	createEntry('2027-01-03', 8),
	createEntry('2027-01-12', 3),
];

const openTrends = (options) =>
	renderApp({ initialUrl: '/trends?range=4', dayEntries, ...options });

describe('reading the chart', () => {
	test('a screen reader hears the whole chart', async () => {
		await openTrends();
		expect(getChart()).toHaveAccessibleName(
			'Chart of weekly averages over 4 weeks. Brain fog: from 9.0 to 3.0, lowest 3.0, highest 9.0.',
		);
	});

	test('a screen reader steps to a week without scores', async () => {
		await openTrends();
		fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
		expect(getChart()).toHaveAccessibilityValue({ text: 'Week of 4 Jan: Brain fog no scores' });
	});

	test('a tap reads a week', async () => {
		await openTrends();
		await tapChart(0.4);
		expect(screen.getByText('Week of 28 Dec')).toBeOnTheScreen();
		expect(screen.getByText('6.0')).toBeOnTheScreen();
	});

	test('a scrub reads the week under the finger', async () => {
		await openTrends();
		await scrubChart(0.9, 0.1);
		expect(screen.getByText('Week of 21 Dec')).toBeOnTheScreen();
	});

	test('a week leads to its summary', async () => {
		await openTrends();
		await tapChart(0.4);
		await pressControl(/^See week/);
		expect(screen.getByRole('heading', { name: '2 weeks ago' })).toBeOnTheScreen();
	});

	test('the current week leads to its summary after an earlier one', async () => {
		await openTrends();
		await tapChart(0.4);
		await pressControl(/^See week/);
		await openTab('Trends');
		await tapChart(0.9);
		await pressControl(/^See week/);
		expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
	});

	test('a first week explains its single point', async () => {
		await openTrends({ dayEntries: [createEntry(TODAY, 5)] });
		expect(screen.getByText(/^This week is on the chart/)).toBeOnTheScreen();
	});

	test('a range without scores leads to Today', async () => {
		await openTrends({ dayEntries: [] });
		await pressControl('Go to Today');
		expect(screen).toHavePathname('/');
	});

	test('a score set on Today appears on return', async () => {
		await openTrends();
		await openTab('Today');
		await setScore('Brain fog', 1);
		await openTab('Trends');
		expect(screen.getByLabelText('Brain fog 2.0')).toBeOnTheScreen();
	});
});

describe('the All range', () => {
	async function openAllRange() {
		await openTrends({ dayEntries: [createEntry('2012-02-10', 7), ...dayEntries] });
		await pressControl('All', 'radio');
		await advanceTime(10);
	}

	test('shows a loading state first', async () => {
		await openTrends();
		fireEvent.press(screen.getByRole('radio', { name: 'All' }));
		expect(screen.getByRole('progressbar', { name: /whole journal/ })).toBeOnTheScreen();
	});

	test('has a monthly mean for every month since the first score', async () => {
		await openAllRange();
		expect(getChart()).toHaveAccessibleName(/monthly averages over 180 months.*from 7.0 to 5.5/);
	});

	test('leads from a month to its first logged week', async () => {
		await openAllRange();
		await tapChart(0);
		await pressControl('See first week: February 2012');
		expect(screen.getByText('6 – 12 February 2012')).toBeOnTheScreen();
	});

	test('updates after an edit on Today', async () => {
		await openAllRange();
		await openTab('Today');
		await setScore('Brain fog', 1);
		await openTab('Trends');
		expect(screen.getByLabelText('Brain fog 4.0')).toBeOnTheScreen();
	});
});

describe('events', () => {
	const closeEvents = ['2027-01-04', '2027-01-04', '2027-01-05', '2027-01-06'].map(createEvent);

	test('an event opens its page', async () => {
		await openTrends({ timelineEvents: [createEvent('2027-01-05', 0)] });
		await pressControl('Change 0, 5 January');
		expect(screen).toHavePathname('/more/events/event-0');
	});

	test('an event before the range is left out', async () => {
		await openTrends({ timelineEvents: [createEvent('2026-12-20', 0)] });
		expect(screen.queryByText('Change 0')).toBeNull();
	});

	test('close events share one marker', async () => {
		await openTrends({ timelineEvents: closeEvents });
		await measureChart();
		expect(screen.getByText('1–4')).toBeOnTheScreen();
	});

	test('earlier events are listed on request', async () => {
		await openTrends({ timelineEvents: closeEvents });
		await pressControl('Show 1 earlier');
		expect(screen.getByText('Change 0')).toBeOnTheScreen();
	});
});
