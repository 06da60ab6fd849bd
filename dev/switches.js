import { KEY_PREFIXES, SCHEMA_VERSION, STORAGE_KEYS } from '@/constants/storage';
import { getLocalDate, MILLISECONDS_PER_DAY } from '@/lib/dates';

import { createSampleJournal, SAMPLE_JOURNALS } from './createSampleJournal';
import { AUTHENTICATION_RESPONSES } from './fakeAppLock';
import { RESPONSES, SUBSCRIPTION_STATES } from './fakeBilling';
import { seedJournal } from './seedJournal';

const getToday = ({ device }) => getLocalDate(new Date(), device.getTimeZone());

function loadJournal(services, name) {
	const { billing, storage } = services;
	storage.clearAll();
	billing.setSubscription(name === 'new-install' ? 'none' : 'active');
	if (name === 'new-install') return;
	seedJournal(
		storage,
		createSampleJournal({ today: getToday(services), ...SAMPLE_JOURNALS[name] }),
	);
}

function corruptStorage(services, fault) {
	if (fault === 'newer-version') {
		services.storage.set(STORAGE_KEYS.schemaVersion, String(SCHEMA_VERSION + 1));
	} else {
		services.storage.set(KEY_PREFIXES.dayEntries + getToday(services), '{"note":"Truncated');
	}
}

/** Merges `fields` into a stored record, if the journal has it. */
function updateRecord(storage, key, fields) {
	const rawText = storage.getString(key);
	if (rawText) storage.set(key, JSON.stringify({ ...JSON.parse(rawText), ...fields }));
}

function expireSubscription({ billing, storage }, value) {
	const expiresAt = new Date(Date.now() - parseInt(value) * MILLISECONDS_PER_DAY).toISOString();
	updateRecord(storage, STORAGE_KEYS.entitlementCache, { expiresAt });
	billing.setSubscription('expired');
}

/**
 * The dev switches, applied in this order. Each is a URL parameter in the browser preview and a
 * group of dev menu items on a phone. `requiresReload` marks those that rewrite stored data.
 */
export const SWITCHES = {
	journal: {
		values: ['new-install', ...Object.keys(SAMPLE_JOURNALS)],
		requiresReload: true,
		apply: loadJournal,
	},
	corruption: {
		values: ['today', 'newer-version'],
		requiresReload: true,
		apply: corruptStorage,
	},
	lapsed: {
		values: ['2-days-ago', '4-days-ago'],
		requiresReload: true,
		apply: expireSubscription,
	},
	lock: {
		values: ['on', 'off'],
		requiresReload: true,
		apply: ({ storage }, value) =>
			updateRecord(storage, STORAGE_KEYS.settings, { appLockEnabled: value === 'on' }),
	},
	authentication: {
		values: AUTHENTICATION_RESPONSES,
		apply: ({ appLock }, value) => appLock.setResponse(value),
	},
	disk: {
		values: ['normal', 'full'],
		apply: ({ storage }, value) => storage.setDiskFull(value === 'full'),
	},
	subscription: {
		values: SUBSCRIPTION_STATES,
		apply({ billing }, value) {
			billing.setSubscription(value);
			billing.emitChange();
		},
	},
	store: {
		values: RESPONSES,
		apply: ({ billing }, value) => billing.setResponse(value),
	},
	notifications: {
		values: ['granted', 'denied'],
		apply: ({ reminder }, value) => reminder.setPermissionAnswer(value),
	},
	scheduling: {
		values: ['normal', 'failing'],
		apply: ({ reminder }, value) => reminder.setFailing(value === 'failing'),
	},
	trial: {
		values: ['eligible', 'used'],
		apply: ({ billing }, value) => billing.setTrialEligible(value === 'eligible'),
	},
};
