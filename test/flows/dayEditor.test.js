import { screen } from 'expo-router/testing-library';

import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { readStoredDay } from '@/test/storedData';
import { adjustSlider, getSlider, pressControl, setScore, typeText } from '@/test/userActions';

const YESTERDAY_ENTRY = {
	date: YESTERDAY,
	scores: { 'hot-flashes': 5, 'brain-fog': 3, fatigue: 9 },
};
const PARTIAL_ENTRY = { date: TODAY, scores: { 'brain-fog': 8 } };

const readScores = (services) => readStoredDay(services, TODAY).scores;
const queryButton = (name) => screen.queryByRole('button', { name });

describe('the note', () => {
	test('survives whole when the process is killed right after typing', async () => {
		const services = await renderApp();
		await typeText('Note', ' Woke at three. \n');
		await renderApp({ services });
		expect(screen.getByLabelText('Note')).toHaveProp('value', ' Woke at three. \n');
	});

	test('is not stored while it is only whitespace', async () => {
		const services = await renderApp();
		await typeText('Note', ' \n');
		expect(readStoredDay(services, TODAY)).toBeNull();
	});

	test('keeps typed whitespace in the field', async () => {
		await renderApp();
		await typeText('Note', ' \n');
		expect(screen.getByLabelText('Note')).toHaveProp('value', ' \n');
	});

	test('shows a counter near the limit', async () => {
		await renderApp();
		await typeText('Note', 'a'.repeat(1900));
		expect(screen.getByText('1,900 / 2,000')).toBeOnTheScreen();
	});

	test('cuts a longer paste with a message, and not inside a surrogate pair', async () => {
		const services = await renderApp();
		await typeText('Note', `${'a'.repeat(1999)}😀`);
		expect(readStoredDay(services, TODAY).note).toBe('a'.repeat(1999));
		expect(screen.getByText(/holds 2,000 characters/)).toBeOnTheScreen();
	});

	test('grows inside a keyboard-aware scroll view, which keeps the caret visible', async () => {
		await renderApp({ dayEntries: [{ date: TODAY, note: 'line\n'.repeat(15) }] });
		let ancestor = screen.getByLabelText('Note');
		expect(ancestor).toHaveProp('scrollEnabled', false);
		while (ancestor.props.bottomOffset === undefined) ancestor = ancestor.parent;
		expect(ancestor.props.bottomOffset).toBeGreaterThan(0);
	});
});

describe('quick fills', () => {
	test('"Same as yesterday" fills only the unset, active sliders', async () => {
		const services = await renderApp({ dayEntries: [YESTERDAY_ENTRY, PARTIAL_ENTRY] });
		await pressControl('Same as yesterday');
		expect(readScores(services)).toEqual({ 'hot-flashes': 5, 'brain-fog': 8 });
	});

	test('"Set the rest to 0" fills only the unset, active sliders', async () => {
		const services = await renderApp({ dayEntries: [PARTIAL_ENTRY] });
		await pressControl('Set the rest to 0');
		expect(readScores(services)).toEqual({ 'hot-flashes': 0, 'brain-fog': 8 });
	});

	test('Undo unsets what the fill set', async () => {
		const services = await renderApp({ dayEntries: [YESTERDAY_ENTRY, PARTIAL_ENTRY] });
		await pressControl('Same as yesterday');
		await pressControl('Undo');
		expect(readScores(services)).toEqual({ 'brain-fog': 8 });
	});

	test('Undo keeps a score that was changed after the fill', async () => {
		const services = await renderApp({ dayEntries: [YESTERDAY_ENTRY] });
		await pressControl('Same as yesterday');
		await adjustSlider('Hot flashes', 'increment');
		await pressControl('Undo');
		expect(readScores(services)).toEqual({ 'hot-flashes': 6 });
	});

	test('"Same as yesterday" is not offered when yesterday has nothing to copy', async () => {
		await renderApp({
			dayEntries: [{ date: YESTERDAY, scores: { 'brain-fog': 3 } }, PARTIAL_ENTRY],
		});
		expect(queryButton('Same as yesterday')).toBeNull();
	});

	test('"Set the rest to 0" is not offered once every slider is set', async () => {
		await renderApp({ dayEntries: [PARTIAL_ENTRY] });
		await setScore('Hot flashes', 0);
		expect(queryButton('Set the rest to 0')).toBeNull();
	});
});

describe('an inactive symptom', () => {
	test('appears, labelled, on a day where it has a score', async () => {
		await renderApp({ initialUrl: `/day/${YESTERDAY}`, dayEntries: [YESTERDAY_ENTRY] });
		expect(screen.getByText('Inactive · High')).toBeOnTheScreen();
	});

	test('does not appear on a day without its score', async () => {
		await renderApp({ dayEntries: [YESTERDAY_ENTRY] });
		expect(screen.queryByRole('adjustable', { name: 'Fatigue' })).toBeNull();
	});

	test('stays after its score is cleared, so that it can be set again', async () => {
		await renderApp({ initialUrl: `/day/${YESTERDAY}`, dayEntries: [YESTERDAY_ENTRY] });
		await pressControl('Clear Fatigue');
		expect(getSlider('Fatigue')).toBeOnTheScreen();
	});
});

test('the period toggle alone makes an entry', async () => {
	const services = await renderApp();
	await pressControl('Period today', 'switch');
	expect(readStoredDay(services, TODAY).period).toBe(true);
});

test('a flow can be chosen once the period toggle is on', async () => {
	const services = await renderApp({ dayEntries: [{ date: TODAY, period: true }] });
	await pressControl('Heavy', 'radio');
	expect(readStoredDay(services, TODAY).flow).toBe('heavy');
});

test('pressing the chosen flow again removes it', async () => {
	const services = await renderApp({ dayEntries: [{ date: TODAY, period: true, flow: 'heavy' }] });
	await pressControl('Heavy', 'radio');
	expect(readStoredDay(services, TODAY)).not.toHaveProperty('flow');
});

test('a factor alone makes an entry', async () => {
	const services = await renderApp();
	await pressControl('Alcohol', 'checkbox');
	expect(readStoredDay(services, TODAY).factorIds).toEqual(['alcohol']);
});

test('a custom factor is added from the editor and appears as a chip', async () => {
	await renderApp();
	await pressControl('Edit triggers and habits');
	await pressControl('Add a trigger or habit');
	await typeText('Name', 'Long drive');
	await pressControl('Add');
	await pressControl('Back');
	expect(screen.getByRole('checkbox', { name: 'Long drive' })).toBeOnTheScreen();
});

test('with no active symptom, Today links to the Symptoms Manager', async () => {
	await renderApp({ activeSymptomIds: [] });
	await pressControl('Choose symptoms');
	expect(screen).toHavePathname('/more/symptoms');
});

test('turning the period off and on again keeps its flow', async () => {
	const services = await renderApp({ dayEntries: [{ date: TODAY, period: true, flow: 'heavy' }] });
	await pressControl('Period today', 'switch');
	await pressControl('Period today', 'switch');
	expect(readStoredDay(services, TODAY).flow).toBe('heavy');
});
