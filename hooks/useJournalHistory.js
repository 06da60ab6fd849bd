// Whole-history queries. Their first use is linear in the journal's length, so each hook returns
// null for the first paint and loads afterwards. Every array is oldest first.
import { useDeferredValue, useEffect, useState } from 'react';

import { useRepositories } from '@/context/RepositoriesProvider';

import { useFocusedRepositoryValue } from './useRepositoryValue';

/** As `useFocusedRepositoryValue`, but null for the first paint. */
export function useDeferredRepositoryValue(selectValue) {
	const hasPainted = useDeferredValue(true, false);
	return useFocusedRepositoryValue((repositories) =>
		hasPainted ? selectValue(repositories) : null,
	);
}

/** @returns {string[] | null} The date of every entry. */
export function useLoggedDates() {
	return useDeferredRepositoryValue(({ dayEntries }) => dayEntries.getDates());
}

/** @returns {string[] | null} The date of every period day. */
export function usePeriodDates() {
	return useDeferredRepositoryValue(({ dayEntries }) => dayEntries.getPeriodDates());
}

/** @returns {object[] | null} Every entry, decoded in batches so that input stays responsive. */
export function useAllDayEntries() {
	const { dayEntries } = useRepositories();
	const [isLoaded, setIsLoaded] = useState(dayEntries.isPreloaded);

	useEffect(() => {
		let timeoutId = setTimeout(loadBatch);
		function loadBatch() {
			dayEntries.preloadBatch();
			if (dayEntries.isPreloaded()) setIsLoaded(true);
			else timeoutId = setTimeout(loadBatch);
		}
		return () => clearTimeout(timeoutId);
	}, [dayEntries]);

	return useFocusedRepositoryValue(() => (isLoaded ? dayEntries.getAll() : null));
}
