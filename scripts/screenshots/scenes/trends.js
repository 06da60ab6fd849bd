async function tapChart({ page }, fraction) {
	const plot = page.getByTestId('chart-plot');
	const { width } = await plot.boundingBox();
	await plot.click({ position: { x: width * fraction, y: 20 } });
}

const scrollToText = ({ page }, text) =>
	page.getByText(text).evaluate((element) => element.scrollIntoView());

module.exports = [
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
		prepare: ({ press }) => press('Fatigue', 'checkbox'),
	},
	{
		name: 'trends-no-selection',
		url: '/trends?journal=6-months&symptom=fatigue',
		prepare: ({ press }) => press('Fatigue', 'checkbox'),
	},
	{ name: 'trends-crowded', url: '/trends?journal=crowded&symptom=custom-0' },
	{
		name: 'trends-patterns',
		url: '/trends?journal=6-months',
		prepare: (actions) => scrollToText(actions, 'Patterns in your journal'),
	},
];
