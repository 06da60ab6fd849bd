import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import EventDetail from '@/components/events/EventDetail';
import StackScreen from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/ui/empty-state';
import { useGoBack } from '@/hooks/useGoBack';
import { useItemList, useItemListActions } from '@/hooks/useItemList';

const TITLE = 'Treatment or change';

export default function EventScreen() {
	const { id } = useLocalSearchParams();
	const goBack = useGoBack();
	const event = useItemList('timelineEvents').find((item) => item.id === id);
	const { remove } = useItemListActions('timelineEvents');
	// Keeps the message below from flashing while the screen slides away.
	const [isDeleted, setIsDeleted] = useState(false);

	function deleteEvent() {
		setIsDeleted(true);
		remove(id);
		goBack();
	}

	if (event) return <EventDetail title={TITLE} event={event} onDelete={deleteEvent} />;
	return (
		<StackScreen title={TITLE}>
			{!isDeleted && (
				<EmptyState
					title="This isn’t in your journal"
					message="It may have been deleted. Your other treatments and changes are under More."
					action={{ label: 'Go back', onPress: goBack }}
				/>
			)}
		</StackScreen>
	);
}
