import { useCatalog } from './useCatalog';

/** @param {'symptoms' | 'factors'} catalogName */
export function useActiveCount(catalogName) {
	return useCatalog(catalogName).filter((item) => item.active).length;
}
