const ADD_LABEL = 'Add a treatment or change';
const LONG_TITLE = 'Switched from the patch to estradiol gel, two pumps each day';

async function addEvent({ pressControl, typeText }, title) {
	await pressControl(ADD_LABEL);
	await typeText('What changed?', title);
	await pressControl('Add');
}

module.exports = [
	{ name: 'events-empty', url: '/more/events?journal=empty' },
	{
		name: 'events-list',
		url: '/more/events?journal=15-years',
		prepare: (actions) => addEvent(actions, LONG_TITLE),
	},
	{
		name: 'events-add',
		url: '/more/events?journal=empty',
		prepare: ({ pressControl }) => pressControl(ADD_LABEL),
	},
	{
		name: 'events-add-date',
		url: '/more/events?journal=empty',
		async prepare(actions) {
			await addEvent(actions, '');
			await actions.pressControl('Date, Today');
		},
	},
	{ name: 'events-page', url: '/more/events/event-2?journal=6-months' },
	{ name: 'events-page-crowded', url: '/more/events/event-2?journal=crowded' },
	...[
		['events-page-no-scores', 'empty'],
		['events-page-one-sided', '1-day'],
	].map(([name, journal]) => ({
		name,
		url: `/more/events?journal=${journal}`,
		async prepare(actions) {
			await addEvent(actions, LONG_TITLE);
			await actions.pressControl(`${LONG_TITLE}, 14 January 2027`);
		},
	})),
	{ name: 'events-page-unknown', url: '/more/events/missing?journal=empty' },
	{
		name: 'events-delete-dialog',
		url: '/more/events/event-2?journal=6-months',
		async prepare({ pressControl }) {
			await pressControl('Edit');
			await pressControl('Delete');
		},
	},
];
