import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/row';
import { useDateFormatter } from '@/context/DateProvider';
import { useServices } from '@/context/ServicesProvider';
import { useReminder } from '@/hooks/useReminder';

/** The reminder's time, which opens the phone's time picker. */
export default function ReminderTimeRow() {
	const { device, TimePicker } = useServices();
	const { formatTime } = useDateFormatter();
	const { time, setTime } = useReminder();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	return (
		<>
			<PressableRow
				icon={Clock}
				title="Time"
				value={formatTime(time)}
				aria-expanded={isPickerOpen}
				onPress={() => setIsPickerOpen(!isPickerOpen)}
			>
				<Icon as={isPickerOpen ? ChevronUp : ChevronDown} colorName="mutedForeground" size={20} />
			</PressableRow>
			{isPickerOpen && (
				<TimePicker
					time={time}
					uses24HourClock={device.uses24HourClock()}
					onChange={setTime}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</>
	);
}
