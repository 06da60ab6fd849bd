import { formatCount } from '@/lib/text';

import { pressControl } from './userActions';

/** Goes from the first step of Onboarding to the reminder step. */
export async function openReminderStep(symptomNames = ['Hot flashes']) {
	await pressControl('Continue');
	for (const name of symptomNames) await pressControl(name, 'checkbox');
	await pressControl(`Continue with ${formatCount(symptomNames.length, 'symptom')}`);
}

/** Goes through the whole of Onboarding, with no reminder. */
export async function completeOnboarding(symptomNames) {
	await openReminderStep(symptomNames);
	await pressControl('Skip');
	await pressControl('I understand');
}
