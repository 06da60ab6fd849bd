import { useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCatalog, useCatalogActions } from '@/hooks/useCatalog';
import { findDropIndex } from '@/lib/catalogItems';

import ReorderRow from './ReorderRow';

const ROW_GAP = 8;
const DEFAULT_ROW_HEIGHT = 58;

/** Orders the active items by dragging, or with buttons that a screen reader can use too. */
export default function ReorderSheet({ catalogName, onClose }) {
	const activeItems = useCatalog(catalogName).filter((item) => item.active);
	const { moveItem } = useCatalogActions(catalogName);
	const heightsByIdRef = useRef(new Map());

	function moveToIndex(item, targetIndex) {
		moveItem(item.id, activeItems[targetIndex].id);
		AccessibilityInfo.announceForAccessibility(
			`${item.name} is now ${targetIndex + 1} of ${activeItems.length}`,
		);
	}

	function handleDrop(index, distance) {
		const heights = activeItems.map(
			({ id }) => (heightsByIdRef.current.get(id) ?? DEFAULT_ROW_HEIGHT) + ROW_GAP,
		);
		moveToIndex(activeItems[index], findDropIndex(heights, index, distance));
	}

	return (
		<Sheet
			title="Change order"
			onClose={onClose}
			footer={<Button label="Done" onPress={onClose} />}
		>
			<Text variant="secondary" tone="muted" className="px-1">
				This is the order you’ll see on Today. Drag a handle, or use the arrows.
			</Text>
			<View style={{ gap: ROW_GAP }}>
				{activeItems.map((item, index) => (
					<ReorderRow
						key={item.id}
						name={item.name}
						isFirst={index === 0}
						isLast={index === activeItems.length - 1}
						onLayout={(event) =>
							heightsByIdRef.current.set(item.id, event.nativeEvent.layout.height)
						}
						onDrop={(distance) => handleDrop(index, distance)}
						onStep={(step) => moveToIndex(item, index + step)}
					/>
				))}
			</View>
		</Sheet>
	);
}
