import { useRepositoryValue } from './useRepositoryValue';

export function useTimelineEventCount() {
	return useRepositoryValue(({ timelineEvents }) => timelineEvents.getAll().length);
}
