const SEARCH_LABEL = 'Search your notes';

async function showPreviousYear({ pressControl }) {
	await pressControl('Year', 'radio');
	await pressControl('Previous year');
}

module.exports = [
	{ name: 'calendar-empty', url: '/calendar?journal=empty' },
	{ name: 'calendar-one-day', url: '/calendar?journal=1-day' },
	{ name: 'calendar-month', url: '/calendar?journal=6-months' },
	{
		name: 'calendar-symptom',
		url: '/calendar?journal=6-months',
		async prepare({ pressControl }) {
			await pressControl('Previous month');
			await pressControl('Previous month');
			await pressControl('Hot flashes', 'radio');
		},
	},
	{
		name: 'calendar-unscored',
		url: '/day/2027-01-08?journal=3-days',
		async prepare({ pressControl, typeText }) {
			await typeText('Note', 'A quiet day.');
			await pressControl('Previous day');
			await pressControl('Period on this day', 'switch');
			await pressControl('Back');
			await pressControl('Calendar', 'tab');
		},
	},
	{
		name: 'calendar-crowded',
		url: '/calendar?journal=crowded',
		prepare: ({ pressControl }) =>
			pressControl('Pins and needles in both hands overnight', 'radio'),
	},
	{
		name: 'calendar-month-chooser',
		url: '/calendar?journal=6-months',
		async prepare({ pressControl }) {
			await pressControl('Previous month');
			await pressControl('December 2026');
		},
	},
	{ name: 'calendar-year', url: '/calendar?journal=6-months', prepare: showPreviousYear },
	{
		name: 'calendar-year-first-day',
		url: '/calendar?journal=1-day',
		prepare: ({ pressControl }) => pressControl('Year', 'radio'),
	},
	{
		name: 'calendar-year-chooser',
		url: '/calendar?journal=6-months',
		async prepare(actions) {
			await showPreviousYear(actions);
			await actions.pressControl('2026');
		},
	},
	{
		name: 'calendar-year-15-years',
		url: '/calendar?journal=15-years',
		async prepare({ pressControl }) {
			await pressControl('Year', 'radio');
			await pressControl('2027');
			await pressControl('2013');
		},
	},
	{ name: 'search-no-notes', url: '/search?journal=empty' },
	{ name: 'search-start', url: '/search?journal=6-months' },
	{
		name: 'search-results',
		url: '/search?journal=15-years',
		prepare: ({ typeText }) => typeText(SEARCH_LABEL, 'night'),
	},
	{
		name: 'search-no-results',
		url: '/search?journal=6-months',
		prepare: ({ typeText }) => typeText(SEARCH_LABEL, 'marathon'),
	},
	{
		name: 'search-query-limit',
		url: '/search?journal=6-months',
		prepare: ({ typeText }) => typeText(SEARCH_LABEL, 'warm nights '.repeat(10)),
	},
];
