import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import AddItemSheet from '@/components/catalog/AddItemSheet';
import { Button } from '@/components/ui/button';
import { useServices } from '@/context/ServicesProvider';
import { useCatalog, useCatalogActions } from '@/hooks/useCatalog';

import SymptomTile from './SymptomTile';

/** The window width, at a font scale of 1, in which two tiles hold the longest built-in word. */
const MIN_TWO_COLUMN_WIDTH = 350;

/** Activates and deactivates symptoms as they are tapped, and adds custom ones. */
export default function SymptomPicker() {
	const { haptics } = useServices();
	const symptoms = useCatalog('symptoms');
	const { setActive } = useCatalogActions('symptoms');
	const { width, fontScale } = useWindowDimensions();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const isSingleColumn = width / fontScale < MIN_TWO_COLUMN_WIDTH;

	function toggleSymptom({ id, active }) {
		haptics.playTick();
		setActive(id, !active);
	}

	return (
		<View className="gap-2">
			<View className="flex-row flex-wrap gap-2">
				{symptoms.map((symptom) => (
					<SymptomTile
						key={symptom.id}
						symptom={symptom}
						isFullWidth={isSingleColumn || !symptom.builtIn}
						onPress={() => toggleSymptom(symptom)}
					/>
				))}
			</View>
			<Button
				variant="link"
				size="small"
				icon={Plus}
				label="Add your own"
				className="min-h-[52px] rounded-card border border-dashed border-primary"
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && <AddItemSheet catalogName="symptoms" onClose={() => setIsSheetOpen(false)} />}
		</View>
	);
}
