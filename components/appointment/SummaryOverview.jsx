import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { STAGE_OPTIONS } from '@/constants/options';
import { useDateFormatter } from '@/context/DateProvider';
import { useSetting } from '@/hooks/useSetting';

function describeStage(stage) {
	if (stage === 'unsure') return 'Stage not sure';
	return STAGE_OPTIONS.find((option) => option.value === stage).label;
}

export default function SummaryOverview({ range, dayCount, loggedDayCount }) {
	const { formatDateRange } = useDateFormatter();
	const [stage] = useSetting('stage');

	return (
		<View accessible className="gap-0.5 px-1 py-1">
			<Text variant="heading">{formatDateRange(range.startDate, range.endDate)}</Text>
			<Text tone="muted">
				{describeStage(stage)} · {loggedDayCount} of {dayCount} days logged
			</Text>
		</View>
	);
}
