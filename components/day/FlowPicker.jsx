import { SegmentedControl } from '@/components/ui/segmented-control';
import { FLOW_OPTIONS } from '@/constants/options';

/** An optional flow. Pressing the selected option again calls `onChange` with undefined. */
export default function FlowPicker({ label = 'Flow', flow, isDisabled, onChange }) {
	return (
		<SegmentedControl
			label={label}
			options={FLOW_OPTIONS}
			value={flow}
			isDisabled={isDisabled}
			onChange={(pressedFlow) => onChange(pressedFlow === flow ? undefined : pressedFlow)}
		/>
	);
}
