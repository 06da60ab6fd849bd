import { screen } from 'expo-router/testing-library';

import { SETUP_TIPS } from '@/constants/setupTips';
import { addDays } from '@/lib/dates';
import { renderApp, TODAY } from '@/test/renderApp';
import { pressControl } from '@/test/userActions';

const renderSetupDay = (setupDay) =>
	renderApp({ settings: { setupStartDate: addDays(TODAY, 1 - setupDay) } });

test('the guide counts the days since setup started', async () => {
	await renderSetupDay(3);
	expect(screen.getByText('Day 3 of 7')).toBeOnTheScreen();
});

test('the guide is gone on the eighth day', async () => {
	await renderSetupDay(8);
	expect(screen.queryByText(/^Day \d+ of 7$/)).toBeNull();
});

test('the guide shows day 1 when travel puts its start in the future', async () => {
	await renderSetupDay(0);
	expect(screen.getByText('Day 1 of 7')).toBeOnTheScreen();
});

test.each(SETUP_TIPS.map((tip, index) => ({ ...tip, setupDay: index + 1 })))(
	'the tip of day $setupDay opens $href',
	async ({ setupDay, linkLabel, href }) => {
		await renderSetupDay(setupDay);
		await pressControl(linkLabel, 'link');
		expect(screen).toHavePathname(href);
		expect(screen.getSegments()[0]).toBe('(journal)');
	},
);
