import { useRepositories } from '@/context/RepositoriesProvider';

import { useRepositoryValue } from './useRepositoryValue';

/**
 * @param {'symptoms' | 'factors'} catalogName
 * @returns {object[]} Active and inactive items, by `sortOrder`.
 */
export function useCatalog(catalogName) {
	return useRepositoryValue((repositories) => repositories[catalogName].getAll());
}

/** The edits of a catalog; see repositories/catalogRepository.js. */
export function useCatalogActions(catalogName) {
	const { add, rename, setActive, moveItem, remove, countReferences } =
		useRepositories()[catalogName];
	return { add, rename, setActive, moveItem, remove, countReferences };
}
