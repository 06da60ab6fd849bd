import { useRepositories } from '@/context/RepositoriesProvider';

import { useFutureDateGuard } from './useFutureDateGuard';
import { useRepositoryValue } from './useRepositoryValue';

/**
 * Reads one primitive from the entry of `date`, so that an edit re-renders only what shows it.
 * `selectValue` receives null if the day has no entry.
 */
export function useDayEntryValue(date, selectValue) {
	return useRepositoryValue(({ dayEntries }) => selectValue(dayEntries.get(date)));
}

export function useIsDayUnreadable(date) {
	return useRepositoryValue(({ dayEntries }) => dayEntries.isUnreadable(date));
}

/** The edits of one day. Each is stored before it returns. */
export function useDayEntryActions(date) {
	const { dayEntries } = useRepositories();
	const applyEdit = useFutureDateGuard('That day hasn’t started yet where you are.');

	return {
		setScores: (scores) => applyEdit(() => dayEntries.setScores(date, scores)),
		setNote: (note) => applyEdit(() => dayEntries.setNote(date, note)),
		setPeriod: (period, flow) => applyEdit(() => dayEntries.setPeriod(date, period, flow)),
		setFactor: (id, isPresent) => applyEdit(() => dayEntries.setFactor(date, id, isPresent)),
		clearDay: () => applyEdit(() => dayEntries.remove(date)),
	};
}
