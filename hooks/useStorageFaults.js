import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRepositories } from '@/context/RepositoriesProvider';

import { useRepositoryValue } from './useRepositoryValue';

/** Whether a failed write has left edits in memory only, and a way to try again. */
export function useUnsavedChanges() {
	const { faults } = useRepositories();
	const hasUnsavedChanges = useRepositoryValue(faults.hasUnsavedChanges);
	return { hasUnsavedChanges, retryWrites: faults.retryWrites };
}

/** Tells a screen reader about a failed write. Call it once, at the root. */
export function useUnsavedChangesAnnouncement() {
	const { hasUnsavedChanges } = useUnsavedChanges();
	useEffect(() => {
		if (hasUnsavedChanges) AccessibilityInfo.announceForAccessibility('Your changes aren’t saved.');
	}, [hasUnsavedChanges]);
}

/** The storage keys that could not be read, until the user dismisses them. */
export function useUnreadableKeys() {
	const { faults } = useRepositories();
	const unreadableKeys = useRepositoryValue(faults.getUnacknowledgedKeys);
	return { unreadableKeys, dismissUnreadableKeys: faults.acknowledgeUnreadableKeys };
}
