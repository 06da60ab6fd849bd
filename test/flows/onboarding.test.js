import { screen } from 'expo-router/testing-library';

import { completeOnboarding, openReminderStep } from '@/test/onboardingSteps';
import { DEFAULT_NOW, renderApp } from '@/test/renderApp';
import { readStoredValue } from '@/test/storedData';
import { openUrl, pressControl, typeText } from '@/test/userActions';

const launchApp = (options) => renderApp({ isOnboarded: false, ...options });
const getCheckbox = (name) => screen.getByRole('checkbox', { name });

async function addCustomSymptom(name) {
	await pressControl('Add your own');
	await typeText('Name', name);
	await pressControl('Add');
}

describe('stage', () => {
	test('Back keeps the chosen stage', async () => {
		await launchApp();
		await pressControl(/^Postmenopause/, 'radio');
		await pressControl('Continue');
		await pressControl('Back');
		expect(screen.getByRole('radio', { name: /^Postmenopause/ })).toBeChecked();
	});
});

describe('symptoms', () => {
	test('the step cannot be left with no symptom', async () => {
		await launchApp();
		await pressControl('Continue');
		expect(screen.getByRole('button', { name: 'Pick a symptom to continue' })).toBeDisabled();
	});

	test('a custom symptom is selected when it is added', async () => {
		await launchApp();
		await pressControl('Continue');
		await addCustomSymptom('Dry eyes');
		expect(getCheckbox('Dry eyes')).toBeChecked();
	});

	test('a mistyped custom symptom can be deselected', async () => {
		await launchApp();
		await pressControl('Continue');
		await addCustomSymptom('Dyr eyes');
		await pressControl('Dyr eyes', 'checkbox');
		expect(getCheckbox('Dyr eyes')).not.toBeChecked();
	});

	test('a relaunch keeps the chosen symptoms', async () => {
		const services = await launchApp();
		await openReminderStep(['Fatigue']);
		await launchApp({ services });
		await pressControl('Continue');
		expect(getCheckbox('Fatigue')).toBeChecked();
	});

	test.each(['/onboarding/reminder', '/onboarding/disclaimer'])(
		'with no symptom, a launch at %s opens the first step',
		async (initialUrl) => {
			await launchApp({ initialUrl });
			expect(screen.getByRole('heading', { name: 'Where are you now?' })).toBeOnTheScreen();
		},
	);

	test('with no symptom, a deep link into the open app does not reach the disclaimer', async () => {
		await launchApp();
		await openUrl('/onboarding/disclaimer');
		expect(screen.queryByRole('button', { name: 'I understand' })).toBeNull();
	});
});

describe('reminder', () => {
	test('the chosen time is scheduled', async () => {
		const { reminder } = await launchApp();
		await openReminderStep();
		await pressControl('Time, 20:00');
		await typeText('Time (HH:mm)', '07:45');
		await pressControl('Remind me at 07:45');
		expect(reminder.scheduledReminders).toMatchObject([{ time: '07:45' }]);
	});

	test('a time of day sets the time with one tap', async () => {
		await launchApp();
		await openReminderStep();
		await pressControl('Morning', 'radio');
		expect(screen.getByRole('button', { name: 'Remind me at 08:00' })).toBeOnTheScreen();
	});

	test('Skip asks for no permission', async () => {
		const { reminder } = await launchApp();
		await openReminderStep();
		await pressControl('Skip');
		expect(reminder.permissionRequests).toEqual([]);
	});

	test('Skip after Back cancels the reminder that was chosen', async () => {
		const { reminder } = await launchApp();
		await openReminderStep();
		await pressControl('Remind me at 20:00');
		await pressControl('Back');
		await pressControl('Skip');
		expect(reminder.scheduledReminders).toEqual([]);
	});

	test('a refused permission is explained and does not block', async () => {
		const { reminder } = await launchApp();
		reminder.setPermissionAnswer('denied');
		await openReminderStep();
		await pressControl('Remind me at 20:00');
		expect(screen.getByText('Notifications are off for Evenday')).toBeOnTheScreen();
		await pressControl('Continue');
		expect(screen).toHavePathname('/onboarding/disclaimer');
	});

	test('a scheduling error is explained and does not block', async () => {
		const { reminder } = await launchApp();
		reminder.setFailing(true);
		await openReminderStep();
		await pressControl('Remind me at 20:00');
		expect(screen.getByText('Your reminder couldn’t be set')).toBeOnTheScreen();
		await pressControl('Continue');
		expect(screen).toHavePathname('/onboarding/disclaimer');
	});
});

describe('disclaimer', () => {
	test('the last step says that entries are not backed up', async () => {
		await launchApp();
		await openReminderStep();
		await pressControl('Skip');
		expect(screen.getByText(/aren’t backed up.*lost or replaced/)).toBeOnTheScreen();
	});

	test('"I understand" records the acceptance', async () => {
		const services = await launchApp();
		await completeOnboarding();
		expect(readStoredValue(services, 'settings')).toMatchObject({
			onboardedAt: DEFAULT_NOW.toISOString(),
			disclaimerAcceptedAt: DEFAULT_NOW.toISOString(),
		});
	});

	test('"I understand" leads to the Paywall', async () => {
		await launchApp();
		await completeOnboarding();
		expect(screen).toHavePathname('/paywall');
	});
});

test('days spent on the Paywall do not use up the first-week guide', async () => {
	const services = await launchApp();
	await completeOnboarding();
	await launchApp({ services, now: new Date(2027, 0, 18, 9) });
	await pressControl('Start 7-day free trial');
	expect(readStoredValue(services, 'settings').setupStartDate).toBe('2027-01-18');
});
