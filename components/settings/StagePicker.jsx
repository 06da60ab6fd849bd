import { View } from 'react-native';

import { RadioCard } from '@/components/ui/radio-card';
import { STAGE_OPTIONS } from '@/constants/options';
import { useSetting } from '@/hooks/useSetting';

/** Stores the stage as soon as it is chosen. */
export default function StagePicker() {
	const [stage, setStage] = useSetting('stage');
	return (
		<View role="radiogroup" aria-label="Stage" className="gap-2.5">
			{STAGE_OPTIONS.map(({ value, label, description }) => (
				<RadioCard
					key={value}
					title={label}
					description={description}
					isSelected={value === stage}
					onPress={() => setStage(value)}
				/>
			))}
		</View>
	);
}
