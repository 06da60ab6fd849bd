import { screen } from 'expo-router/testing-library';

import { completeOnboarding } from '@/test/onboardingSteps';
import { renderApp } from '@/test/renderApp';
import { openTab, pressControl } from '@/test/userActions';

beforeEach(async () => {
	await renderApp({ isOnboarded: false });
	await completeOnboarding(['Brain fog', 'Hot flashes']);
	await pressControl('Start 7-day free trial');
});

test('Today shows exactly the two chosen sliders', () => {
	const sliderNames = screen.getAllByRole('adjustable').map((slider) => slider.props['aria-label']);
	expect(sliderNames).toEqual(['Hot flashes', 'Brain fog']);
});

test('setupDay is 1', () => {
	expect(screen.getByText('Day 1 of 7')).toBeOnTheScreen();
});

test('the Calendar shows no dots', async () => {
	await openTab('Calendar');
	expect(screen.getByRole('button', { name: /^Thursday 14 January/ })).toBeOnTheScreen();
	expect(
		screen.queryAllByRole('button', { name: /January, (low|mid|high|no score|period)/ }),
	).toEqual([]);
});
