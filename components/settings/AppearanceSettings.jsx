import { SegmentedControl } from '@/components/ui/segmented-control';
import { APPEARANCE_OPTIONS } from '@/constants/options';
import { useSetting } from '@/hooks/useSetting';

export default function AppearanceSettings() {
	const [appearance, setAppearance] = useSetting('appearance');
	return (
		<SegmentedControl
			label="Appearance"
			options={APPEARANCE_OPTIONS}
			value={appearance}
			onChange={setAppearance}
		/>
	);
}
