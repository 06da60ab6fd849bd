import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { NonShrinkingView } from '@/components/ui/non-shrinking-view';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/ServicesProvider';
import { useQuickFill } from '@/hooks/useQuickFill';

function FillButton({ onPress, ...props }) {
	const { haptics } = useServices();

	function handlePress() {
		haptics.playTick();
		onPress();
	}

	return (
		<Button
			variant="outline"
			size="small"
			className="shrink grow gap-1.5 px-2.5"
			onPress={handlePress}
			{...props}
		/>
	);
}

/** The one-tap fills. The bar stays when it has nothing to offer, so that no slider moves. */
export default function QuickFillBar({ date, isToday }) {
	const { canCopy, canSetZeros, canUndo, copyScores, setZeros, undoFill } = useQuickFill(date);

	return (
		<NonShrinkingView className="flex-row flex-wrap content-stretch gap-2">
			{/* Narrow and first, so that the second tap of a double tap rarely lands on it. */}
			{canUndo && <FillButton icon={Undo2} label="Undo" className="gap-1.5" onPress={undoFill} />}
			{!canSetZeros && (
				<View className="min-h-11 shrink grow flex-row items-center justify-center gap-2 rounded-[27px] bg-accent px-3">
					<Icon as={CircleCheck} colorName="primary" size={18} />
					<Text variant="secondary" weight="medium" tone="primary" className="shrink">
						All scored
					</Text>
				</View>
			)}
			{canCopy && !canUndo && (
				<FillButton
					icon={Copy}
					label={isToday ? 'Same as yesterday' : 'Same as day before'}
					onPress={copyScores}
				/>
			)}
			{canSetZeros && <FillButton icon={CheckCheck} label="Set the rest to 0" onPress={setZeros} />}
		</NonShrinkingView>
	);
}
