import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Globe from 'lucide-react-native/icons/globe';

import StackScreen from '@/components/layout/StackScreen';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { useDayEntryValue } from '@/hooks/useDayEntry';
import { useGoBack } from '@/hooks/useGoBack';
import { addDays } from '@/lib/dates';

import ClearDayButton from './ClearDayButton';
import DayEditor from './DayEditor';

/** @param {{ date: string }} props A valid date, which may be in the future. */
export default function DayDetail({ date }) {
	const today = useToday();
	const goBack = useGoBack();
	const { formatDate, formatWeekday } = useDateFormatter();
	const isFuture = date > today;
	const isUnavailable = useDayEntryValue(date, (dayEntry) => isFuture && dayEntry === null);
	const moveByDays = (dayCount) => router.setParams({ date: addDays(date, dayCount) });

	if (isUnavailable) {
		return (
			<StackScreen title={formatDate(date)}>
				<EmptyState
					title="That day hasn’t come yet"
					message="You can log today and any day before it."
					action={{ label: 'Go back', onPress: goBack }}
				/>
			</StackScreen>
		);
	}

	return (
		<StackScreen
			title={formatDate(date)}
			subtitle={date === today ? 'Today' : formatWeekday(date)}
			actions={
				<>
					<IconButton label="Previous day" icon={ArrowLeft} onPress={() => moveByDays(-1)} />
					<IconButton
						label="Next day"
						icon={ArrowRight}
						isDisabled={date >= today}
						onPress={() => moveByDays(1)}
					/>
				</>
			}
		>
			{isFuture && (
				<Notice
					icon={Globe}
					title="This day is still ahead where you are"
					message="It was logged in another time zone. You can change it once that day arrives."
				/>
			)}
			<DayEditor key={date} date={date} isToday={date === today} isReadOnly={isFuture} />
			{!isFuture && <ClearDayButton date={date} />}
		</StackScreen>
	);
}
