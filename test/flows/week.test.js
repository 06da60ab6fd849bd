import { screen } from 'expo-router/testing-library';

import { resumeApp } from '@/test/appState';
import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { openTab, openUrl, pressControl, setScore } from '@/test/userActions';

const openWeek = (options) => renderApp({ initialUrl: '/week', ...options });
const createEntry = (date, score) => ({ date, scores: { 'brain-fog': score } });
const getHeading = (name) => screen.getByRole('heading', { name });
const listSymptomLabels = () =>
	screen.getAllByRole('button', { name: /, average / }).map((row) => row.props.accessibilityLabel);

describe('figures', () => {
	test('a score of 0 counts toward the mean', async () => {
		await openWeek({
			dayEntries: [createEntry('2027-01-12', 0), createEntry(YESTERDAY, 0), createEntry(TODAY, 6)],
		});
		expect(listSymptomLabels()).toEqual(['Brain fog, average 2.0, 3 days scored']);
	});

	test('a week across the year end is one week', async () => {
		await openWeek({
			initialUrl: '/week?date=2027-01-01',
			dayEntries: [createEntry('2026-12-28', 4), createEntry('2027-01-03', 8)],
		});
		expect(screen.getByText('6.0')).toBeOnTheScreen();
		expect(screen.getByText('2 of 7')).toBeOnTheScreen();
	});

	test('a day with only a note or a period is a logged day', async () => {
		await openWeek({
			dayEntries: [
				{ date: YESTERDAY, note: 'Slept well' },
				{ date: TODAY, period: true },
			],
		});
		expect(screen.getByLabelText('2 of 7 days logged')).toBeOnTheScreen();
		expect(screen.getByLabelText('1 period day')).toBeOnTheScreen();
	});

	test('an earlier week is compared with the week before', async () => {
		await openWeek({ dayEntries: [createEntry('2026-12-30', 7), createEntry('2027-01-06', 4)] });
		await pressControl('Previous week');
		expect(screen.getByText('−3.0 lower than the week before')).toBeOnTheScreen();
	});

	test('ties go to more scored days, then to the list order', async () => {
		await openWeek({
			dayEntries: [
				{ date: YESTERDAY, scores: { fatigue: 5 } },
				{ date: TODAY, scores: { fatigue: 5, 'brain-fog': 5, 'hot-flashes': 5, anxiety: 9 } },
			],
		});
		const names = listSymptomLabels().map((label) => label.split(',')[0]);
		expect(names).toEqual(['Anxiety', 'Fatigue', 'Hot flashes', 'Brain fog']);
	});

	test('an inactive symptom is labelled', async () => {
		await openWeek({ dayEntries: [{ date: TODAY, scores: { fatigue: 3 } }] });
		expect(screen.getByText('Inactive · 1 day scored')).toBeOnTheScreen();
	});

	test('a week with only Relax shows the empty message and its total', async () => {
		await openWeek({ relaxSessions: [{ id: 'session', date: TODAY, durationSec: 60 }] });
		expect(screen.getByText('Nothing logged this week')).toBeOnTheScreen();
		expect(screen.getByLabelText('1 min 1 Relax session')).toBeOnTheScreen();
	});

	test('a score set on Today appears on return', async () => {
		await openWeek();
		await openTab('Today');
		await setScore('Brain fog', 2);
		await openTab('Week');
		expect(screen.getByText('2.0')).toBeOnTheScreen();
	});
});

describe('days', () => {
	test('a day opened from the strip updates the summary', async () => {
		await openWeek({ dayEntries: [createEntry(TODAY, 5)] });
		await pressControl('Monday 11 January, not logged');
		await setScore('Brain fog', 1);
		await pressControl('Back');
		expect(screen.getByText('3.0')).toBeOnTheScreen();
	});

	test('a future day is disabled', async () => {
		await openWeek({ dayEntries: [createEntry(TODAY, 5)] });
		expect(screen.getByRole('button', { name: /^Friday 15 January/ })).toBeDisabled();
	});

	test('a note opens its day', async () => {
		await openWeek({ dayEntries: [{ date: YESTERDAY, note: 'Slept well' }] });
		await pressControl('Wednesday’s note: Slept well');
		expect(screen).toHavePathname(`/day/${YESTERDAY}`);
	});
});

describe('the week selector', () => {
	test('never goes into the future', async () => {
		await openWeek();
		expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
	});

	test.each(['2027-02-31', '2027-03-01'])('falls back to this week for date=%s', async (date) => {
		await openWeek({ initialUrl: `/week?date=${date}` });
		expect(getHeading('This week')).toBeOnTheScreen();
	});

	test('leads back to this week', async () => {
		await openWeek({ initialUrl: '/week?date=2026-06-10' });
		await pressControl('Back to this week');
		expect(getHeading('This week')).toBeOnTheScreen();
	});

	test('follows today into a new week', async () => {
		await openWeek();
		await pressControl('Previous week');
		await pressControl('Next week');
		await resumeApp({ now: new Date(2027, 0, 18, 7) });
		expect(screen.getByText('18 – 24 January')).toBeOnTheScreen();
	});

	test('keeps a choice made after a link across a change of tab', async () => {
		await openWeek({ initialUrl: '/week?date=2027-01-06' });
		await pressControl('Previous week');
		await openTab('Today');
		await openTab('Week');
		expect(getHeading('2 weeks ago')).toBeOnTheScreen();
	});

	test('follows the same link a second time', async () => {
		await openWeek({ initialUrl: '/week?date=2027-01-06' });
		await pressControl('Previous week');
		await openTab('Today');
		await openUrl('/week?date=2027-01-06');
		expect(getHeading('Last week')).toBeOnTheScreen();
	});
});
