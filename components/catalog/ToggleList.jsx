import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch';

import { getCatalogIcon } from './catalogIcons';

/** Catalog items with their active switches. A custom item's icon is its edit button. */
export default function ToggleList({ items, onToggle, onEdit }) {
	return (
		<RowCard>
			{items.map((item) => (
				<View key={item.id} className="flex-row items-center">
					{!item.builtIn && (
						<IconButton
							label={`Edit ${item.name}`}
							icon={Pencil}
							colorName="primary"
							onPress={() => onEdit(item)}
							className="-ml-1 mr-2 bg-muted"
						/>
					)}
					<View className="flex-1">
						<SwitchRow
							icon={item.builtIn ? getCatalogIcon(item) : undefined}
							iconTone={item.active ? 'default' : 'muted'}
							title={item.name}
							isChecked={item.active}
							onChange={(isActive) => onToggle(item.id, isActive)}
						/>
					</View>
				</View>
			))}
		</RowCard>
	);
}
