// Each hook takes `{ startDate, endDate }`, both inclusive, and returns its items oldest first.
import { useFocusedRepositoryValue, useRepositoryValue } from './useRepositoryValue';

export function useDayEntries({ startDate, endDate }) {
	return useFocusedRepositoryValue(({ dayEntries }) => dayEntries.getRange(startDate, endDate));
}

export function useRelaxSessions({ startDate, endDate }) {
	return useFocusedRepositoryValue(({ relaxSessions }) =>
		relaxSessions.getRange(startDate, endDate),
	);
}

export function useTimelineEvents({ startDate, endDate }) {
	const events = useRepositoryValue(({ timelineEvents }) => timelineEvents.getAll());
	return events.filter(({ date }) => startDate <= date && date <= endDate);
}
