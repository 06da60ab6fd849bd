import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { Sheet } from '@/components/ui/sheet';
import { ControlledTextField } from '@/components/ui/text-field';
import { CATALOG_TEXT } from '@/constants/catalogs';
import { useCatalog, useCatalogActions } from '@/hooks/useCatalog';
import { useSheetForm } from '@/hooks/useSheetForm';
import { formatCount } from '@/lib/text';
import { createCatalogFormSchema } from '@/schemas/catalogItem';

function describeDeletion(referenceCount, referenceNoun) {
	if (referenceCount === 0) return 'You haven’t logged it on any day.';
	return `This also deletes ${formatCount(referenceCount, referenceNoun)}, and can’t be undone. Everything else you logged stays. To keep its history, turn it off instead.`;
}

/** Renames or deletes a custom symptom or factor. */
export default function EditItemSheet({ catalogName, item, onClose }) {
	const { editTitle, deleteLabel, referenceNoun } = CATALOG_TEXT[catalogName];
	const items = useCatalog(catalogName);
	const { rename, remove, countReferences } = useCatalogActions(catalogName);
	const { control, isDirty, submitForm } = useSheetForm({
		schema: createCatalogFormSchema(items, item.id),
		defaultValues: { name: item.name },
		onSave({ name }) {
			rename(item.id, name);
			onClose();
		},
	});

	function deleteItem() {
		onClose();
		remove(item.id);
	}

	return (
		<Sheet
			title={editTitle}
			hasUnsavedInput={isDirty}
			onClose={onClose}
			footer={<Button label="Save" onPress={submitForm} />}
		>
			<ControlledTextField
				control={control}
				name="name"
				label="Name"
				returnKeyType="done"
				onSubmitEditing={submitForm}
			/>
			<DeleteButton
				label={deleteLabel}
				dialogTitle={`Delete “${item.name}”?`}
				describeLoss={() => describeDeletion(countReferences(item.id), referenceNoun)}
				onDelete={deleteItem}
			/>
		</Sheet>
	);
}
