import { useToday } from '@/context/DateProvider';
import { compareSymptoms, getComparisonRange } from '@/lib/eventComparison';

import { useCatalog } from './useCatalog';
import { useDayEntries } from './useJournalRange';

/** @returns {import('@/lib/eventComparison').SymptomComparison[]} */
export function useEventComparisons(eventDate) {
	const today = useToday();
	const dayEntries = useDayEntries(getComparisonRange(eventDate, today));
	const symptoms = useCatalog('symptoms');
	return compareSymptoms({ dayEntries, symptoms, eventDate, today });
}
