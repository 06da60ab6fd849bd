import { screen } from 'expo-router/testing-library';

import { addDays, getWeekdayIndex, listDates } from '@/lib/dates';
import { findPatterns } from '@/lib/patterns';
import { scrubChart } from '@/test/chartGestures';
import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { openTab, pressControl, setScore } from '@/test/userActions';

jest.mock('@/lib/patterns', () => {
	const patterns = jest.requireActual('@/lib/patterns');
	return { ...patterns, findPatterns: jest.fn(patterns.findPatterns) };
});

const DISCLAIMER = 'This shows what you logged, not what caused it.';

const openTrends = (options) => renderApp({ initialUrl: '/trends', ...options });

/** Twelve weeks up to yesterday, with scores of 2 to 4, plus `weekendEffect` on weekends. */
function createEntries(symptomIds, weekendEffect) {
	return listDates(addDays(TODAY, -84), YESTERDAY).map((date, index) => {
		const score = 2 + (index % 3) + (getWeekdayIndex(date) >= 5 ? weekendEffect : 0);
		return { date, scores: Object.fromEntries(symptomIds.map((id) => [id, score])) };
	});
}

describe('with a pattern', () => {
	const dayEntries = createEntries(['hot-flashes'], 4);

	test('a card has a sentence, two bars with day counts, and the disclaimer', async () => {
		await openTrends({ dayEntries });
		expect(screen.getByText('Hot flashes scored higher on weekends')).toBeOnTheScreen();
		expect(screen.getByLabelText('Weekdays · 60 days: 3.0')).toBeOnTheScreen();
		expect(screen.getByLabelText('Weekends · 24 days: 7.0')).toBeOnTheScreen();
		expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
	});

	test('using the chart does not repeat the search', async () => {
		await openTrends({ dayEntries });
		findPatterns.mockClear();
		await scrubChart(0.9, 0.2);
		await pressControl('Brain fog', 'checkbox');
		await pressControl('4 weeks', 'radio');
		expect(findPatterns).not.toHaveBeenCalled();
	});

	test('an edit on Today repeats the search once, on return', async () => {
		await openTrends({ dayEntries });
		findPatterns.mockClear();
		await openTab('Today');
		await setScore('Hot flashes', 3);
		await openTab('Trends');
		expect(findPatterns).toHaveBeenCalledTimes(1);
	});
});

test('many patterns are shown three at a time', async () => {
	const symptomIds = ['hot-flashes', 'brain-fog', 'fatigue', 'anxiety'];
	await openTrends({ dayEntries: createEntries(symptomIds, 4) });
	expect(screen.getAllByText(DISCLAIMER)).toHaveLength(3);
	await pressControl('Show 1 more pattern');
	expect(screen.getAllByText(DISCLAIMER)).toHaveLength(4);
});

test('enough days without a pattern say so', async () => {
	await openTrends({ dayEntries: createEntries(['hot-flashes'], 0) });
	expect(screen.getByText('No clear patterns')).toBeOnTheScreen();
});

describe('before there are enough days', () => {
	const dayEntries = [
		{ date: '2027-01-12', scores: { 'hot-flashes': 2, 'brain-fog': 4 } },
		{ date: YESTERDAY, scores: { 'hot-flashes': 5, 'brain-fog': 9 } },
	];

	test('the highest symptom is described', async () => {
		await openTrends({ dayEntries });
		expect(screen.getByText('Scored highest · 6.5 over 2 days')).toBeOnTheScreen();
	});

	test('the easiest day opens that day', async () => {
		await openTrends({ dayEntries });
		await pressControl(/Your easiest day/);
		expect(screen).toHavePathname('/day/2027-01-12');
	});

	test('the missing days count down after an edit', async () => {
		await openTrends({ dayEntries });
		await openTab('Today');
		await setScore('Brain fog', 0);
		await openTab('Trends');
		expect(screen.getByText('25 more days of scores to go')).toBeOnTheScreen();
	});
});
