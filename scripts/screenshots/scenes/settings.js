const SETTINGS_URL = '/more/settings?journal=6-months';

const toggleReminder = ({ pressControl }) => pressControl('Daily reminder', 'switch');

module.exports = [
	{ name: 'more-6-months', url: '/more?journal=6-months' },
	{ name: 'more-empty', url: '/more?journal=empty' },
	{ name: 'more-15-years', url: '/more?journal=15-years' },
	{ name: 'settings-reminder-on', url: SETTINGS_URL, prepare: toggleReminder },
	{
		name: 'settings-reminder-denied',
		url: `${SETTINGS_URL}&notifications=denied`,
		prepare: toggleReminder,
	},
	{
		name: 'settings-stage',
		url: SETTINGS_URL,
		prepare: ({ pressControl }) => pressControl('Stage, Perimenopause'),
	},
	{
		name: 'settings-dark',
		url: SETTINGS_URL,
		prepare: ({ pressControl }) => pressControl('Dark', 'radio'),
	},
	{
		name: 'settings-delete-dialog',
		url: SETTINGS_URL,
		async prepare({ pressControl, typeText }) {
			await pressControl('Delete all data');
			await typeText('Type DELETE to confirm', 'DELETE');
		},
	},
	{
		name: 'settings-reminder-failed',
		url: '/more/settings?journal=6-months&scheduling=failing',
		prepare: ({ pressControl }) => pressControl('Daily reminder', 'switch'),
	},
];
