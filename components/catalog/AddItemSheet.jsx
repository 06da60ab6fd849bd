import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ControlledTextField } from '@/components/ui/text-field';
import { CATALOG_TEXT } from '@/constants/catalogs';
import { useCatalog, useCatalogActions } from '@/hooks/useCatalog';
import { useSheetForm } from '@/hooks/useSheetForm';
import { areNamesEqual, isBlank } from '@/lib/text';
import { createCatalogFormSchema } from '@/schemas/catalogItem';

/** Adds a custom symptom or factor, or activates the inactive one that already has that name. */
export default function AddItemSheet({ catalogName, onClose }) {
	const { addTitle, placeholder, suggestions } = CATALOG_TEXT[catalogName];
	const items = useCatalog(catalogName);
	const { add, setActive } = useCatalogActions(catalogName);
	const { control, setValue, submitForm } = useSheetForm({
		schema: createCatalogFormSchema(items),
		defaultValues: { name: '' },
		onSave({ name }) {
			add(name);
			onClose();
		},
	});
	const typedName = useWatch({ control, name: 'name' });

	const findItem = (name) => items.find((item) => areNamesEqual(item.name, name));
	const existingItem = findItem(typedName);
	const inactiveItem = existingItem?.active === false ? existingItem : null;
	const unusedSuggestions = suggestions.filter((name) => !findItem(name));

	function activateItem() {
		setActive(inactiveItem.id, true);
		onClose();
	}

	const handleSubmit = inactiveItem ? activateItem : submitForm;
	return (
		<Sheet
			title={addTitle}
			hasUnsavedInput={!isBlank(typedName)}
			onClose={onClose}
			footer={
				<Button
					label={inactiveItem ? `Activate ${inactiveItem.name}` : 'Add'}
					onPress={handleSubmit}
				/>
			}
		>
			<ControlledTextField
				control={control}
				name="name"
				label="Name"
				placeholder={placeholder}
				autoFocus
				returnKeyType="done"
				onSubmitEditing={handleSubmit}
			/>
			{inactiveItem && (
				<Text variant="secondary" tone="muted">
					“{inactiveItem.name}” is already on your list, but turned off.
				</Text>
			)}
			{unusedSuggestions.length > 0 && (
				<View className="mt-2 gap-2">
					<Text role="heading" variant="secondary" weight="semibold">
						Ideas
					</Text>
					<ChipGroup>
						{unusedSuggestions.map((name) => (
							<Chip
								key={name}
								role="button"
								label={name}
								isSelected={name === typedName}
								onPress={() => setValue('name', name, { shouldValidate: true })}
							>
								<Icon as={Plus} colorName="primary" size={16} />
							</Chip>
						))}
					</ChipGroup>
				</View>
			)}
		</Sheet>
	);
}
