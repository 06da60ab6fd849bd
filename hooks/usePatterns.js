import { useDeferredValue } from 'react';

import { useDateFormatter, useToday } from '@/context/DateProvider';
import { findEasiestDay, findHighestSymptom, listPatternCards } from '@/lib/patternCards';
import { countDaysUntilPatterns, findPatterns, getPatternRange } from '@/lib/patterns';

import { useCatalog } from './useCatalog';
import { useDayEntries, useRelaxSessions } from './useJournalRange';
import { useFocusedRepositoryValue } from './useRepositoryValue';

/** The search takes longer than a frame, so it follows the paint of each change to the journal. */
function useDeferredPatternSearch(journal) {
	const deferredJournal = useDeferredValue(journal, null);
	if (deferredJournal === null) return null;
	return {
		patterns: findPatterns(deferredJournal),
		missingDayCount: countDaysUntilPatterns(deferredJournal),
	};
}

/**
 * @returns {{ cards: object[], missingDayCount: number, highestSymptom: object | null,
 * easiestDay: object | null } | null} Null for the first paint; see lib/patternCards.js.
 */
export function usePatterns() {
	const today = useToday();
	const dateFormatter = useDateFormatter();
	const dayEntries = useDayEntries(getPatternRange(today));
	const relaxSessions = useRelaxSessions(getPatternRange(today));
	const timelineEvents = useFocusedRepositoryValue((repositories) =>
		repositories.timelineEvents.getAll(),
	);
	const symptoms = useCatalog('symptoms');
	const factors = useCatalog('factors');
	const search = useDeferredPatternSearch({ dayEntries, relaxSessions, timelineEvents, today });
	if (search === null) return null;

	const { patterns, missingDayCount } = search;
	return {
		cards: listPatternCards({ patterns, symptoms, factors, timelineEvents, dateFormatter }),
		missingDayCount,
		highestSymptom: findHighestSymptom(dayEntries, symptoms),
		easiestDay: findEasiestDay(dayEntries),
	};
}
