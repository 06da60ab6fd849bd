const SYMPTOMS_URL = '/more/symptoms?journal=6-months';
const CROWDED_URL = '/more/symptoms?journal=crowded';

module.exports = [
	{ name: 'symptoms', url: SYMPTOMS_URL },
	{ name: 'symptoms-crowded', url: CROWDED_URL },
	{ name: 'symptoms-add', url: SYMPTOMS_URL, prepare: ({ press }) => press('Add a symptom') },
	{
		name: 'symptoms-add-duplicate',
		url: SYMPTOMS_URL,
		async prepare({ press, type }) {
			await press('Add a symptom');
			await type('Name', 'hot  FLASHES');
			await press('Add');
		},
	},
	{
		name: 'symptoms-add-discard',
		url: SYMPTOMS_URL,
		async prepare({ press, type }) {
			await press('Add a symptom');
			await type('Name', 'anxiety');
			await press('Close');
		},
	},
	{ name: 'symptoms-edit', url: CROWDED_URL, prepare: ({ press }) => press('Edit Low mood') },
	{
		name: 'symptoms-delete-dialog',
		url: CROWDED_URL,
		async prepare({ press }) {
			await press('Edit Low mood');
			await press('Delete symptom');
		},
	},
	{ name: 'symptoms-reorder', url: SYMPTOMS_URL, prepare: ({ press }) => press('Change order') },
	{ name: 'factors', url: '/more/factors?journal=6-months' },
];
