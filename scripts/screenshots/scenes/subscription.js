const NEW_USER_URL = '/onboarding?journal=new-install';
const LAPSED_URL = '/?journal=6-months&lapsed=4-days-ago&trial=used';
const TRIAL_LABEL = 'Start 7-day free trial';

/** A scene that goes through Onboarding, and then presses `label` on the Paywall. */
function createNewUserScene(name, switches = '', label) {
	return {
		name,
		url: NEW_USER_URL + switches,
		async prepare({ pressControl }) {
			await pressControl('Continue');
			await pressControl('Hot flashes', 'checkbox');
			await pressControl('Continue with 1 symptom');
			await pressControl('Skip');
			await pressControl('I understand');
			if (label) await pressControl(label);
		},
	};
}

module.exports = [
	createNewUserScene('paywall-trial'),
	createNewUserScene('paywall-no-trial', '&trial=used'),
	createNewUserScene('paywall-offers-failed', '&store=offline'),
	createNewUserScene('paywall-refused', '&store=refuse', TRIAL_LABEL),
	createNewUserScene('paywall-suspended', '&store=suspended', TRIAL_LABEL),
	createNewUserScene('paywall-pending', '&store=pending', TRIAL_LABEL),
	createNewUserScene('paywall-nothing-to-restore', '', 'Restore'),
	{ name: 'paywall-expired', url: LAPSED_URL },
	{
		name: 'paywall-delete',
		url: LAPSED_URL,
		prepare: ({ pressControl }) => pressControl('Delete all data'),
	},
	{ name: 'paywall-unconfirmed', url: `${LAPSED_URL}&store=offline` },
	{ name: 'paywall-checking', url: `${LAPSED_URL}&store=slow` },
	{
		name: 'paywall-loading',
		url: `${LAPSED_URL}&store=slow`,
		async prepare({ page, pressControl }) {
			await page.clock.fastForward(15000);
			await pressControl('Restore');
		},
	},
	{ name: 'legal-disclaimer', url: '/disclaimer?journal=empty' },
	{ name: 'legal-terms', url: '/terms?journal=empty' },
	{ name: 'legal-privacy', url: '/privacy?journal=empty' },
	{ name: 'lock-cancelled', url: '/?journal=6-months&lock=on&authentication=cancelled' },
	{ name: 'lock-failed', url: '/?journal=6-months&lock=on&authentication=failed' },
	{ name: 'lock-no-passcode', url: '/?journal=6-months&lock=on&authentication=unavailable' },
	{
		name: 'lock-settings',
		url: '/more/settings?journal=6-months&lock=on',
		prepare: ({ findControl }) => findControl('button', 'Restore').scrollIntoViewIfNeeded(),
	},
];
