import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import FlowPicker from '@/components/day/FlowPicker';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { useDayEntryActions, useDayEntryValue } from '@/hooks/useDayEntry';
import { useShowToast } from '@/hooks/useShowToast';

/** One day of an expanded run. A future-dated day, left by a time-zone change, is read-only. */
export default function PeriodDayRow({ date }) {
	const isReadOnly = date > useToday();
	const { formatShortDate, formatDateWithWeekday } = useDateFormatter();
	const showToast = useShowToast();
	const { setPeriod } = useDayEntryActions(date);
	const flow = useDayEntryValue(date, (dayEntry) => dayEntry?.flow);
	const dateText = formatDateWithWeekday(date);

	function deletePeriodDay() {
		// The toast goes first, so that the message of a refused edit replaces it.
		showToast(`${formatShortDate(date)} removed from your period log.`, {
			action: { label: 'Undo', onPress: () => setPeriod(true, flow) },
		});
		setPeriod(false);
	}

	return (
		<View className="pb-3 pt-0.5">
			<View className="flex-row items-center gap-3">
				<Text variant="secondary" weight="medium" className="flex-1">
					{dateText}
				</Text>
				<IconButton
					label={`Delete period day ${dateText}`}
					icon={Trash2}
					colorName="mutedForeground"
					isDisabled={isReadOnly}
					onPress={deletePeriodDay}
					className="-mr-3"
				/>
			</View>

			<FlowPicker
				label={`Flow on ${dateText}`}
				flow={flow}
				isDisabled={isReadOnly}
				onChange={(nextFlow) => setPeriod(true, nextFlow)}
			/>
		</View>
	);
}
