import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getLocalDate } from '@/lib/dates';
import { createRepositories, NewerSchemaVersionError } from '@/repositories/createRepositories';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

const [RepositoriesContext, useRepositories] = createRequiredContext('RepositoriesProvider');

function openRepositories({ storage, device }) {
	try {
		const getToday = () => getLocalDate(new Date(), device.getTimeZone());
		return createRepositories({ storage, getToday, createId: randomUUID });
	} catch (error) {
		if (error instanceof NewerSchemaVersionError) return null;
		throw error;
	}
}

/** Opens the journal, or renders `newerVersionFallback` if a later release wrote it. */
export function RepositoriesProvider({ newerVersionFallback, children }) {
	const services = useServices();
	const [repositories] = useState(() => openRepositories(services));

	if (repositories === null) return newerVersionFallback;
	return <RepositoriesContext value={repositories}>{children}</RepositoriesContext>;
}

export { RepositoriesContext, useRepositories };
