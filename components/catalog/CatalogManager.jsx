import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';

import StackScreen from '@/components/layout/StackScreen';
import { Button, FloatingAddButton } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { CATALOG_TEXT } from '@/constants/catalogs';
import { useCatalog, useCatalogActions } from '@/hooks/useCatalog';

import AddItemSheet from './AddItemSheet';
import EditItemSheet from './EditItemSheet';
import ReorderSheet from './ReorderSheet';
import ToggleList from './ToggleList';

/** The manager screen of symptoms and of factors. A row stays in its section when it is toggled. */
export default function CatalogManager({ catalogName }) {
	const { title, introduction, addTitle } = CATALOG_TEXT[catalogName];
	const items = useCatalog(catalogName);
	const { setActive } = useCatalogActions(catalogName);
	const [sheet, setSheet] = useState(null);

	const customItems = items.filter((item) => !item.builtIn);
	const activeCount = items.filter((item) => item.active).length;
	const sheetProps = { catalogName, onClose: () => setSheet(null) };

	return (
		<StackScreen
			title={title}
			subtitle={`${activeCount} active`}
			floatingAction={
				<FloatingAddButton label={addTitle} onPress={() => setSheet({ name: 'add' })} />
			}
		>
			<Text variant="secondary" tone="muted" className="px-1">
				{introduction}
			</Text>
			<Button
				variant="outline"
				size="small"
				icon={ArrowUpDown}
				label="Change order"
				isDisabled={activeCount < 2}
				onPress={() => setSheet({ name: 'reorder' })}
			/>
			{customItems.length > 0 && (
				<>
					<SectionTitle title="Your own" />
					<ToggleList
						items={customItems}
						onToggle={setActive}
						onEdit={(item) => setSheet({ name: 'edit', item })}
					/>
					<SectionTitle title="Built in" />
				</>
			)}
			<ToggleList items={items.filter((item) => item.builtIn)} onToggle={setActive} />

			{sheet?.name === 'add' && <AddItemSheet {...sheetProps} />}
			{sheet?.name === 'edit' && <EditItemSheet item={sheet.item} {...sheetProps} />}
			{sheet?.name === 'reorder' && <ReorderSheet {...sheetProps} />}
		</StackScreen>
	);
}
