export const SAMPLE_NOTES = [
	'Woke at three and changed the sheets. The morning walk helped.',
	'Lost my train of thought twice in the team meeting.',
	'Slept right through for once.',
	'Two glasses of wine at dinner, and paid for it overnight.',
	'Long day. Ended it with a cool shower and an early night.',
	'Coffee at the café with a friend. Laughed a lot.',
	'Stiff knees first thing, better after a swim.',
	'Felt like myself today.',
	'The office was far too warm. Took the fan in.',
	'Short-tempered all afternoon for no reason I can name.',
];

export const SAMPLE_QUESTIONS = [
	'Is it normal to still wake at night?',
	'How long should I give the patch before we change the dose?',
];

/** With the twelve built-in symptoms these make thirty; the first two have 40 characters. */
export const CROWDED_SYMPTOM_NAMES = [
	'Pins and needles in both hands overnight',
	'Electric shock feelings under the skin!!',
	'Irritability',
	'Low mood',
	'Dizziness',
	'Bladder symptoms',
	'Itchy skin',
	'Bloating',
	'Breast tenderness',
	'Dry eyes',
	'Hair thinning',
	'Restless legs',
	'Tinnitus',
	'Nausea',
	'Cold flashes',
	'Burning mouth',
	'Brittle nails',
	'Muscle tension',
];
