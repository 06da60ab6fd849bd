import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { STAGE_OPTIONS } from '@/constants/options';
import { useDateFormatter } from '@/context/DateProvider';
import { useSetting } from '@/hooks/useSetting';

export default function SummaryOverview({ range, dayCount, loggedDayCount, firstLoggedDate }) {
	const { formatDate, formatDateRange } = useDateFormatter();
	const [stage] = useSetting('stage');
	const [setupStartDate] = useSetting('setupStartDate');
	const stageLabel = STAGE_OPTIONS.find((option) => option.value === stage).label;
	const [journalStartDate] = [firstLoggedDate, setupStartDate].filter(Boolean).sort();

	return (
		<View accessible className="gap-0.5 px-1 py-1">
			<Text variant="heading">{formatDateRange(range.startDate, range.endDate)}</Text>
			<Text tone="muted">
				{stage !== 'unsure' && `${stageLabel} · `}
				{loggedDayCount} of {dayCount} days logged
			</Text>
			{journalStartDate > range.startDate && (
				<Text tone="muted">This journal began on {formatDate(journalStartDate)}</Text>
			)}
		</View>
	);
}
