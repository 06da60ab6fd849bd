const getUrl = (journal) => `/more/appointment?journal=${journal}`;

module.exports = [
	{ name: 'appointment-summary', url: getUrl('6-months') },
	{
		name: 'appointment-26-weeks',
		url: getUrl('6-months'),
		prepare: ({ pressControl }) => pressControl('26 weeks', 'radio'),
	},
	{ name: 'appointment-empty', url: getUrl('empty') },
	{ name: 'appointment-one-day', url: getUrl('1-day') },
	{ name: 'appointment-crowded', url: getUrl('crowded') },
	{ name: 'appointment-15-years', url: getUrl('15-years') },
	{
		name: 'appointment-question-add',
		url: getUrl('empty'),
		async prepare({ pressControl }) {
			await pressControl('Add a question');
			await pressControl('Add');
		},
	},
	{
		name: 'appointment-question-delete',
		url: getUrl('empty'),
		async prepare({ pressControl, typeText }) {
			await pressControl('Add a question');
			await typeText('Your question', 'Could I try a gel?');
			await pressControl('Add');
			await pressControl('Could I try a gel?');
			await pressControl('Delete');
		},
	},
];
