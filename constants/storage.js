// The storage format; see docs/storage.md.

export const SCHEMA_VERSION = 1;

export const STORAGE_KEYS = {
	schemaVersion: 'schemaVersion',
	settings: 'settings',
	entitlementCache: 'entitlementCache',
	symptoms: 'symptoms',
	factors: 'factors',
	timelineEvents: 'timelineEvents',
	appointmentQuestions: 'appointmentQuestions',
	pendingDeletion: 'pendingDeletion',
	filler: 'filler',
};

export const KEY_PREFIXES = {
	dayEntries: 'dayEntries/',
	relaxSessions: 'relaxSessions/',
	unreadable: 'unreadable/',
};
