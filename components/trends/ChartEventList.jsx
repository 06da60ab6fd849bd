import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import NumberBadge from '@/components/charts/NumberBadge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';

const COLLAPSED_EVENT_COUNT = 3;

/** The key to the chart's numbered markers. It starts with only the latest few of `events`. */
export default function ChartEventList({ events }) {
	const { formatDate } = useDateFormatter();
	const [isExpanded, setIsExpanded] = useState(false);
	const hiddenCount = isExpanded ? 0 : Math.max(events.length - COLLAPSED_EVENT_COUNT, 0);

	return (
		<View className="-mb-2 border-t border-border pt-1">
			{hiddenCount > 0 && (
				<Button
					variant="link"
					size="small"
					label={`Show ${hiddenCount} earlier`}
					onPress={() => setIsExpanded(true)}
				/>
			)}
			{events.slice(hiddenCount).map(({ id, date, title }, index) => (
				<Pressable
					key={id}
					role="button"
					aria-label={`${title}, ${formatDate(date)}`}
					onPress={() => router.navigate(`/more/events/${id}`)}
					className="min-h-11 flex-row items-center gap-2.5 py-1.5 active:opacity-60"
				>
					<NumberBadge text={hiddenCount + index + 1} />
					<View className="flex-1">
						<Text variant="secondary" weight="medium">
							{title}
						</Text>
						<Text variant="caption" tone="muted">
							{formatDate(date)}
						</Text>
					</View>
					<View className="-mr-1">
						<Icon as={ChevronRight} colorName="mutedForeground" size={18} />
					</View>
				</Pressable>
			))}
		</View>
	);
}
