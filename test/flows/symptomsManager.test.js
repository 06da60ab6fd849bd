import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { readStoredDay, readStoredValue } from '@/test/storedData';
import { advanceTime, dragVertically, getSlider, pressControl, typeText } from '@/test/userActions';

const ITCHY_SKIN = { id: 'itchy', name: 'Itchy skin' };

const openManager = (options) => renderApp({ initialUrl: '/more/symptoms', ...options });
const listCustomNames = (services) =>
	readStoredValue(services, 'symptoms')
		.filter((symptom) => !symptom.builtIn)
		.map((symptom) => symptom.name);
const listSliderNames = () =>
	screen.getAllByRole('adjustable').map((slider) => slider.props['aria-label']);

async function typeNewName(name) {
	await pressControl('Add a symptom');
	await typeText('Name', name);
}

test('an activated symptom appears on Today', async () => {
	await openManager();
	await pressControl('Fatigue', 'switch');
	await pressControl('Back');
	expect(listSliderNames()).toEqual(['Hot flashes', 'Brain fog', 'Fatigue']);
});

test('a deactivated symptom keeps its scores', async () => {
	const services = await openManager({ dayEntries: [{ date: TODAY, scores: { 'brain-fog': 4 } }] });
	await pressControl('Brain fog', 'switch');
	expect(readStoredDay(services, TODAY).scores).toEqual({ 'brain-fog': 4 });
});

test('a new name is trimmed, with inner whitespace collapsed', async () => {
	const services = await openManager();
	await typeNewName('  Dry   eyes ');
	await pressControl('Add');
	expect(listCustomNames(services)).toEqual(['Dry eyes']);
});

test('a double tap on Add adds one symptom', async () => {
	const services = await openManager();
	await typeNewName('Dry eyes');
	const addButton = screen.getByRole('button', { name: 'Add' });
	fireEvent.press(addButton);
	fireEvent.press(addButton);
	await advanceTime(0);
	expect(listCustomNames(services)).toEqual(['Dry eyes']);
});

test.each([
	['a blank name', '   ', 'Enter a name.'],
	['a name of 41 characters', 'a'.repeat(41), 'Use 40 characters or fewer.'],
	['a duplicate in another case', ' HOT  flashes', 'That name is already on your list.'],
	['a duplicate in another Unicode form', 'Nause\u0301e', 'That name is already on your list.'],
])('%s is refused with a message', async (_, name, expectedMessage) => {
	const services = await openManager({ customSymptoms: [{ id: 'nausea', name: 'Naus\u00e9e' }] });
	await typeNewName(name);
	await pressControl('Add');
	expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	expect(listCustomNames(services)).toHaveLength(1);
});

test('the name of an inactive symptom offers to activate it', async () => {
	await openManager();
	await typeNewName('anxiety');
	await pressControl('Activate Anxiety');
	expect(screen.getByRole('switch', { name: 'Anxiety' })).toBeChecked();
});

test('a suggestion becomes an ordinary custom symptom', async () => {
	const services = await openManager();
	await pressControl('Add a symptom');
	await pressControl('Low mood');
	await pressControl('Add');
	expect(listCustomNames(services)).toEqual(['Low mood']);
});

test('closing the sheet with typed text asks first, and can keep the text', async () => {
	await openManager();
	await typeNewName('Dry eyes');
	await pressControl('Close');
	await pressControl('Keep editing');
	expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dry eyes');
});

test('an open sheet hides the screen behind it from screen readers', async () => {
	await openManager();
	await pressControl('Add a symptom');
	expect(screen.queryByRole('switch')).toBeNull();
});

test('a renamed symptom keeps its scores', async () => {
	await openManager({
		customSymptoms: [ITCHY_SKIN],
		dayEntries: [{ date: TODAY, scores: { itchy: 6 } }],
	});
	await pressControl('Edit Itchy skin');
	await typeText('Name', 'ITCHY SKIN');
	await pressControl('Save');
	await pressControl('Back');
	expect(getSlider('ITCHY SKIN')).toHaveAccessibilityValue({ now: 6 });
});

test('a built-in symptom has no edit button', async () => {
	await openManager();
	expect(screen.queryByRole('button', { name: 'Edit Hot flashes' })).toBeNull();
});

test('the deletion dialog states the number of scores', async () => {
	await openManager({
		customSymptoms: [ITCHY_SKIN],
		dayEntries: [TODAY, YESTERDAY].map((date) => ({ date, scores: { itchy: 0 } })),
	});
	await pressControl('Edit Itchy skin');
	await pressControl('Delete symptom');
	expect(screen.getByText(/also deletes 2 scores/)).toBeOnTheScreen();
});

test('cancelling a deletion keeps the symptom', async () => {
	const services = await openManager({ customSymptoms: [ITCHY_SKIN] });
	await pressControl('Edit Itchy skin');
	await pressControl('Delete symptom');
	await pressControl('Keep it');
	expect(listCustomNames(services)).toEqual(['Itchy skin']);
});

test('the order changes without dragging, and Today follows it', async () => {
	await openManager();
	await pressControl('Change order');
	await pressControl('Move Brain fog up');
	await pressControl('Done');
	await pressControl('Back');
	expect(listSliderNames()).toEqual(['Brain fog', 'Hot flashes']);
});

test('the order changes by dragging a handle', async () => {
	await openManager({ activeSymptomIds: ['hot-flashes', 'brain-fog', 'fatigue'] });
	await pressControl('Change order');
	await dragVertically('Hot flashes reorder', 140);
	await pressControl('Done');
	await pressControl('Back');
	expect(listSliderNames()).toEqual(['Brain fog', 'Fatigue', 'Hot flashes']);
});

test('dragging a sheet down closes it', async () => {
	await openManager();
	await pressControl('Add a symptom');
	await dragVertically('sheet-drag', 200);
	expect(screen.queryByLabelText('Name')).toBeNull();
});
