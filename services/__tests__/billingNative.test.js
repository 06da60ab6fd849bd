import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createNativeBillingService } from '@/services/billingNative';

jest.mock('expo-constants', () => ({ expoConfig: require('@/app.json').expo }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('@/modules/store-billing', () => ({
	addListener() {},
	getProducts: async () => [],
	getPurchases: async () => [],
}));

describe('createNativeBillingService', () => {
	it("uses this platform's store", () => {
		const expectedText = Platform.select({
			ios: 'apps.apple.com',
			android: 'package=app.evenday.journal',
		});
		expect(createNativeBillingService().getManagementUrl('annual')).toContain(expectedText);
	});

	it('trusts an empty answer when the internet is reachable', async () => {
		getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: true });
		expect((await createNativeBillingService().getEntitlement()).active).toBe(false);
	});

	it('rejects an empty answer on a network without internet access', async () => {
		getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
		await expect(createNativeBillingService().getEntitlement()).rejects.toThrow('offline');
	});
});
