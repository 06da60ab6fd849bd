// Each `value` is stored; each `label` and `description` is shown to the user.

export const STAGE_OPTIONS = [
	{ value: 'peri', label: 'Perimenopause', description: 'My periods or symptoms are changing' },
	{ value: 'meno', label: 'Menopause', description: 'About a year since my last period' },
	{ value: 'post', label: 'Postmenopause', description: 'More than a year since my last period' },
	{ value: 'unsure', label: 'I’m not sure', description: 'That’s fine. You can change this later' },
];

export const FLOW_OPTIONS = [
	{ value: 'spotting', label: 'Spotting' },
	{ value: 'light', label: 'Light' },
	{ value: 'medium', label: 'Medium' },
	{ value: 'heavy', label: 'Heavy' },
];

export const APPEARANCE_OPTIONS = [
	{ value: 'system', label: 'Match phone' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' },
];

export const WEEK_RANGE_OPTIONS = [
	{ value: 4, label: '4 weeks' },
	{ value: 12, label: '12 weeks' },
	{ value: 26, label: '26 weeks' },
];

export const TREND_RANGE_OPTIONS = [...WEEK_RANGE_OPTIONS, { value: 'all', label: 'All' }];

export const RELAX_DURATION_OPTIONS = [
	{ value: 60, label: '1 minute' },
	{ value: 180, label: '3 minutes' },
	{ value: 300, label: '5 minutes' },
];
