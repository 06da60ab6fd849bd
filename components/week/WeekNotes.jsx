import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';

const MAX_NOTE_LINE_COUNT = 4;

/** The start of each note of the week. A row opens its day, which has the whole note. */
export default function WeekNotes({ notes }) {
	const { formatWeekday } = useDateFormatter();
	return (
		<>
			<SectionTitle title="Your notes" />
			<RowCard>
				{notes.map(({ date, note }) => (
					<Pressable
						key={date}
						role="button"
						aria-label={`${formatWeekday(date)}’s note: ${note}`}
						onPress={() => router.navigate(`/day/${date}`)}
						className="flex-row items-center gap-3 py-3 active:opacity-60"
					>
						<View className="flex-1 gap-0.5">
							<Text variant="caption" weight="semibold" tone="primary">
								{formatWeekday(date)}
							</Text>
							<Text variant="secondary" numberOfLines={MAX_NOTE_LINE_COUNT}>
								{note.trim()}
							</Text>
						</View>
						<Icon as={ChevronRight} colorName="mutedForeground" size={20} />
					</Pressable>
				))}
			</RowCard>
		</>
	);
}
