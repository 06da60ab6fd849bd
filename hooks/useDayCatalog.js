import { useState } from 'react';

import { useRepositories } from '@/context/RepositoriesProvider';

import { useCatalog } from './useCatalog';

/**
 * The symptoms or factors that the editor shows for `date`: the active ones, and the inactive ones
 * that the day uses. An inactive item stays after it is cleared, so that a slip can be corrected.
 *
 * @param {(dayEntry: object | null, id: string) => boolean} isUsed
 */
export function useDayCatalog(catalogName, date, isUsed) {
	const { dayEntries } = useRepositories();
	const items = useCatalog(catalogName);
	const findUsedIds = () =>
		items.map((item) => item.id).filter((id) => isUsed(dayEntries.get(date), id));

	// Recomputed only when the catalog changes, and not after each edit of the day.
	const [snapshot, setSnapshot] = useState(() => ({ items, usedIds: findUsedIds() }));
	if (snapshot.items !== items) setSnapshot({ items, usedIds: findUsedIds() });

	return items.filter((item) => item.active || snapshot.usedIds.includes(item.id));
}
