const ONBOARDING_URL = '/onboarding?journal=new-install';

async function pickSymptoms({ pressControl }) {
	await pressControl('Continue');
	for (const name of ['Hot flashes', 'Brain fog', 'Sleep trouble'])
		await pressControl(name, 'checkbox');
}

async function openReminderStep(actions) {
	await pickSymptoms(actions);
	await actions.pressControl('Continue with 3 symptoms');
}

module.exports = [
	{
		name: 'onboarding-stage',
		url: ONBOARDING_URL,
		prepare: ({ pressControl }) =>
			pressControl('Perimenopause, My periods or symptoms are changing', 'radio'),
	},
	{
		name: 'onboarding-symptoms-empty',
		url: ONBOARDING_URL,
		prepare: ({ pressControl }) => pressControl('Continue'),
	},
	{ name: 'onboarding-symptoms-picked', url: ONBOARDING_URL, prepare: pickSymptoms },
	{
		name: 'onboarding-symptoms-custom',
		url: ONBOARDING_URL,
		async prepare({ pressControl, typeText }) {
			await pressControl('Continue');
			await pressControl('Add your own');
			await typeText('Name', 'Pins and needles in both hands at night');
			await pressControl('Add');
		},
	},
	{ name: 'onboarding-reminder-choice', url: ONBOARDING_URL, prepare: openReminderStep },
	{
		name: 'onboarding-reminder-denied',
		url: `${ONBOARDING_URL}&notifications=denied`,
		async prepare(actions) {
			await openReminderStep(actions);
			await actions.pressControl(/^Remind me at/);
		},
	},
	{
		name: 'onboarding-disclaimer',
		url: ONBOARDING_URL,
		async prepare(actions) {
			await openReminderStep(actions);
			await actions.pressControl('Skip');
		},
	},
];
