import { RowCard } from '@/components/ui/card';
import { useTimelineEvents } from '@/hooks/useJournalRange';

import EventRow from './EventRow';

/** The treatments and changes of `date`, if it has any. */
export default function DayEventList({ date }) {
	const events = useTimelineEvents({ startDate: date, endDate: date });

	if (events.length === 0) return null;
	return (
		<RowCard>
			{events.map((event) => (
				<EventRow key={event.id} event={event} subtitle="Treatment or change" />
			))}
		</RowCard>
	);
}
