import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AlertDialog } from './alert-dialog';
import { Button } from './button';

/**
 * A button that asks before it calls `onDelete`.
 *
 * @param {{ describeLoss: () => string }} props `describeLoss` runs when the dialog opens.
 */
export function DeleteButton({ label, dialogTitle, describeLoss, confirmLabel = label, onDelete }) {
	const [description, setDescription] = useState(null);
	const closeDialog = () => setDescription(null);

	function openDialog() {
		Keyboard.dismiss();
		setDescription(describeLoss());
	}

	function handleConfirm() {
		closeDialog();
		onDelete();
	}

	return (
		<>
			<Button variant="destructiveLink" icon={Trash2} label={label} onPress={openDialog} />
			{description !== null && (
				<AlertDialog
					title={dialogTitle}
					description={description}
					confirmLabel={confirmLabel}
					cancelLabel="Keep it"
					onConfirm={handleConfirm}
					onCancel={closeDialog}
				/>
			)}
		</>
	);
}
