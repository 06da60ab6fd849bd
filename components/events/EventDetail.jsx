import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import StackScreen from '@/components/layout/StackScreen';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { isBlank } from '@/lib/text';

import EventComparison from './EventComparison';
import EventSheet from './EventSheet';

export default function EventDetail({ title, event, onDelete }) {
	const { formatDateWithWeekday } = useDateFormatter();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	return (
		<StackScreen
			title={title}
			actions={<IconButton label="Edit" icon={Pencil} onPress={() => setIsSheetOpen(true)} />}
		>
			<Card tone="accent" className="gap-1">
				<Text variant="secondary" weight="medium" tone="primary">
					{formatDateWithWeekday(event.date)}
				</Text>
				<Text role="heading" variant="figure">
					{event.title}
				</Text>
				{!isBlank(event.note) && <Text className="mt-1">{event.note}</Text>}
			</Card>
			<EventComparison eventDate={event.date} />
			{isSheetOpen && (
				<EventSheet event={event} onDelete={onDelete} onClose={() => setIsSheetOpen(false)} />
			)}
		</StackScreen>
	);
}
