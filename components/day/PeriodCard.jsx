import Droplet from 'lucide-react-native/icons/droplet';
import { useState } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useDayEntryActions, useDayEntryValue } from '@/hooks/useDayEntry';

import FlowPicker from './FlowPicker';

export default function PeriodCard({ date, isToday, isReadOnly }) {
	const { setPeriod } = useDayEntryActions(date);
	const isPeriodDay = useDayEntryValue(date, (dayEntry) => dayEntry?.period ?? false);
	const flow = useDayEntryValue(date, (dayEntry) => dayEntry?.flow);
	// Turning the period off removes the flow, which a mistaken tap must not lose.
	const [removedFlow, setRemovedFlow] = useState();

	function handleToggle(isChecked) {
		setPeriod(isChecked, removedFlow);
		setRemovedFlow(flow);
	}

	return (
		<RowCard>
			<SwitchRow
				icon={Droplet}
				iconTone="period"
				title={isToday ? 'Period today' : 'Period on this day'}
				isChecked={isPeriodDay}
				disabled={isReadOnly}
				onChange={handleToggle}
			/>
			{isPeriodDay && (
				<View className="gap-2 pb-4 pt-3">
					<Text variant="caption" tone="muted">
						Flow, if you’d like to note it
					</Text>
					<FlowPicker
						flow={flow}
						isDisabled={isReadOnly}
						onChange={(nextFlow) => setPeriod(true, nextFlow)}
					/>
				</View>
			)}
		</RowCard>
	);
}
