const MAX_TAP_COUNT = 5;

async function tapScore({ findControl, page }, name, score) {
	const slider = findControl('slider', name);
	const { width } = await slider.boundingBox();
	const position = { x: 16 + ((width - 32) * score) / 10, y: 22 };
	// The browser measures a slider late on a busy machine, and an unmeasured one ignores taps.
	for (let attemptCount = 0; attemptCount < MAX_TAP_COUNT; attemptCount++) {
		await slider.click({ position });
		await page.waitForTimeout(200);
		if ((await slider.getAttribute('aria-valuenow')) === String(score)) return;
	}
	throw new Error(`Slider ${name} did not take score ${score}.`);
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
		async prepare({ pressControl, typeText, findControl }) {
			await pressControl('Same as yesterday');
			await pressControl('Period today', 'switch');
			await pressControl('Light', 'radio');
			await typeText('Note', 'Woke at three and changed the sheets. The morning walk helped.');
			await pressControl('Exercise', 'checkbox');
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
		async prepare({ pressControl }) {
			for (const name of ['Hot flashes', 'Night sweats', 'Brain fog', 'Sleep trouble', 'Fatigue']) {
				await pressControl(name, 'switch');
			}
			await pressControl('Back');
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
		prepare: ({ pressControl }) => pressControl('Clear day'),
	},
	{ name: 'day-future', url: '/day/2027-02-01?journal=empty' },
	{ name: 'day-malformed', url: '/day/2027-02-31?journal=empty' },
	{ name: 'message-update-required', url: '/?journal=empty&corruption=newer-version' },
	{ name: 'message-not-found', url: '/missing?journal=empty' },
];
