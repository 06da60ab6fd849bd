const SYMPTOMS_URL = '/more/symptoms?journal=6-months';
const CROWDED_URL = '/more/symptoms?journal=crowded';

module.exports = [
	{ name: 'symptoms', url: SYMPTOMS_URL },
	{ name: 'symptoms-crowded', url: CROWDED_URL },
	{
		name: 'symptoms-add',
		url: SYMPTOMS_URL,
		prepare: ({ pressControl }) => pressControl('Add a symptom'),
	},
	{
		name: 'symptoms-add-duplicate',
		url: SYMPTOMS_URL,
		async prepare({ pressControl, typeText }) {
			await pressControl('Add a symptom');
			await typeText('Name', 'hot  FLASHES');
			await pressControl('Add');
		},
	},
	{
		name: 'symptoms-add-discard',
		url: SYMPTOMS_URL,
		async prepare({ pressControl, typeText }) {
			await pressControl('Add a symptom');
			await typeText('Name', 'anxiety');
			await pressControl('Close');
		},
	},
	{
		name: 'symptoms-edit',
		url: CROWDED_URL,
		prepare: ({ pressControl }) => pressControl('Edit Low mood'),
	},
	{
		name: 'symptoms-delete-dialog',
		url: CROWDED_URL,
		async prepare({ pressControl }) {
			await pressControl('Edit Low mood');
			await pressControl('Delete symptom');
		},
	},
	{
		name: 'symptoms-reorder',
		url: SYMPTOMS_URL,
		prepare: ({ pressControl }) => pressControl('Change order'),
	},
	{ name: 'factors', url: '/more/factors?journal=6-months' },
];
