import { screen } from 'expo-router/testing-library';

import { createFakeDevice } from '@/dev/fakeDevice';
import { addDays } from '@/lib/dates';
import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { readStoredDay } from '@/test/storedData';
import { pressControl } from '@/test/userActions';

const NOTICE_TEXT = /usually not serious/;
const FULL_DAY = {
	date: '2027-01-06',
	period: true,
	flow: 'heavy',
	note: 'Tired',
	scores: { 'brain-fog': 4 },
};

const getButton = (name) => screen.getByRole('button', { name });

function openPeriodLog(periodDates, options) {
	const dayEntries = periodDates.map((date) => ({ date, period: true }));
	return renderApp({ initialUrl: '/more/periods', dayEntries, ...options });
}

async function addPeriodDays(dayLabels, submitLabel) {
	await pressControl('Add period days');
	for (const label of dayLabels) await pressControl(label);
	await pressControl(submitLabel);
}

async function deleteFullDay() {
	const services = await openPeriodLog([], { dayEntries: [FULL_DAY] });
	await pressControl('6 January 2027, 1 day');
	await pressControl('Delete period day Wednesday 6 January');
	return services;
}

describe('days since the last period', () => {
	test('in New York, 1 March to 9 March is 8 days', async () => {
		const device = createFakeDevice({ timeZone: 'America/New_York' });
		const now = new Date('2026-03-09T04:30:00Z');
		await openPeriodLog(['2026-03-01'], { now, services: { device } });
		expect(screen.getByLabelText(/^8 days since your last period/)).toBeOnTheScreen();
	});

	test.each([
		[TODAY, 'Today is a period day. It started today'],
		[YESTERDAY, '1 day since your last period. Your last period day was yesterday'],
		[
			'2023-11-10',
			'1,161 days since your last period. It ended on 10 November 2023, 3 years and 2 months ago',
		],
	])('a last period day of %s reads "%s"', async (date, expectedLabel) => {
		await openPeriodLog([date]);
		expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
	});
});

describe('cycle lengths', () => {
	test('13, 14 and 17 October are two runs and no cycle', async () => {
		await openPeriodLog(['2026-10-13', '2026-10-14', '2026-10-17']);
		expect(getButton('13 October 2026, 2 days')).toBeOnTheScreen();
		expect(getButton('17 October 2026, 1 day')).toBeOnTheScreen();
		expect(screen.queryByText('Days from one start to the next')).toBeNull();
	});

	test('starts on 1 March and 20 May are 80 days apart', async () => {
		await openPeriodLog(['2026-03-01', '2026-05-20']);
		expect(screen.getByLabelText('1 Mar: 80')).toBeOnTheScreen();
	});
});

describe('editing a run', () => {
	test('a day’s flow is stored', async () => {
		const services = await openPeriodLog(['2027-01-06']);
		await pressControl('6 January 2027, 1 day');
		await pressControl('Light', 'radio');
		expect(readStoredDay(services, '2027-01-06').flow).toBe('light');
	});

	test('deleting a day keeps its scores and note', async () => {
		const services = await deleteFullDay();
		const { note, scores } = FULL_DAY;
		expect(readStoredDay(services, FULL_DAY.date)).toMatchObject({ period: false, note, scores });
	});

	test('Undo restores the day with its flow', async () => {
		const services = await deleteFullDay();
		await pressControl('Undo');
		expect(readStoredDay(services, FULL_DAY.date)).toMatchObject(FULL_DAY);
	});

	test('a future-dated day cannot be changed', async () => {
		await openPeriodLog(['2027-01-15']);
		await pressControl('15 January 2027, 1 day');
		expect(getButton('Delete period day Friday 15 January')).toBeDisabled();
		expect(screen.getByRole('radio', { name: 'Light' })).toBeDisabled();
	});
});

describe('adding days', () => {
	test('days picked in two months become one run', async () => {
		await openPeriodLog([]);
		const labels = ['Friday 1 January', 'Previous month', 'Thursday 31 December 2026'];
		await addPeriodDays(labels, 'Add 2 days');
		expect(getButton('31 December 2026, 2 days')).toBeOnTheScreen();
	});

	test('a second tap deselects a day', async () => {
		await openPeriodLog([]);
		await pressControl('Add period days');
		await pressControl('Friday 1 January');
		await pressControl('Friday 1 January');
		expect(getButton('Add days')).toBeDisabled();
	});

	test('future days and logged period days cannot be picked', async () => {
		await openPeriodLog(['2027-01-06']);
		await pressControl('Add period days');
		expect(getButton('Friday 15 January')).toBeDisabled();
		expect(getButton('Wednesday 6 January, already logged')).toBeDisabled();
	});

	test('closing the sheet with picked days asks first', async () => {
		await openPeriodLog([]);
		await addPeriodDays(['Friday 1 January'], 'Close');
		expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
	});

	test('a picked day that travel has put in the future is left out with a message', async () => {
		const device = createFakeDevice({ timeZone: 'Pacific/Auckland' });
		await openPeriodLog([], { now: new Date('2026-05-26T21:00:00Z'), services: { device } });
		await pressControl('Add period days');
		await pressControl('Wednesday 27 May');
		await pressControl('Tuesday 26 May');
		device.setTimeZone('Pacific/Honolulu');
		await pressControl('Add 2 days');
		expect(getButton('26 May 2026, 1 day')).toBeOnTheScreen();
		expect(screen.getByText(/was left out/)).toBeOnTheScreen();
	});
});

describe('the note about bleeding', () => {
	const DATES_AROUND_GAP = ['2025-06-01', '2027-01-06'];

	test('it shows after a year without a period', async () => {
		await openPeriodLog(DATES_AROUND_GAP);
		expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();
	});

	test('it shows for a recent day in postmenopause', async () => {
		await openPeriodLog(['2027-01-06'], { settings: { stage: 'post' } });
		expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();
	});

	test('it does not show for a new user’s first period', async () => {
		await openPeriodLog(['2027-01-06']);
		expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
	});

	test('its dismissal survives a relaunch and the run growing at both ends', async () => {
		const services = await openPeriodLog(DATES_AROUND_GAP);
		await pressControl('Got it');
		await openPeriodLog(['2027-01-05', '2027-01-07'], { services });
		expect(getButton('5 January 2027, 3 days')).toBeOnTheScreen();
		expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
	});
});

test('a long log renders only its first rows', async () => {
	await openPeriodLog(Array.from({ length: 150 }, (_, index) => addDays(TODAY, -28 * (index + 1))));
	expect(screen.getAllByRole('button', { expanded: false }).length).toBeLessThan(50);
});
