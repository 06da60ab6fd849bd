import { screen } from 'expo-router/testing-library';

import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { readStoredDay } from '@/test/storedData';
import { getSlider, pressControl, setScore, typeText } from '@/test/userActions';

const FULL_ENTRY = { date: YESTERDAY, scores: { 'brain-fog': 3 }, note: 'Tired', period: true };

const openDay = (date, dayEntries) => renderApp({ initialUrl: `/day/${date}`, dayEntries });

test('an edit is stored on the open date', async () => {
	const services = await openDay('2026-12-31');
	await setScore('Brain fog', 0);
	expect(readStoredDay(services, '2026-12-31').scores).toEqual({ 'brain-fog': 0 });
});

test('Previous day shows the entry of the day before', async () => {
	await openDay(TODAY, [FULL_ENTRY]);
	await pressControl('Previous day');
	expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tired');
});

test('Next day stops at today', async () => {
	await openDay(YESTERDAY);
	await pressControl('Next day');
	expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('Back leaves Day Detail in one step after moving between days', async () => {
	await openDay(TODAY);
	await pressControl('Previous day');
	await pressControl('Back');
	expect(screen).toHavePathname('/');
});

test('Today shows an edit made in Day Detail', async () => {
	await openDay(TODAY);
	await typeText('Note', 'From the calendar');
	await pressControl('Back');
	expect(screen.getByLabelText('Note')).toHaveDisplayValue('From the calendar');
});

test('Clear day names what will be lost', async () => {
	await openDay(YESTERDAY, [FULL_ENTRY]);
	await pressControl('Clear day');
	expect(screen.getByText(/removes 1 score, your note and the period mark/)).toBeOnTheScreen();
});

test('confirming Clear day deletes the entry and empties the editor', async () => {
	const services = await openDay(YESTERDAY, [FULL_ENTRY]);
	await pressControl('Clear day');
	await pressControl('Clear day');
	expect(readStoredDay(services, YESTERDAY)).toBeNull();
	expect(getSlider('Brain fog')).toHaveAccessibilityValue({ text: 'Not logged' });
});

test('cancelling Clear day keeps the entry', async () => {
	const services = await openDay(YESTERDAY, [FULL_ENTRY]);
	await pressControl('Clear day');
	await pressControl('Keep it');
	expect(readStoredDay(services, YESTERDAY)).toMatchObject(FULL_ENTRY);
});

test('a treatment of that day is shown, and opens its page', async () => {
	const timelineEvents = [{ id: 'patch', date: YESTERDAY, title: 'Started HRT patch', note: '' }];
	await renderApp({ initialUrl: `/day/${YESTERDAY}`, timelineEvents });
	await pressControl(/Started HRT patch/);
	expect(screen).toHavePathname('/more/events/patch');
});

test('a period day logged after menopause shows the note about bleeding', async () => {
	await renderApp({ initialUrl: `/day/${YESTERDAY}`, settings: { stage: 'post' } });
	await pressControl('Period on this day', 'switch');
	expect(screen.getByText(/worth having a doctor check/)).toBeOnTheScreen();
});
