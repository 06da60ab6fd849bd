import { useState } from 'react';

import EventRow from '@/components/events/EventRow';
import EventSheet from '@/components/events/EventSheet';
import StackScreen from '@/components/layout/StackScreen';
import { FloatingAddButton } from '@/components/ui/button';
import { RowCardItem } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { useItemList } from '@/hooks/useItemList';

const ADD_LABEL = 'Add a treatment or change';

export default function EventListScreen() {
	const { formatDateWithYear } = useDateFormatter();
	const events = [...useItemList('timelineEvents')].reverse();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const hasEvents = events.length > 0;
	const openSheet = () => setIsSheetOpen(true);

	const list = {
		data: events,
		renderItem: ({ item, index }) => (
			<RowCardItem isFirst={index === 0} isLast={index === events.length - 1}>
				<EventRow event={item} subtitle={formatDateWithYear(item.date)} />
			</RowCardItem>
		),
		ListEmptyComponent: (
			<EmptyState
				title="Mark what changes"
				message="Started HRT, changed a dose, cut out coffee? Add the date, and see your scores before and since."
				action={{ label: ADD_LABEL, onPress: openSheet }}
			/>
		),
	};

	return (
		<>
			<StackScreen
				title="Treatments and changes"
				list={list}
				floatingAction={hasEvents && <FloatingAddButton label={ADD_LABEL} onPress={openSheet} />}
			>
				{hasEvents && (
					<Text variant="secondary" tone="muted" className="px-1">
						Open one to see your scores before and since.
					</Text>
				)}
			</StackScreen>
			{isSheetOpen && <EventSheet onClose={() => setIsSheetOpen(false)} />}
		</>
	);
}
