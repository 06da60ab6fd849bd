export const REMINDER_TEXT = 'How are you feeling today? Take a minute to log.';

/** The one-tap times that Onboarding offers beside the picker. */
export const REMINDER_TIME_OPTIONS = [
	{ value: '08:00', label: 'Morning' },
	{ value: '12:30', label: 'Midday' },
	{ value: '20:00', label: 'Evening' },
];
