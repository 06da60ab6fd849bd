import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { STORAGE_KEYS } from '@/constants/storage';
import { decodeRecord } from '@/repositories/decodeRecord';
import { entitlementCacheSchema } from '@/schemas/entitlementCache';
import { device } from '@/services/device';
import { haptics } from '@/services/haptics';
import { screenReader } from '@/services/screenReader';
import TimePicker from '@/services/TimePicker';
import { tone } from '@/services/tone';

import { createFakeServices } from './createFakeServices';
import { createFakeBilling } from './fakeBilling';
import { createFakeStorage } from './fakeStorage';

/** The fake store starts from the cached entitlement, so that a reload needs no second purchase. */
function createBillingFromCache(storage) {
	const rawText = storage.getString(STORAGE_KEYS.entitlementCache);
	const { active, plan, expiresAt } = decodeRecord(rawText, entitlementCacheSchema).value ?? {};
	const isCurrent = active && Date.parse(expiresAt) > Date.now();
	return createFakeBilling(
		isCurrent ? { subscription: 'active', plan, expiresAt } : { isTrialEligible: !active },
	);
}

/** The fakes, over storage that survives a reload and is separate from the production journal. */
export function createDevServices() {
	const storage = createFakeStorage(createMMKV({ id: 'evenday-dev' }));
	return {
		...createFakeServices(),
		billing: createBillingFromCache(storage),
		device,
		haptics,
		storage,
		tone,
		// A browser has neither of these, so it keeps their fakes.
		...(Platform.OS !== 'web' && { screenReader, TimePicker }),
	};
}
