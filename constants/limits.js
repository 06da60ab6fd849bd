export const MIN_SCORE = 0;
export const MAX_SCORE = 10;

// Text lengths are in UTF-16 code units, as `String.prototype.length` counts them.
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_EVENT_TITLE_LENGTH = 60;
export const MAX_QUERY_LENGTH = 100;
export const MAX_QUESTION_LENGTH = 200;

/** Applies to symptoms and to factors separately, built-in items included. */
export const MAX_CATALOG_SIZE = 100;
