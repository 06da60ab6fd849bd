import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';

import TabScreen from '@/components/layout/TabScreen';
import { Button, IconButton } from '@/components/ui/button';
import WeekSummary from '@/components/week/WeekSummary';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { addDays, DAYS_PER_WEEK } from '@/lib/dates';
import { countWeeksAgo, resolveWeekStart } from '@/lib/weekSummary';
import { formatWeekDates, formatWeekTitle } from '@/lib/weekText';

export default function WeekScreen() {
	const today = useToday();
	const dateFormatter = useDateFormatter();
	const weekStart = resolveWeekStart(useLocalSearchParams().date, today);
	const weeksAgo = countWeeksAgo(weekStart, today);
	const isCurrentWeek = weeksAgo === 0;

	function moveByWeeks(weekCount) {
		// The current week has no parameter, so that it follows today.
		const date = weekCount === weeksAgo ? undefined : addDays(weekStart, weekCount * DAYS_PER_WEEK);
		router.setParams({ date });
	}

	return (
		<TabScreen
			title={formatWeekTitle(weeksAgo)}
			subtitle={formatWeekDates(weekStart, today, dateFormatter)}
			scrollResetKey={weekStart}
			actions={
				<>
					<IconButton label="Previous week" icon={ChevronLeft} onPress={() => moveByWeeks(-1)} />
					<IconButton
						label="Next week"
						icon={ChevronRight}
						isDisabled={isCurrentWeek}
						onPress={() => moveByWeeks(1)}
					/>
				</>
			}
		>
			{!isCurrentWeek && (
				<Button
					variant="outline"
					size="small"
					icon={ChevronsRight}
					label="Back to this week"
					onPress={() => moveByWeeks(weeksAgo)}
				/>
			)}
			<WeekSummary weekStart={weekStart} isCurrentWeek={isCurrentWeek} />
		</TabScreen>
	);
}
