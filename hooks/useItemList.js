// Each hook takes `timelineEvents` or `appointmentQuestions`; see repositories/listRepository.js.
import { useRepositories } from '@/context/RepositoriesProvider';

import { useRepositoryValue } from './useRepositoryValue';

/** @returns {object[]} Events by date, or questions in the order of their creation. */
export function useItemList(listName) {
	return useRepositoryValue((repositories) => repositories[listName].getAll());
}

export function useItemListActions(listName) {
	const { add, update, remove } = useRepositories()[listName];
	return { add, update, remove };
}
