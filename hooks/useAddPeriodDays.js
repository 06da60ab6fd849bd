import { useRepositories } from '@/context/RepositoriesProvider';

import { useFutureDateGuard } from './useFutureDateGuard';

/** @returns {(dates: string[]) => void} Marks each date as a period day. */
export function useAddPeriodDays() {
	const { dayEntries } = useRepositories();
	const applyEdit = useFutureDateGuard('A day that hasn’t started yet where you are was left out.');
	return (dates) => dates.forEach((date) => applyEdit(() => dayEntries.setPeriod(date, true)));
}
