// A link's parameter overrides the stored choice without replacing it. A tab keeps its parameters,
// so the user's next choice removes the parameter, which also lets the same link work again.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useToday } from '@/context/DateProvider';
import { getPatternRange } from '@/lib/patterns';
import { parseTrendRange } from '@/lib/trends';
import { assignStyleSlots, resolveSelectedIds } from '@/lib/trendSelection';

import { useCatalog } from './useCatalog';
import { useDayEntries } from './useJournalRange';
import { useSetting } from './useSetting';

/** @returns {[4 | 12 | 26 | 'all', (range: 4 | 12 | 26 | 'all') => void]} */
export function useTrendRange() {
	const { range: linkedRange } = useLocalSearchParams();
	const [storedRange, setStoredRange] = useSetting('trendRange');

	function selectRange(range) {
		setStoredRange(range);
		router.setParams({ range: undefined });
	}

	return [parseTrendRange(linkedRange) ?? storedRange, selectRange];
}

/**
 * @returns {{ styleSlots: (string | null)[], selectedIds: string[], selectIds: (ids: string[]) => void }}
 * The symptoms on the chart. `assignStyleSlots` describes `styleSlots`.
 */
export function useTrendSelection() {
	const { symptom: linkedId } = useLocalSearchParams();
	const [storedIds, setStoredIds] = useSetting('trendSymptomIds');
	const symptoms = useCatalog('symptoms');
	const recentDayEntries = useDayEntries(getPatternRange(useToday()));
	const [previousSlots, setPreviousSlots] = useState([]);

	const selectedIds = resolveSelectedIds({ linkedId, storedIds, symptoms, recentDayEntries });
	const styleSlots = assignStyleSlots(selectedIds, previousSlots);
	if (styleSlots.some((id, index) => id !== previousSlots[index])) setPreviousSlots(styleSlots);

	function selectIds(ids) {
		// Stored in style order, so that a full selection has the same colors at the next launch.
		setStoredIds(assignStyleSlots(ids, styleSlots).filter((id) => id !== null));
		router.setParams({ symptom: undefined });
	}

	return { styleSlots, selectedIds, selectIds };
}
