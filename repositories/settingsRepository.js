import { STORAGE_KEYS } from '@/constants/storage';
import { DEFAULT_SETTINGS, settingsSchema } from '@/schemas/settings';

import { decodeRecord, decodeValidFields } from './decodeRecord';

export function createSettingsRepository({ store, dayEntries }) {
	/** A user with entries has been through Onboarding, and must not be sent there again. */
	function createRecoverySettings() {
		const [firstDate] = dayEntries.getDates();
		if (!firstDate) return DEFAULT_SETTINGS;
		const now = new Date().toISOString();
		return {
			...DEFAULT_SETTINGS,
			onboardedAt: now,
			disclaimerAcceptedAt: now,
			setupStartDate: firstDate,
		};
	}

	function decodeSettings(rawText) {
		const { value, isIntact } = decodeRecord(rawText, settingsSchema);
		if (isIntact) return { value, isIntact };
		const validFields = decodeValidFields(rawText, settingsSchema);
		return { value: { ...createRecoverySettings(), ...validFields }, isIntact };
	}

	const readStored = () => store.read(STORAGE_KEYS.settings, decodeSettings);
	const get = () => readStored() ?? DEFAULT_SETTINGS;

	return {
		get,

		/** MMKV's recovery from a damaged file can drop whole keys. */
		restoreIfLost() {
			if (readStored() === null && dayEntries.getDates().length > 0) {
				store.write([STORAGE_KEYS.settings, createRecoverySettings()]);
			}
		},

		/** Merges `fields` into the settings. Other fields keep their identity. */
		update(fields) {
			const settings = { ...get(), ...fields };
			settingsSchema.parse(settings);
			store.write([STORAGE_KEYS.settings, settings]);
		},
	};
}
