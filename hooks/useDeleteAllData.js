import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { useReminderScheduler } from '@/context/ReminderProvider';
import { useRepositories } from '@/context/RepositoriesProvider';

import { useRepositoryValue } from './useRepositoryValue';

/** `deleteAllData` calls `onDeleted` after a wipe, and sets `hasFailed` if the storage refuses. */
export function useDeleteAllData({ onDeleted }) {
	const repositories = useRepositories();
	const scheduler = useReminderScheduler();
	const dayCount = useRepositoryValue(({ dayEntries }) => dayEntries.getDates().length);
	const [hasFailed, setHasFailed] = useState(false);

	function deleteAllData() {
		// A toast can quote an entry, and its Undo would write one back.
		Toast.hide();
		try {
			repositories.deleteAllData();
		} catch {
			setHasFailed(true);
			return;
		}
		// The default settings have the reminder off, so this cancels it.
		scheduler.clearFaultAndSynchronize();
		onDeleted();
	}

	return { dayCount, hasFailed, deleteAllData };
}
