import { useState } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { addMonths } from '@/lib/dates';

import CalendarPager from './CalendarPager';
import DayCell from './DayCell';
import MonthChooser from './MonthChooser';

const MONDAY = 1;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Seven names must fit across a small phone. */
const MAX_WEEKDAY_FONT_SCALE = 1.4;
// The library reads its theme once, so the theme holds no color that depends on the scheme.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

function WeekdayHeader() {
	return (
		<View aria-hidden className="flex-row pb-1">
			{WEEKDAY_NAMES.map((name) => (
				<Text
					key={name}
					variant="caption"
					tone="muted"
					numberOfLines={1}
					maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
					className="flex-1 text-center"
				>
					{name}
				</Text>
			))}
		</View>
	);
}

/**
 * The days of `month`, with navigation up to `maxMonth`. `children` go beneath the days.
 *
 * @param {{ markingsByDate: Record<string, import('./DayCell').DayMarking> }} props
 */
export default function MonthGrid({
	month,
	maxMonth,
	markingsByDate,
	onMonthChange,
	onDatePress,
	children,
}) {
	const { formatMonth } = useDateFormatter();
	const [isChooserOpen, setIsChooserOpen] = useState(false);

	function handleSelect(selectedMonth) {
		setIsChooserOpen(false);
		onMonthChange(selectedMonth);
	}

	if (isChooserOpen) {
		return <MonthChooser month={month} maxMonth={maxMonth} onSelect={handleSelect} />;
	}
	return (
		<CalendarPager
			unit="month"
			getTitle={(offset) => formatMonth(addMonths(month, offset))}
			titleHint="Chooses another month"
			hasNextPage={month < maxMonth}
			onMove={(offset) => onMonthChange(addMonths(month, offset))}
			onTitlePress={() => setIsChooserOpen(true)}
		>
			<Calendar
				// The library reads `current` only when it mounts.
				key={month}
				current={`${month}-01`}
				firstDay={MONDAY}
				hideExtraDays
				disableMonthChange
				customHeader={WeekdayHeader}
				dayComponent={DayCell}
				markedDates={markingsByDate}
				onDayPress={({ dateString }) => onDatePress(dateString)}
				theme={CALENDAR_THEME}
				style={CALENDAR_STYLE}
			/>
			{children}
		</CalendarPager>
	);
}
