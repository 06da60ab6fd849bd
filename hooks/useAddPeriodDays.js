import { useRepositories } from '@/context/RepositoriesProvider';
import { FutureDateError } from '@/repositories/dayEntryRepository';

import { useToast } from './useToast';

/** @returns {(dates: string[]) => void} Marks each date as a period day. */
export function useAddPeriodDays() {
	const { dayEntries } = useRepositories();
	const showToast = useToast();

	// Oldest first: a time-zone change can have put the latest dates in the future.
	return function addPeriodDays(dates) {
		try {
			[...dates].sort().forEach((date) => dayEntries.setPeriod(date, true));
		} catch (error) {
			if (!(error instanceof FutureDateError)) throw error;
			showToast('A day that hasn’t started yet where you are was left out.', { tone: 'error' });
		}
	};
}
