import { useRepositories } from '@/context/RepositoriesProvider';

import { useRepositoryValue } from './useRepositoryValue';

/** @returns {[unknown, (value: unknown) => void]} One field of the settings, and its setter. */
export function useSetting(name) {
	const { settings } = useRepositories();
	const value = useRepositoryValue(() => settings.get()[name]);
	return [value, (nextValue) => settings.update({ [name]: nextValue })];
}
