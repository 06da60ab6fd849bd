const ONBOARDING_URL = '/onboarding?journal=new-install';

async function pickSymptoms({ press }) {
	await press('Continue');
	for (const name of ['Hot flashes', 'Brain fog', 'Sleep trouble']) await press(name, 'checkbox');
}

async function openReminderStep(actions) {
	await pickSymptoms(actions);
	await actions.press('Continue with 3 symptoms');
}

module.exports = [
	{
		name: 'onboarding-stage',
		url: ONBOARDING_URL,
		prepare: ({ press }) => press('Perimenopause, My periods or symptoms are changing', 'radio'),
	},
	{
		name: 'onboarding-symptoms-empty',
		url: ONBOARDING_URL,
		prepare: ({ press }) => press('Continue'),
	},
	{ name: 'onboarding-symptoms-picked', url: ONBOARDING_URL, prepare: pickSymptoms },
	{
		name: 'onboarding-symptoms-custom',
		url: ONBOARDING_URL,
		async prepare({ press, type }) {
			await press('Continue');
			await press('Add your own');
			await type('Name', 'Pins and needles in both hands at night');
			await press('Add');
		},
	},
	{ name: 'onboarding-reminder-choice', url: ONBOARDING_URL, prepare: openReminderStep },
	{
		name: 'onboarding-reminder-denied',
		url: `${ONBOARDING_URL}&notifications=denied`,
		async prepare(actions) {
			await openReminderStep(actions);
			await actions.press(/^Remind me at/);
		},
	},
	{
		name: 'onboarding-disclaimer',
		url: ONBOARDING_URL,
		async prepare(actions) {
			await openReminderStep(actions);
			await actions.press('Skip');
		},
	},
];
