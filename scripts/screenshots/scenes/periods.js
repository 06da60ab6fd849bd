const findFirstButton = (page, name) => page.getByRole('button', { name }).first();

async function selectDays({ pressControl }) {
	await pressControl('Add period days');
	await pressControl('Tuesday 12 January');
	await pressControl('Wednesday 13 January');
	await pressControl('Thursday 14 January');
}

async function addDays(actions) {
	await selectDays(actions);
	await actions.pressControl('Add 3 days');
}

module.exports = [
	{ name: 'periods-empty', url: '/more/periods?journal=empty' },
	{ name: 'periods-first', url: '/more/periods?journal=empty', prepare: addDays },
	{ name: 'periods-log', url: '/more/periods?journal=6-months' },
	{ name: 'periods-15-years', url: '/more/periods?journal=15-years' },
	{ name: 'periods-add', url: '/more/periods?journal=6-months', prepare: selectDays },
	{
		name: 'periods-deleted',
		url: '/more/periods?journal=6-months',
		async prepare({ page }) {
			await findFirstButton(page, /, \d days?/).click();
			await findFirstButton(page, /^Delete period day/).click();
		},
	},
	{ name: 'periods-bleeding-notice', url: '/more/periods?journal=15-years', prepare: addDays },
	{ name: 'periods-disk-full', url: '/more/periods?journal=empty&disk=full', prepare: addDays },
];
