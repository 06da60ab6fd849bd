export const DISCLAIMER = {
	title: 'Medical disclaimer',
	sections: [
		{
			heading: 'A journal, not a medical device',
			body: 'Evenday is a wellness journal. It shows what you logged. It doesn’t diagnose, treat or predict anything.',
		},
		{
			heading: 'Talk to a professional',
			body: 'Evenday doesn’t replace medical advice. Ask a doctor or nurse about anything that worries you, and before you start, stop or change a treatment.',
		},
		{
			heading: 'Don’t wait in an emergency',
			body: 'Nobody else sees what you log. If you feel very unwell or unsafe, call your local emergency number.',
		},
	],
};

export const TERMS = {
	title: 'Terms of use',
	sections: [
		{
			heading: 'Using Evenday',
			body: 'Evenday is a wellness journal for your own use. It isn’t a medical device and doesn’t give medical advice. What you write in it belongs to you.',
		},
		{
			heading: 'Your subscription',
			body: 'You need a monthly or annual subscription to use Evenday. The App Store or Google Play charges your store account the price shown when you subscribe. The subscription renews automatically for the same period until you cancel.',
		},
		{
			heading: 'The free trial',
			body: 'If your store offers you the 7-day free trial, you pay nothing until it ends. It then becomes the paid plan you chose, unless you cancel at least 24 hours before.',
		},
		{
			heading: 'Canceling and refunds',
			body: 'Cancel in your store account’s subscription settings, at least 24 hours before the next renewal. Deleting your data or uninstalling Evenday doesn’t cancel it. Ask for a refund through your store, whose own terms also apply.',
		},
		{
			heading: 'When a subscription ends',
			body: 'Your journal stays on this phone, and opens again when you subscribe. You can delete it at any time, with or without a subscription.',
		},
		{
			heading: 'What we can’t promise',
			body: 'Your journal exists only on this phone, so we can’t recover it. Summaries and patterns describe what you logged, and can be incomplete or due to chance. Nothing here limits the rights that the law gives you.',
		},
	],
};

export const PRIVACY = {
	title: 'Your privacy',
	sections: [
		{
			heading: 'What is stored',
			body: 'Your scores, notes, period days, symptoms, triggers and habits, treatments and changes, appointment questions, Relax sessions and settings, and whether your subscription is active.',
		},
		{
			heading: 'Where it is stored',
			body: 'Only on this phone. There is no account, and Evenday never uploads or shares your entries. They are also left out of iCloud and Google cloud backups.',
		},
		{
			heading: 'If you lose or replace this phone',
			body: 'Evenday keeps no other copy, so it can’t recover your journal. Your subscription belongs to your store account, and Restore brings it back.',
		},
		{
			heading: 'Who can see it',
			body: 'We can’t. Anyone who can unlock this phone can, so keep a passcode on it. App lock, in Settings, asks for your face, fingerprint or passcode each time you open Evenday. Your phone does that check, and Evenday learns only the result.',
		},
		{
			heading: 'Purchases and diagnostics',
			body: 'The App Store or Google Play handles payment under its own privacy policy, and Evenday never sees your payment details. Evenday has no ads or trackers, and sends no usage data. Your store may give us anonymous sales and crash reports.',
		},
		{
			heading: 'Deleting your data',
			body: 'Delete all data, in Settings, erases your journal from this phone. So does uninstalling Evenday. Neither cancels your subscription.',
		},
	],
};
