const getUrl = (journal) => `/more/appointment?journal=${journal}`;

module.exports = [
	{ name: 'appointment-summary', url: getUrl('6-months') },
	{
		name: 'appointment-26-weeks',
		url: getUrl('6-months'),
		prepare: ({ press }) => press('26 weeks', 'radio'),
	},
	{ name: 'appointment-empty', url: getUrl('empty') },
	{ name: 'appointment-one-day', url: getUrl('1-day') },
	{ name: 'appointment-crowded', url: getUrl('crowded') },
	{ name: 'appointment-15-years', url: getUrl('15-years') },
	{
		name: 'appointment-question-add',
		url: getUrl('empty'),
		async prepare({ press }) {
			await press('Add a question');
			await press('Add');
		},
	},
	{
		name: 'appointment-question-delete',
		url: getUrl('empty'),
		async prepare({ press, type }) {
			await press('Add a question');
			await type('Your question', 'Could I try a gel?');
			await press('Add');
			await press('Could I try a gel?');
			await press('Delete');
		},
	},
];
