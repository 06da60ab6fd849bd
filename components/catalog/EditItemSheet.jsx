import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { ControlledTextField } from '@/components/ui/text-field';
import { CATALOG_TEXT } from '@/constants/catalogs';
import { useCatalog, useCatalogActions } from '@/hooks/useCatalog';
import { useSheetForm } from '@/hooks/useSheetForm';
import { formatCount } from '@/lib/text';
import { createCatalogFormSchema } from '@/schemas/catalogItem';

function describeDeletion(referenceCount, referenceNoun) {
	if (referenceCount === 0) return 'You haven’t logged it on any day.';
	return `This also deletes its ${formatCount(referenceCount, referenceNoun)}, and can’t be undone. Everything else you logged stays. To keep its history, turn it off instead.`;
}

/** Renames or deletes a custom symptom or factor. */
export default function EditItemSheet({ catalogName, item, onClose }) {
	const { editTitle, deleteLabel, referenceNoun } = CATALOG_TEXT[catalogName];
	const items = useCatalog(catalogName);
	const { rename, remove, countReferences } = useCatalogActions(catalogName);
	// Counted when the user asks to delete; the dialog is open while this is not null.
	const [referenceCount, setReferenceCount] = useState(null);
	const { control, isDirty, submit } = useSheetForm({
		schema: createCatalogFormSchema(items, item.id),
		defaultValues: { name: item.name },
		onSave({ name }) {
			rename(item.id, name);
			onClose();
		},
	});

	function openDeleteDialog() {
		Keyboard.dismiss();
		setReferenceCount(countReferences(item.id));
	}

	function deleteItem() {
		onClose();
		remove(item.id);
	}

	return (
		<>
			<Sheet
				title={editTitle}
				hasUnsavedInput={isDirty}
				onClose={onClose}
				footer={<Button label="Save" onPress={submit} />}
			>
				<ControlledTextField
					control={control}
					name="name"
					label="Name"
					returnKeyType="done"
					onSubmitEditing={submit}
				/>
				<Button
					variant="destructiveLink"
					icon={Trash2}
					label={deleteLabel}
					onPress={openDeleteDialog}
				/>
			</Sheet>
			{referenceCount !== null && (
				<AlertDialog
					title={`Delete “${item.name}”?`}
					description={describeDeletion(referenceCount, referenceNoun)}
					confirmLabel={deleteLabel}
					cancelLabel="Keep it"
					onConfirm={deleteItem}
					onCancel={() => setReferenceCount(null)}
				/>
			)}
		</>
	);
}
