import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { PressableRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { STAGE_OPTIONS } from '@/constants/options';
import { useSetting } from '@/hooks/useSetting';

import StagePicker from './StagePicker';

export default function StageSettings() {
	const [stage] = useSetting('stage');
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const closeSheet = () => setIsSheetOpen(false);

	return (
		<>
			<RowCard>
				<PressableRow
					icon={Sunrise}
					title="Stage"
					value={STAGE_OPTIONS.find((option) => option.value === stage).label}
					onPress={() => setIsSheetOpen(true)}
				/>
			</RowCard>
			{isSheetOpen && (
				<Sheet
					title="Where are you now?"
					onClose={closeSheet}
					footer={<Button label="Done" onPress={closeSheet} />}
				>
					<Text variant="secondary" tone="muted" className="px-1">
						Change this whenever you like. Everything you’ve logged stays as it is.
					</Text>
					<StagePicker />
				</Sheet>
			)}
		</>
	);
}
