import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeDevice } from '@/dev/fakeDevice';
import { renderApp } from '@/test/renderApp';
import { advanceTime, getSlider, pressControl, setScore } from '@/test/userActions';

const END_OF_JANUARY = new Date(2027, 0, 31, 23, 59);
const TWO_MINUTES_MS = 120000;
const MIXED_DAY = { date: '2027-01-12', scores: { 'hot-flashes': 9, 'brain-fog': 0, fatigue: 0 } };

const openCalendar = (options) => renderApp({ initialUrl: '/calendar', ...options });
const getButton = (name) => screen.getByRole('button', { name });

async function swipeMonth(translationX) {
	const events = [{ state: State.ACTIVE }, { state: State.END, translationX }];
	await act(async () => fireGestureHandler(getByGestureTestId('month swipe'), events));
	await advanceTime(1);
}

describe('days', () => {
	test('a screen reader hears the date, the band and the period', async () => {
		await openCalendar({
			now: new Date(2026, 9, 20, 9),
			dayEntries: [{ date: '2026-10-12', scores: { 'hot-flashes': 8 }, period: true }],
		});
		expect(getButton('Monday 12 October, high, period')).toBeOnTheScreen();
	});

	test('day numbers scale with the system font', async () => {
		await openCalendar();
		expect(screen.getByText('12')).toHaveProp('maxFontSizeMultiplier', 2);
		expect(screen.getByText('12')).not.toHaveProp('allowFontScaling', false);
	});

	test('in Los Angeles, tapping the 28th opens the 28th', async () => {
		const device = createFakeDevice({ timeZone: 'America/Los_Angeles' });
		await openCalendar({ now: new Date('2027-01-30T04:00:00Z'), services: { device } });
		await pressControl('Thursday 28 January');
		expect(screen).toHavePathname('/day/2027-01-28');
	});

	test('future days are disabled, by the phone’s own date', async () => {
		const device = createFakeDevice({ timeZone: 'America/Los_Angeles' });
		await openCalendar({ now: new Date('2027-01-30T04:00:00Z'), services: { device } });
		expect(getButton('Friday 29 January')).toBeEnabled();
		expect(getButton('Saturday 30 January')).toBeDisabled();
	});

	test('an entry that travel left in next month opens read-only', async () => {
		const dayEntries = [{ date: '2027-02-01', scores: { 'hot-flashes': 2 } }];
		await openCalendar({ now: END_OF_JANUARY, dayEntries });
		await pressControl('Next month');
		await pressControl('Monday 1 February, low');
		expect(getSlider('Hot flashes')).toBeDisabled();
	});

	test('an edit shows after going back', async () => {
		await openCalendar();
		await pressControl('Tuesday 12 January');
		await setScore('Brain fog', 1);
		await pressControl('Back');
		expect(getButton('Tuesday 12 January, low')).toBeOnTheScreen();
	});
});

describe('month navigation', () => {
	test('the arrow shows the previous month', async () => {
		await openCalendar();
		await pressControl('Previous month');
		expect(getButton('Thursday 31 December 2026')).toBeOnTheScreen();
	});

	test('a swipe to the right shows the previous month', async () => {
		await openCalendar();
		await swipeMonth(120);
		expect(getButton('December 2026')).toBeOnTheScreen();
	});

	test('neither the arrow nor a swipe goes past this month', async () => {
		await openCalendar();
		await swipeMonth(-120);
		expect(getButton('January 2027')).toBeOnTheScreen();
		expect(getButton('Next month')).toBeDisabled();
	});

	test('a month 15 years back is four taps away', async () => {
		await openCalendar();
		for (const name of ['January 2027', '2027', '2012', 'March 2012']) await pressControl(name);
		expect(getButton('Thursday 1 March 2012')).toBeOnTheScreen();
	});

	test('the month follows today across midnight', async () => {
		await openCalendar({ now: END_OF_JANUARY });
		await advanceTime(TWO_MINUTES_MS);
		expect(getButton('Monday 1 February')).toBeEnabled();
	});

	test('a month that the user moved to stays across midnight', async () => {
		await openCalendar({ now: END_OF_JANUARY });
		await pressControl('Previous month');
		await advanceTime(TWO_MINUTES_MS);
		expect(getButton('December 2026')).toBeOnTheScreen();
	});

	test('after going back to today, the month follows today again', async () => {
		await openCalendar({ now: END_OF_JANUARY });
		await pressControl('Previous month');
		await pressControl('Back to today');
		await advanceTime(TWO_MINUTES_MS);
		expect(getButton('February 2027')).toBeOnTheScreen();
	});
});

describe('figures', () => {
	test('they cover the shown month only', async () => {
		const otherDays = [
			{ date: '2026-12-31', scores: { fatigue: 10 } },
			{ date: '2027-01-02', period: true },
		];
		await openCalendar({ dayEntries: [MIXED_DAY, ...otherDays] });
		for (const label of ['2 days logged', '3.0 average score', '1 period day']) {
			expect(screen.getByLabelText(label)).toBeOnTheScreen();
		}
	});

	test('an empty month says what to do', async () => {
		await openCalendar();
		expect(screen.getByText(/^Nothing logged. Tap a day/)).toBeOnTheScreen();
	});

	test('the Period log row counts the days', async () => {
		await openCalendar({ dayEntries: [{ date: '2027-01-09', period: true }] });
		expect(getButton('Period log, 5 days since your last period')).toBeOnTheScreen();
	});

	test('the Period log row opens the log', async () => {
		await openCalendar();
		await pressControl(/^Period log/);
		expect(screen).toHavePathname('/more/periods');
	});
});

describe('coloring by one symptom', () => {
	test('a 9 among zeros becomes high', async () => {
		await openCalendar({ dayEntries: [MIXED_DAY] });
		expect(getButton('Tuesday 12 January, low')).toBeOnTheScreen();
		await pressControl('Hot flashes', 'radio');
		expect(getButton('Tuesday 12 January, high')).toBeOnTheScreen();
	});

	test('an inactive symptom is offered in a month where it has scores', async () => {
		await openCalendar({ dayEntries: [MIXED_DAY] });
		expect(screen.getByRole('radio', { name: 'Fatigue (inactive)' })).toBeOnTheScreen();
		await pressControl('Previous month');
		expect(screen.queryByRole('radio', { name: 'Fatigue (inactive)' })).toBeNull();
	});
});

describe('Year view', () => {
	async function openYearView(options) {
		await openCalendar(options);
		await pressControl('Year', 'radio');
	}

	test('a month has a text equivalent that follows the chosen symptom', async () => {
		await openYearView({ dayEntries: [MIXED_DAY] });
		await pressControl('Hot flashes', 'radio');
		expect(getButton('January 2027, 1 day logged, 1 high')).toBeOnTheScreen();
	});

	test('future months are disabled', async () => {
		await openYearView();
		expect(getButton('February 2027, nothing logged')).toBeDisabled();
	});

	test('tapping a month of a chosen year opens it', async () => {
		await openYearView({ dayEntries: [{ date: '2012-06-05', period: true }] });
		for (const name of ['2027', '2012', 'June 2012, 1 day logged, 1 period day'])
			await pressControl(name);
		expect(getButton('Tuesday 5 June 2012, period')).toBeOnTheScreen();
	});

	test('moving from last December to this year stops at this month', async () => {
		await openCalendar();
		await pressControl('Previous month');
		await pressControl('Year', 'radio');
		await pressControl('Next year');
		await pressControl('Month', 'radio');
		expect(getButton('January 2027')).toBeOnTheScreen();
	});
});
