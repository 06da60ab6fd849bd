import { useState } from 'react';

import PeriodsCard from '@/components/appointment/PeriodsCard';
import QuestionsCard from '@/components/appointment/QuestionsCard';
import SummaryOverview from '@/components/appointment/SummaryOverview';
import SymptomTable from '@/components/appointment/SymptomTable';
import TreatmentsCard from '@/components/appointment/TreatmentsCard';
import StackScreen from '@/components/layout/StackScreen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { WEEK_RANGE_OPTIONS } from '@/constants/options';
import { useAppointmentSummary } from '@/hooks/useAppointmentSummary';

const DEFAULT_WEEK_COUNT = 12;

export default function AppointmentScreen() {
	const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
	const { symptomSummaries, periods, events, ...overview } = useAppointmentSummary(weekCount);

	return (
		<StackScreen title="Appointment summary">
			<SegmentedControl
				label="Range"
				options={WEEK_RANGE_OPTIONS}
				value={weekCount}
				onChange={setWeekCount}
			/>
			<SummaryOverview {...overview} />
			<SymptomTable symptomSummaries={symptomSummaries} />
			<PeriodsCard periods={periods} />
			<TreatmentsCard events={events} />
			<QuestionsCard />
		</StackScreen>
	);
}
