import { useState } from 'react';

import StackScreen from '@/components/layout/StackScreen';
import AddPeriodDaysSheet from '@/components/periods/AddPeriodDaysSheet';
import BleedingNotice from '@/components/periods/BleedingNotice';
import CycleLengthsCard from '@/components/periods/CycleLengthsCard';
import LastPeriodCard from '@/components/periods/LastPeriodCard';
import PeriodDayRow from '@/components/periods/PeriodDayRow';
import PeriodRunRow from '@/components/periods/PeriodRunRow';
import { FloatingAddButton } from '@/components/ui/button';
import { RowCardItem } from '@/components/ui/card';
import { EmptyState, LoadingState } from '@/components/ui/empty-state';
import { usePeriodDates } from '@/hooks/useJournalHistory';
import { listPeriodLogRows } from '@/lib/periodLogRows';

const TITLE = 'Period log';
const ADD_LABEL = 'Add period days';

export default function PeriodsScreen() {
	const periodDates = usePeriodDates();
	const [expandedDates, setExpandedDates] = useState([]);
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	if (periodDates === null) {
		return (
			<StackScreen title={TITLE}>
				<LoadingState message="Opening your period log…" />
			</StackScreen>
		);
	}

	const rows = listPeriodLogRows(periodDates, expandedDates);
	const openSheet = () => setIsSheetOpen(true);
	const expandDates = (dates) => setExpandedDates([...expandedDates, ...dates]);

	function toggleRun({ run, isExpanded }) {
		if (isExpanded) setExpandedDates(expandedDates.filter((date) => !run.dates.includes(date)));
		else expandDates(run.dates);
	}

	const list = {
		data: rows,
		renderItem: ({ item: row, index }) => (
			<RowCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
				{row.run ? (
					<PeriodRunRow
						run={row.run}
						cycleLengthDays={row.cycleLengthDays}
						isExpanded={row.isExpanded}
						onPress={() => toggleRun(row)}
					/>
				) : (
					<PeriodDayRow date={row.date} />
				)}
			</RowCardItem>
		),
		ListEmptyComponent: (
			<EmptyState
				title="No period days yet"
				message="If you have periods, add the days here or as you log each day. You’ll see how far apart they are."
				action={{ label: ADD_LABEL, onPress: openSheet }}
			/>
		),
	};

	return (
		<>
			<StackScreen
				title={TITLE}
				list={list}
				floatingAction={
					rows.length > 0 && <FloatingAddButton label={ADD_LABEL} onPress={openSheet} />
				}
			>
				<LastPeriodCard periodDates={periodDates} />
				<BleedingNotice periodDates={periodDates} />
				<CycleLengthsCard periodDates={periodDates} />
			</StackScreen>
			{isSheetOpen && (
				<AddPeriodDaysSheet
					periodDates={periodDates}
					onAdded={expandDates}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
