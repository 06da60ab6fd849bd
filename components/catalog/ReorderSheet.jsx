import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCatalog, useCatalogActions } from '@/hooks/useCatalog';

import { getCatalogIcon } from './catalogIcons';

/** Orders the active items with buttons, which also work without dragging and by screen reader. */
export default function ReorderSheet({ catalogName, onClose }) {
	const activeItems = useCatalog(catalogName).filter((item) => item.active);
	const { swap } = useCatalogActions(catalogName);

	function moveItem(item, targetIndex) {
		swap(item.id, activeItems[targetIndex].id);
		AccessibilityInfo.announceForAccessibility(
			`${item.name} is now ${targetIndex + 1} of ${activeItems.length}`,
		);
	}

	return (
		<Sheet
			title="Change order"
			onClose={onClose}
			footer={<Button label="Done" onPress={onClose} />}
		>
			<Text variant="secondary" tone="muted" className="px-1">
				This is the order you’ll see on Today.
			</Text>
			<View className="gap-2">
				{activeItems.map((item, index) => (
					<Animated.View key={item.id} layout={LinearTransition.duration(180)}>
						<Card className="py-0 pr-2">
							<Row icon={getCatalogIcon(item)} title={item.name}>
								<View className="flex-row">
									<IconButton
										label={`Move ${item.name} up`}
										icon={ArrowUp}
										isDisabled={index === 0}
										onPress={() => moveItem(item, index - 1)}
									/>
									<IconButton
										label={`Move ${item.name} down`}
										icon={ArrowDown}
										isDisabled={index === activeItems.length - 1}
										onPress={() => moveItem(item, index + 1)}
									/>
								</View>
							</Row>
						</Card>
					</Animated.View>
				))}
			</View>
		</Sheet>
	);
}
