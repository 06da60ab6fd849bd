import { useState } from 'react';

import { useToday } from '@/context/DateProvider';

import { useAppStateChange } from './useAppStateChange';

/**
 * The date that Today edits. It follows the clock, except while it is pinned, so that midnight
 * does not move a note that is being typed. Backgrounding unpins it, because the field can keep its
 * focus overnight.
 */
export function useEditorDate() {
	const today = useToday();
	const [pinnedDate, setPinnedDate] = useState(null);
	const date = pinnedDate ?? today;

	useAppStateChange((state) => {
		if (state === 'background') setPinnedDate(null);
	});

	return { date, pinDate: () => setPinnedDate(date), unpinDate: () => setPinnedDate(null) };
}
