async function runSession({ pressControl, page }, durationMs) {
	await pressControl('Start');
	await page.clock.fastForward(durationMs);
}

const url = '/relax?journal=empty';

module.exports = [
	{ name: 'relax-setup', url },
	{ name: 'relax-running', url, prepare: (actions) => runSession(actions, 61500) },
	{
		name: 'relax-paused',
		url,
		async prepare(actions) {
			await runSession(actions, 28000);
			await actions.pressControl('Pause');
			await actions.pressControl('Soft tone', 'switch');
		},
	},
	{
		name: 'relax-reduced-motion',
		url,
		async prepare(actions) {
			await actions.page.emulateMedia({ reducedMotion: 'reduce' });
			await actions.page.reload();
			await runSession(actions, 67000);
		},
	},
	{ name: 'relax-completed', url, prepare: (actions) => runSession(actions, 180000) },
	{
		name: 'relax-ended-early',
		url,
		async prepare(actions) {
			await runSession(actions, 5000);
			await actions.pressControl('End session');
		},
	},
	{
		name: 'relax-disk-full',
		url: `${url}&disk=full`,
		prepare: (actions) => runSession(actions, 180000),
	},
];
