import Constants from 'expo-constants';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import StoreBilling from '@/modules/store-billing';

import { createBillingService } from './billing';

async function isOnline() {
	const { isInternetReachable } = await getNetworkStateAsync();
	return isInternetReachable === true;
}

/** Creates the BillingService for this phone's store. Call it once, at launch. */
export function createNativeBillingService() {
	return createBillingService({
		nativeModule: StoreBilling,
		platform: Platform.OS,
		isOnline,
		packageName: Constants.expoConfig.android?.package,
	});
}
