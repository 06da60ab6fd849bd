import { screen } from 'expo-router/testing-library';

import { createFakeStorage } from '@/dev/fakeStorage';
import { listDates } from '@/lib/dates';
import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { readStoredValue } from '@/test/storedData';
import { openTab, pressControl, typeText } from '@/test/userActions';

const QUESTION = { id: 'sleep', text: 'What could help my sleep?' };

const openSummary = (options) => renderApp({ initialUrl: '/more/appointment', ...options });
const createScoredDay = (date, score) => ({ date, scores: { 'hot-flashes': score } });
const createPeriodDays = (startDate, endDate) =>
	listDates(startDate, endDate).map((date) => ({ date, period: true }));
const listQuestionTexts = (services) =>
	readStoredValue(services, 'appointmentQuestions').map((question) => question.text);

async function addQuestion(text) {
	await pressControl('Add a question');
	await typeText('Your question', text);
	await pressControl('Add');
}

describe('the summary', () => {
	test('it gives the range, the stage and the days logged', async () => {
		await openSummary({ dayEntries: [createScoredDay(TODAY, 3)] });
		expect(screen.getByText('26 October – 14 January')).toBeOnTheScreen();
		expect(screen.getByText('Perimenopause · 1 of 81 days logged')).toBeOnTheScreen();
	});

	test('a symptom has its average and its days at 7 or more', async () => {
		await openSummary({ dayEntries: [createScoredDay(YESTERDAY, 7), createScoredDay(TODAY, 0)] });
		expect(
			screen.getByLabelText('Hot flashes, average 3.5, 7 or more on 1 of 2 days'),
		).toBeOnTheScreen();
	});

	test('a longer range includes older days', async () => {
		await openSummary({ dayEntries: [createScoredDay('2026-08-01', 9)] });
		await pressControl('26 weeks', 'radio');
		expect(screen.getByText('9.0')).toBeOnTheScreen();
	});

	test('a period that began before the range has its true start', async () => {
		await openSummary({ dayEntries: createPeriodDays('2026-10-24', '2026-10-27') });
		expect(screen.getByText('Started 24 October 2026')).toBeOnTheScreen();
	});

	test('with no period in the range, it gives the last period day', async () => {
		await openSummary({ dayEntries: createPeriodDays('2026-01-12', '2026-01-14') });
		expect(screen.getByText(/last period day was 14 January 2026, 365 days ago/)).toBeOnTheScreen();
	});

	test('a treatment is compared with days before the range', async () => {
		await openSummary({
			timelineEvents: [{ id: 'patch', date: '2026-10-26', title: 'Started HRT patch' }],
			dayEntries: [createScoredDay('2026-08-03', 8), createScoredDay(TODAY, 3)],
		});
		expect(
			screen.getByLabelText('Hot flashes, 8.0 over 1 day before, 3.0 over 1 day since'),
		).toBeOnTheScreen();
	});

	test('a treatment from before the range keeps its comparison', async () => {
		await openSummary({
			timelineEvents: [{ id: 'gel', date: '2024-03-01', title: 'Started gel' }],
			dayEntries: [createScoredDay('2024-02-01', 8), createScoredDay('2024-04-01', 3)],
		});
		expect(screen.getByLabelText(/8.0 over 1 day before, 3.0 over 1 day since/)).toBeOnTheScreen();
	});

	test('a journal younger than the range says when it began', async () => {
		await openSummary({ settings: { setupStartDate: YESTERDAY } });
		expect(screen.getByText('This journal began on 13 January')).toBeOnTheScreen();
	});

	test('a treatment from before the range opens its page', async () => {
		await openSummary({
			timelineEvents: [{ id: 'gel', date: '2024-03-01', title: 'Started gel' }],
		});
		await pressControl('Started gel, 1 March 2024');
		expect(screen).toHavePathname('/more/events/gel');
	});

	test('with a period in the range, no old entry is read', async () => {
		const storage = createFakeStorage();
		const getString = jest.spyOn(storage, 'getString');
		await openSummary({
			services: { storage },
			dayEntries: [createScoredDay('2020-01-01', 5), { date: TODAY, period: true }],
		});
		expect(getString).not.toHaveBeenCalledWith('dayEntries/2020-01-01');
	});

	test('without scores, it leads to Today', async () => {
		await renderApp();
		await openTab('More');
		await pressControl(/^Appointment summary/);
		await pressControl('Go to Today');
		expect(screen).toHavePathname('/');
	});
});

describe('the questions', () => {
	test('a question can be added to an empty journal', async () => {
		await openSummary();
		await addQuestion('Could I try a gel?');
		expect(screen.getByRole('button', { name: 'Could I try a gel?' })).toBeOnTheScreen();
	});

	test.each([
		['a blank question', ' \n ', 'Write your question.'],
		['a question of 201 characters', 'a'.repeat(201), 'Use 200 characters or fewer.'],
		['a duplicate', 'what could help my SLEEP?', 'That question is already on your list.'],
	])('%s is refused with a message', async (_, text, expectedMessage) => {
		const services = await openSummary({ appointmentQuestions: [QUESTION] });
		await addQuestion(text);
		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(listQuestionTexts(services)).toEqual([QUESTION.text]);
	});

	test('an edit replaces the question', async () => {
		const services = await openSummary({ appointmentQuestions: [QUESTION] });
		await pressControl(QUESTION.text);
		await typeText('Your question', 'What could help my SLEEP?');
		await pressControl('Save');
		expect(listQuestionTexts(services)).toEqual(['What could help my SLEEP?']);
	});

	test('a question is deleted after confirmation', async () => {
		const services = await openSummary({ appointmentQuestions: [QUESTION] });
		await pressControl(QUESTION.text);
		await pressControl('Delete');
		await pressControl('Delete question');
		expect(listQuestionTexts(services)).toEqual([]);
	});
});
