import { formatCount } from '@/lib/text';

import { press } from './userActions';

/** Goes from the first step of Onboarding to the reminder step. */
export async function openReminderStep(symptomNames = ['Hot flashes']) {
	await press('Continue');
	for (const name of symptomNames) await press(name, 'checkbox');
	await press(`Continue with ${formatCount(symptomNames.length, 'symptom')}`);
}

/** Goes through the whole of Onboarding, with no reminder. */
export async function completeOnboarding(symptomNames) {
	await openReminderStep(symptomNames);
	await press('Skip');
	await press('I understand');
}
