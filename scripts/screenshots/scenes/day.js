async function tapScore({ findControl }, name, score) {
	const slider = findControl('slider', name);
	const { width } = await slider.boundingBox();
	await slider.click({ position: { x: 16 + ((width - 32) * score) / 10, y: 22 } });
}

module.exports = [
	{ name: 'today-first-day', url: '/?journal=empty' },
	{ name: 'today-third-day', url: '/?journal=3-days' },
	{
		name: 'today-logging',
		url: '/?journal=6-months',
		async prepare(actions) {
			await tapScore(actions, 'Hot flashes', 7);
			await tapScore(actions, 'Night sweats', 4);
			await tapScore(actions, 'Brain fog', 2);
		},
	},
	{
		name: 'today-note',
		url: '/?journal=6-months',
		async prepare({ press, type, findControl }) {
			await press('Same as yesterday');
			await press('Period today', 'switch');
			await press('Light', 'radio');
			await type('Note', 'Woke at three and changed the sheets. The morning walk helped.');
			await press('Exercise', 'checkbox');
			await findControl('checkbox', 'Warm room').scrollIntoViewIfNeeded();
		},
	},
	{
		name: 'today-crowded',
		url: '/?journal=crowded',
		prepare: (actions) => tapScore(actions, 'Pins and needles in both hands overnight', 10),
	},
	{
		name: 'today-no-symptoms',
		url: '/more/symptoms?journal=empty',
		async prepare({ press }) {
			for (const name of ['Hot flashes', 'Night sweats', 'Brain fog', 'Sleep trouble', 'Fatigue']) {
				await press(name, 'switch');
			}
			await press('Back');
		},
	},
	{
		name: 'today-disk-full',
		url: '/?journal=6-months&disk=full',
		prepare: (actions) => tapScore(actions, 'Hot flashes', 0),
	},
	{ name: 'today-unreadable', url: '/?journal=6-months&corruption=today' },
	{ name: 'day-detail', url: '/day/2027-01-13?journal=6-months' },
	{
		name: 'day-clear-dialog',
		url: '/day/2027-01-13?journal=6-months',
		prepare: ({ press }) => press('Clear day'),
	},
	{ name: 'day-future', url: '/day/2027-02-01?journal=empty' },
	{ name: 'day-malformed', url: '/day/2027-02-31?journal=empty' },
	{ name: 'message-update-required', url: '/?journal=empty&corruption=newer-version' },
	{ name: 'message-not-found', url: '/missing?journal=empty' },
];
