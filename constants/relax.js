export const INHALE_DURATION_MS = 4000;
export const EXHALE_DURATION_MS = 6000;

/** A shorter session is not stored. */
export const MIN_SAVED_DURATION_SEC = 30;

export const BREATH_PHASE_LABELS = { inhale: 'Breathe in', exhale: 'Breathe out' };
