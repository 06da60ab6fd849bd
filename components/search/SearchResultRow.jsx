import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { createExcerpt } from '@/lib/noteSearch';

export default function SearchResultRow({ dayEntry, query }) {
	const dateText = useDateFormatter().formatDateWithWeekday(dayEntry.date);
	const { before, match, after } = createExcerpt(dayEntry.note, query);

	return (
		<Pressable
			role="button"
			aria-label={`${dateText}, ${before}${match}${after}`}
			onPress={() => router.navigate(`/day/${dayEntry.date}`)}
			className="flex-row items-center gap-3 py-3 active:opacity-60"
		>
			<View className="flex-1 gap-0.5">
				<Text variant="caption" weight="medium" tone="muted">
					{dateText}
				</Text>
				<Text>
					{before}
					<Text weight="semibold" tone="primary" className="bg-accent">
						{match}
					</Text>
					{after}
				</Text>
			</View>
			<Icon as={ChevronRight} colorName="mutedForeground" size={20} />
		</Pressable>
	);
}
