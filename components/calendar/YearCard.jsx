import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { getMonthRange } from '@/lib/dates';
import { groupEntriesByRange } from '@/lib/series';
import { getYear, listMonthsOfYear } from '@/lib/years';

import CalendarLegend from './CalendarLegend';
import MiniMonth from './MiniMonth';
import YearPager from './YearPager';

export default function YearCard({
	year,
	currentMonth,
	maxMonth,
	dayEntries,
	symptomId,
	onYearChange,
	onMonthPress,
}) {
	const months = listMonthsOfYear(year);
	const entryGroups = groupEntriesByRange(dayEntries, months.map(getMonthRange));

	return (
		<Card className="p-2">
			<YearPager year={year} maxYear={getYear(maxMonth)} onYearChange={onYearChange}>
				<View className="flex-row flex-wrap">
					{months.map((month, index) => (
						<MiniMonth
							key={month}
							month={month}
							dayEntries={entryGroups[index]}
							symptomId={symptomId}
							isCurrent={month === currentMonth}
							isDisabled={month > maxMonth}
							onPress={() => onMonthPress(month)}
						/>
					))}
				</View>
				<CalendarLegend periodMark={<View className="h-0.5 w-3.5 bg-period" />} />
			</YearPager>
		</Card>
	);
}
