/** One tip for each day of the first week. Each teaches one feature and links to it. */
export const SETUP_TIPS = [
	{
		text: 'Tap a slider to score today, from 0 for none to 10 for the worst. It saves as you go.',
		linkLabel: 'Change your symptoms',
		href: '/more/symptoms',
	},
	{
		text: 'Missed a day, or want to look back? Tap any past day to read it or fill it in.',
		linkLabel: 'Open your calendar',
		href: '/calendar',
	},
	{
		text: 'A few words help later. Note anything that stood out, and you can find it again any time.',
		linkLabel: 'Search your notes',
		href: '/search',
	},
	{
		text: 'When things feel like a lot, a minute of slow breathing is always one tap away.',
		linkLabel: 'Try slow breathing',
		href: '/relax',
	},
	{
		text: 'Started a treatment or changed a habit? Add the date to compare before and since.',
		linkLabel: 'Add a treatment or change',
		href: '/more/events',
	},
	{
		text: 'Seeing your doctor? Your scores, periods and treatments fit on one page, with your own questions.',
		linkLabel: 'See your appointment summary',
		href: '/more/appointment',
	},
	{
		text: 'That’s your first week. From here, each week is set beside the one before.',
		linkLabel: 'See your week',
		href: '/week',
	},
];
