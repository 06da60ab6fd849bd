import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useRepositories } from '@/context/RepositoriesProvider';

const subscribeToNothing = () => () => {};

/**
 * Reads `selectValue(repositories)`, and re-renders when a write changes the result. It runs after
 * every write, so it must be cheap and return a primitive or an object that a repository caches.
 */
export function useRepositoryValue(selectValue) {
	const repositories = useRepositories();
	return useSyncExternalStore(repositories.subscribe, () => selectValue(repositories));
}

/** As `useRepositoryValue`, but ignores writes while the screen is hidden, and catches up on focus. */
export function useFocusedRepositoryValue(selectValue) {
	const repositories = useRepositories();
	const subscribe = useIsFocused() ? repositories.subscribe : subscribeToNothing;
	return useSyncExternalStore(subscribe, () => selectValue(repositories));
}
