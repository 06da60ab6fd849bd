import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import CalendarFigures from '@/components/calendar/CalendarFigures';
import ColoringChips from '@/components/calendar/ColoringChips';
import MonthCard from '@/components/calendar/MonthCard';
import PeriodLogLink from '@/components/calendar/PeriodLogLink';
import YearCard from '@/components/calendar/YearCard';
import TabScreen from '@/components/layout/TabScreen';
import { Button, IconButton } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCalendarMonth } from '@/hooks/useCalendarMonth';
import { useCatalog } from '@/hooks/useCatalog';
import { useDayEntries } from '@/hooks/useJournalRange';
import { listColoringSymptoms } from '@/lib/calendar';
import { getMonthRange } from '@/lib/dates';
import { getYear, getYearRange, replaceYear } from '@/lib/years';

const VIEW_OPTIONS = [
	{ value: 'month', label: 'Month' },
	{ value: 'year', label: 'Year' },
];
const EMPTY_MESSAGES = {
	month: 'Nothing logged. Tap a day to fill it in.',
	year: 'Nothing logged. Tap a month to open it.',
};

export default function CalendarScreen() {
	const { month, currentMonth, maxMonth, setMonth } = useCalendarMonth();
	const [view, setView] = useState('month');
	const [chosenSymptomId, setChosenSymptomId] = useState(null);
	const symptoms = useCatalog('symptoms');
	const isYearView = view === 'year';
	const year = getYear(month);
	const dayEntries = useDayEntries(isYearView ? getYearRange(year) : getMonthRange(month));

	// The chosen symptom can be deleted while this tab is hidden.
	const symptomId = symptoms.some(({ id }) => id === chosenSymptomId) ? chosenSymptomId : null;
	const showsToday = isYearView ? year === getYear(currentMonth) : month === currentMonth;
	const cardProps = { maxMonth, dayEntries, symptomId };

	function openMonth(pressedMonth) {
		setMonth(pressedMonth);
		setView('month');
	}

	const actions = (
		<>
			{!showsToday && (
				<Button
					variant="card"
					size="small"
					label="Today"
					aria-label="Back to today"
					onPress={() => setMonth(currentMonth)}
				/>
			)}
			<IconButton label="Search notes" icon={Search} onPress={() => router.navigate('/search')} />
		</>
	);

	return (
		<TabScreen title="Calendar" actions={actions}>
			<SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
			<ColoringChips
				symptoms={listColoringSymptoms(symptoms, dayEntries, symptomId)}
				symptomId={symptomId}
				onChange={setChosenSymptomId}
			/>
			{isYearView ? (
				<YearCard
					{...cardProps}
					year={year}
					currentMonth={currentMonth}
					onYearChange={(nextYear) => setMonth(replaceYear(month, nextYear))}
					onMonthPress={openMonth}
				/>
			) : (
				<MonthCard {...cardProps} month={month} onMonthChange={setMonth} />
			)}
			<CalendarFigures
				dayEntries={dayEntries}
				symptomId={symptomId}
				emptyMessage={EMPTY_MESSAGES[view]}
			/>
			<PeriodLogLink />
		</TabScreen>
	);
}
