// Ids are stored in day entries, so they must never change.

export const BUILT_IN_SYMPTOMS = [
	{ id: 'hot-flashes', name: 'Hot flashes' },
	{ id: 'night-sweats', name: 'Night sweats' },
	{ id: 'brain-fog', name: 'Brain fog' },
	{ id: 'sleep-trouble', name: 'Sleep trouble' },
	{ id: 'mood-changes', name: 'Mood changes' },
	{ id: 'anxiety', name: 'Anxiety' },
	{ id: 'fatigue', name: 'Fatigue' },
	{ id: 'joint-aches', name: 'Joint aches' },
	{ id: 'headache', name: 'Headache' },
	{ id: 'low-libido', name: 'Low libido' },
	{ id: 'vaginal-dryness', name: 'Vaginal dryness' },
	{ id: 'palpitations', name: 'Palpitations' },
];

export const BUILT_IN_FACTORS = [
	{ id: 'alcohol', name: 'Alcohol' },
	{ id: 'caffeine', name: 'Caffeine' },
	{ id: 'spicy-food', name: 'Spicy food' },
	{ id: 'stress', name: 'Stress' },
	{ id: 'exercise', name: 'Exercise' },
	{ id: 'warm-room', name: 'Warm room' },
];

/** The wording of each catalog's screens. `suggestions` become ordinary custom items. */
export const CATALOG_TEXT = {
	symptoms: {
		title: 'Symptoms',
		introduction:
			'Active symptoms appear on Today. Turning one off keeps everything you’ve logged.',
		addTitle: 'Add a symptom',
		editTitle: 'Edit symptom',
		deleteLabel: 'Delete symptom',
		placeholder: 'For example, dry eyes',
		referenceNoun: 'score',
		suggestions: ['Irritability', 'Low mood', 'Dizziness', 'Bladder symptoms', 'Itchy skin'],
	},
	factors: {
		title: 'Triggers and habits',
		introduction:
			'Tap these on the days they happen, and Trends can show what goes with your scores. Turning one off keeps everything you’ve logged.',
		addTitle: 'Add a trigger or habit',
		editTitle: 'Edit trigger or habit',
		deleteLabel: 'Delete trigger or habit',
		placeholder: 'For example, a long drive',
		referenceNoun: 'daily tag',
		suggestions: ['Late night', 'Sugar', 'Travel', 'Time outdoors'],
	},
};
