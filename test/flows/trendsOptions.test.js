import { screen } from 'expo-router/testing-library';

import { renderApp, TODAY } from '@/test/renderApp';
import { openTab, openUrl, pressControl } from '@/test/userActions';

const scores = { 'hot-flashes': 2, 'brain-fog': 8, fatigue: 6, anxiety: 4 };

const openTrends = (options) =>
	renderApp({
		initialUrl: '/trends',
		activeSymptomIds: Object.keys(scores),
		dayEntries: [{ date: TODAY, scores }],
		...options,
	});
const listCheckedLabels = (role) =>
	screen
		.queryAllByRole(role, { checked: true })
		.map((control) => control.props.accessibilityLabel)
		.sort();

async function openFromWeek(symptomName) {
	await openTab('Week');
	await pressControl(new RegExp(`^${symptomName}, average`));
}

describe('symptoms', () => {
	test('the three highest are selected at first', async () => {
		await openTrends();
		expect(listCheckedLabels('checkbox')).toEqual(['Anxiety', 'Brain fog', 'Fatigue']);
	});

	test('a fourth is refused with a message', async () => {
		await openTrends();
		await pressControl('Hot flashes', 'checkbox');
		expect(screen.getByText(/Turn one off to add “Hot flashes”/)).toBeOnTheScreen();
		expect(listCheckedLabels('checkbox')).toEqual(['Anxiety', 'Brain fog', 'Fatigue']);
	});

	test('the choice survives a relaunch', async () => {
		const services = await openTrends();
		await pressControl('Fatigue', 'checkbox');
		await openTrends({ services });
		expect(listCheckedLabels('checkbox')).toEqual(['Anxiety', 'Brain fog']);
	});

	test('a new symptom takes the position of the removed one in the legend', async () => {
		await openTrends();
		await pressControl('Brain fog', 'checkbox');
		await pressControl('Hot flashes', 'checkbox');
		expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
			text: 'This week: Hot flashes 2.0, Fatigue 6.0, Anxiety 4.0',
		});
	});

	test('with none selected, the chart asks for one', async () => {
		await openTrends({ settings: { trendSymptomIds: ['fatigue'] } });
		await pressControl('Fatigue', 'checkbox');
		expect(screen.getByText(/^Choose up to three symptoms/)).toBeOnTheScreen();
	});

	test('an inactive one is offered, labelled, only if it has scores', async () => {
		await openTrends({ activeSymptomIds: ['brain-fog', 'fatigue', 'anxiety'] });
		expect(screen.getByRole('checkbox', { name: /inactive/ })).toHaveAccessibleName(
			'Hot flashes (inactive)',
		);
	});
});

describe('a link to a symptom', () => {
	test('shows that symptom alone', async () => {
		await openTrends();
		await openFromWeek('Hot flashes');
		expect(listCheckedLabels('checkbox')).toEqual(['Hot flashes']);
	});

	test('does not override a later choice', async () => {
		await openTrends({ initialUrl: '/trends?symptom=hot-flashes' });
		await pressControl('Fatigue', 'checkbox');
		await openTab('Week');
		await openTab('Trends');
		expect(listCheckedLabels('checkbox')).toEqual(['Fatigue', 'Hot flashes']);
	});

	test('works a second time', async () => {
		await openTrends({ initialUrl: '/week' });
		await openFromWeek('Hot flashes');
		await pressControl('Hot flashes', 'checkbox');
		await openFromWeek('Hot flashes');
		expect(listCheckedLabels('checkbox')).toEqual(['Hot flashes']);
	});
});

describe('the range', () => {
	test('survives a relaunch', async () => {
		const services = await openTrends();
		await pressControl('26 weeks', 'radio');
		await openTrends({ services });
		expect(listCheckedLabels('radio')).toEqual(['26 weeks']);
	});

	test('falls back to the stored one for an invalid link', async () => {
		await openTrends({ initialUrl: '/trends?range=5', settings: { trendRange: 26 } });
		expect(listCheckedLabels('radio')).toEqual(['26 weeks']);
	});

	test('can be changed after a link', async () => {
		await openTrends({ initialUrl: '/trends?range=4' });
		await pressControl('26 weeks', 'radio');
		expect(listCheckedLabels('radio')).toEqual(['26 weeks']);
	});

	test('follows the same link a second time', async () => {
		await openTrends({ initialUrl: '/trends?range=4' });
		await pressControl('26 weeks', 'radio');
		await openUrl('/trends?range=4');
		expect(listCheckedLabels('radio')).toEqual(['4 weeks']);
	});
});
