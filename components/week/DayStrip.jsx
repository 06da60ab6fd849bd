import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MAX_SCORE } from '@/constants/limits';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { useColors } from '@/hooks/useColors';
import { cn } from '@/lib/classNames';
import { getScoreColorName } from '@/lib/scores';
import { describeWeekDay } from '@/lib/weekText';

const TRACK_HEIGHT = 96;
/** The height for a mean of 0, which must still differ from a day without scores. */
const MIN_FILL_HEIGHT = 24;
/** Above this font scale, seven three-letter names no longer fit. */
const MAX_SHORT_NAME_FONT_SCALE = 1.25;

function ScoreFill({ meanScore }) {
	const backgroundColor = useColors()[getScoreColorName(meanScore)];
	const height = MIN_FILL_HEIGHT + ((TRACK_HEIGHT - MIN_FILL_HEIGHT) * meanScore) / MAX_SCORE;
	return <View className="w-6 rounded-full" style={{ height, backgroundColor }} />;
}

function DayColumn({ day }) {
	const { date, dayEntry, meanScore } = day;
	const today = useToday();
	const { formatDateWithWeekday, formatShortWeekday } = useDateFormatter();
	const { fontScale } = useWindowDimensions();
	const isDisabled = date > today && dayEntry === null;
	const weekday = formatShortWeekday(date);

	return (
		<Pressable
			role="button"
			aria-label={`${formatDateWithWeekday(date)}, ${describeWeekDay(day)}`}
			disabled={isDisabled}
			onPress={() => router.navigate(`/day/${date}`)}
			className={cn('flex-1 items-center gap-1 active:opacity-60', isDisabled && 'opacity-40')}
		>
			<View
				className="w-6 items-center justify-end rounded-full bg-muted"
				style={{ height: TRACK_HEIGHT }}
			>
				{meanScore !== null && <ScoreFill meanScore={meanScore} />}
				{dayEntry !== null && meanScore === null && (
					<View className="mb-1.5 h-3 w-3 rounded-full border-2 border-muted-foreground" />
				)}
			</View>
			<Text
				variant="caption"
				weight={date === today ? 'semibold' : 'regular'}
				tone={date === today ? 'primary' : 'muted'}
			>
				{fontScale > MAX_SHORT_NAME_FONT_SCALE ? weekday[0] : weekday}
			</Text>
			{dayEntry?.period && <Icon as={Droplet} colorName="period" size={13} isFilled />}
		</Pressable>
	);
}

/** The seven days of a week, each as a bar of its mean score that opens the day. */
export default function DayStrip({ days }) {
	return (
		<View className="-mx-2 flex-row">
			{days.map((day) => (
				<DayColumn key={day.date} day={day} />
			))}
		</View>
	);
}
