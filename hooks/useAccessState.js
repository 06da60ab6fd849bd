import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useRepositories } from '@/context/RepositoriesProvider';
import { isEntitlementValid } from '@/lib/entitlement';

function getAccessState({ settings, entitlementCache }) {
	if (settings.get().onboardedAt === null) return 'onboarding';
	return isEntitlementValid(entitlementCache.get(), new Date()) ? 'journal' : 'paywall';
}

// The grace period can end in the background, and an unreachable store then causes no write.
function subscribeToAccessChanges(repositories, listener) {
	const unsubscribe = repositories.subscribe(listener);
	const subscription = AppState.addEventListener('change', (state) => {
		if (state === 'active') listener();
	});
	return () => {
		unsubscribe();
		subscription.remove();
	};
}

/** @returns {'onboarding' | 'paywall' | 'journal'} The part of the app that the user may see. */
export function useAccessState() {
	const repositories = useRepositories();
	return useSyncExternalStore(
		(listener) => subscribeToAccessChanges(repositories, listener),
		() => getAccessState(repositories),
	);
}
