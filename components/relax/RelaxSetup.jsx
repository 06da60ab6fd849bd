import Volume2 from 'lucide-react-native/icons/volume-2';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { RELAX_DURATION_OPTIONS } from '@/constants/options';
import { useSetting } from '@/hooks/useSetting';

import BreathingCircle from './BreathingCircle';
import RelaxFrame from './RelaxFrame';

const MAX_CIRCLE_SIZE = 300;
/** The height that the header, the text and the controls need. */
const RESERVED_HEIGHT = 440;
const MIN_CIRCLE_SIZE = 120;

export default function RelaxSetup({ onStart }) {
	const { width, height } = useWindowDimensions();
	const [durationSec, setDurationSec] = useSetting('relaxDurationSec');
	const [isToneEnabled, setIsToneEnabled] = useSetting('relaxToneEnabled');
	const availableSize = Math.min(width * 0.7, height - RESERVED_HEIGHT, MAX_CIRCLE_SIZE);

	return (
		<RelaxFrame footer={<Button label="Start" onPress={() => onStart(durationSec)} />}>
			<View className="grow items-center justify-center gap-1">
				<BreathingCircle size={Math.max(MIN_CIRCLE_SIZE, availableSize)} />
				<Text variant="title" className="mt-4 text-center">
					Slow your breath
				</Text>
				<Text tone="muted" className="text-center">
					In for 4 seconds, out for 6
				</Text>
			</View>
			<SegmentedControl
				label="Duration"
				options={RELAX_DURATION_OPTIONS}
				value={durationSec}
				onChange={setDurationSec}
			/>
			<RowCard>
				<SwitchRow
					icon={Volume2}
					title="Soft tone"
					subtitle="Marks each breath"
					isChecked={isToneEnabled}
					onChange={setIsToneEnabled}
				/>
			</RowCard>
		</RelaxFrame>
	);
}
