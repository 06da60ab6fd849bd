async function tapChart({ page }, fraction) {
	const plot = page.getByTestId('chart-plot');
	const { width } = await plot.boundingBox();
	await plot.click({ position: { x: width * fraction, y: 20 } });
}

const scrollToText = ({ page }, text) =>
	page.getByText(text).evaluate((element) => element.scrollIntoView());

async function addEvents({ pressControl, typeText }, titles) {
	for (const title of titles) {
		await pressControl('Add a treatment or change');
		await typeText('What changed?', title);
		await pressControl('Add');
	}
}

/** Leaves too short a journal for the sample's effects to be found. */
async function removeEntriesBefore({ page }, date) {
	await page.evaluate((startDate) => {
		const { localStorage } = globalThis;
		Object.keys(localStorage)
			.filter((key) => key.includes('dayEntries/') && key.slice(-startDate.length) < startDate)
			.forEach((key) => localStorage.removeItem(key));
	}, date);
	await page.reload();
}

module.exports = [
	{
		name: 'trends-close-events',
		url: '/more/events?journal=6-months',
		async prepare(actions) {
			await addEvents(actions, [
				'Switched from the patch to estradiol gel, two pumps each day',
				'Cut out caffeine',
				'Started magnesium',
			]);
			await actions.pressControl('Back');
			await actions.pressControl('Trends', 'tab');
		},
	},
	{
		name: 'trends-no-patterns',
		url: '/trends?journal=6-months',
		async prepare(actions) {
			await removeEntriesBefore(actions, '2026-12-07');
			await scrollToText(actions, 'No clear patterns');
		},
	},
	{
		name: 'trends-all-loading',
		url: '/trends?journal=15-years',
		async prepare({ page, pressControl }) {
			await page.clock.pauseAt('2027-01-14T10:00:00Z');
			await pressControl('All', 'radio');
		},
	},
	{ name: 'trends-empty', url: '/trends?journal=empty' },
	{ name: 'trends-first-week', url: '/trends?journal=3-days' },
	{ name: 'trends-4-weeks', url: '/trends?journal=6-months&range=4' },
	{
		name: 'trends-12-weeks',
		url: '/trends?journal=6-months',
		prepare: (actions) => tapChart(actions, 0.78),
	},
	{ name: 'trends-26-weeks', url: '/trends?journal=6-months&range=26' },
	{ name: 'trends-all', url: '/trends?journal=15-years&range=all' },
	{ name: 'trends-all-first-month', url: '/trends?journal=1-day&range=all' },
	{
		name: 'trends-fourth-symptom',
		url: '/trends?journal=6-months',
		prepare: ({ pressControl }) => pressControl('Fatigue', 'checkbox'),
	},
	{
		name: 'trends-no-selection',
		url: '/trends?journal=6-months&symptom=fatigue',
		prepare: ({ pressControl }) => pressControl('Fatigue', 'checkbox'),
	},
	{ name: 'trends-crowded', url: '/trends?journal=crowded&symptom=custom-0' },
	{
		name: 'trends-patterns',
		url: '/trends?journal=6-months',
		prepare: (actions) => scrollToText(actions, 'Patterns in your journal'),
	},
];
