import { createMMKV } from 'react-native-mmkv';

import { createStorage } from '@/services/storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function getConfiguration() {
	createStorage();
	return createMMKV.mock.lastCall[0];
}

describe('createStorage', () => {
	it('recovers the readable keys of a corrupt file', () => {
		expect(getConfiguration().recoveryStrategy).toBe('recover-on-error');
	});

	it('uses the default directory, which is excluded from backups', () => {
		expect(getConfiguration()).not.toHaveProperty('path');
	});
});
