const SEARCH_LABEL = 'Search your notes';

async function showPreviousYear({ press }) {
	await press('Year', 'radio');
	await press('Previous year');
}

module.exports = [
	{ name: 'calendar-empty', url: '/calendar?journal=empty' },
	{ name: 'calendar-one-day', url: '/calendar?journal=1-day' },
	{ name: 'calendar-month', url: '/calendar?journal=6-months' },
	{
		name: 'calendar-symptom',
		url: '/calendar?journal=6-months',
		async prepare({ press }) {
			await press('Previous month');
			await press('Previous month');
			await press('Hot flashes', 'radio');
		},
	},
	{
		name: 'calendar-unscored',
		url: '/day/2027-01-08?journal=3-days',
		async prepare({ press, type }) {
			await type('Note', 'A quiet day.');
			await press('Previous day');
			await press('Period on this day', 'switch');
			await press('Back');
			await press('Calendar', 'tab');
		},
	},
	{
		name: 'calendar-crowded',
		url: '/calendar?journal=crowded',
		prepare: ({ press }) => press('Pins and needles in both hands overnight', 'radio'),
	},
	{
		name: 'calendar-month-chooser',
		url: '/calendar?journal=6-months',
		async prepare({ press }) {
			await press('Previous month');
			await press('December 2026');
		},
	},
	{ name: 'calendar-year', url: '/calendar?journal=6-months', prepare: showPreviousYear },
	{
		name: 'calendar-year-first-day',
		url: '/calendar?journal=1-day',
		prepare: ({ press }) => press('Year', 'radio'),
	},
	{
		name: 'calendar-year-chooser',
		url: '/calendar?journal=6-months',
		async prepare(actions) {
			await showPreviousYear(actions);
			await actions.press('2026');
		},
	},
	{
		name: 'calendar-year-15-years',
		url: '/calendar?journal=15-years',
		async prepare({ press }) {
			await press('Year', 'radio');
			await press('2027');
			await press('2013');
		},
	},
	{ name: 'search-no-notes', url: '/search?journal=empty' },
	{ name: 'search-start', url: '/search?journal=6-months' },
	{
		name: 'search-results',
		url: '/search?journal=15-years',
		prepare: ({ type }) => type(SEARCH_LABEL, 'night'),
	},
	{
		name: 'search-no-results',
		url: '/search?journal=6-months',
		prepare: ({ type }) => type(SEARCH_LABEL, 'marathon'),
	},
	{
		name: 'search-query-limit',
		url: '/search?journal=6-months',
		prepare: ({ type }) => type(SEARCH_LABEL, 'warm nights '.repeat(10)),
	},
];
