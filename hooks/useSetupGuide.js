import { useEffect } from 'react';

import { SETUP_TIPS } from '@/constants/setupTips';
import { useToday } from '@/context/DateProvider';
import { useRepositories } from '@/context/RepositoriesProvider';
import { countDaysBetween } from '@/lib/dates';

import { useSetting } from './useSetting';

/** Starts the first-week guide on the date when the journal first unlocks. */
export function useSetupStart() {
	const { settings } = useRepositories();
	const today = useToday();

	useEffect(() => {
		if (settings.get().setupStartDate === null) settings.update({ setupStartDate: today });
	}, [settings, today]);
}

/** @returns {{ setupDay: number, tip: object | undefined }} There is no tip after the first week. */
export function useSetupGuide() {
	const today = useToday();
	const [setupStartDate] = useSetting('setupStartDate');
	const setupDay = Math.max(1, countDaysBetween(setupStartDate ?? today, today) + 1);
	return { setupDay, tip: SETUP_TIPS[setupDay - 1] };
}
