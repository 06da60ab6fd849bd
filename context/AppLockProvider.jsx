import { useState } from 'react';

import { createAppLockController } from '@/lib/appLockController';

import { createRequiredContext } from './createRequiredContext';
import { useRepositories } from './RepositoriesProvider';
import { useServices } from './ServicesProvider';

const [AppLockContext, useAppLockController] = createRequiredContext('AppLockProvider');

/** Shares one controller between the lock screen and Settings, which both open prompts. */
export function AppLockProvider({ children }) {
	const { appLock } = useServices();
	const { settings } = useRepositories();
	const [controller] = useState(() => createAppLockController({ appLock, settings }));
	return <AppLockContext value={controller}>{children}</AppLockContext>;
}

export { useAppLockController };
