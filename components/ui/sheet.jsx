import { Portal } from '@rn-primitives/portal';
import { useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { AlertDialog } from './alert-dialog';
import { SheetFrame } from './sheet-frame';

/**
 * A page sheet for a form or a picker; render it only while it is open. While `hasUnsavedInput`,
 * dismissing it asks first.
 *
 * It is a portal and not a native modal, so that dialogs, toasts and the app lock draw above it.
 * Props reach a portal one render late: keep an input's value in a component inside the sheet, as
 * `ControlledTextField` does.
 */
export function Sheet({ title, footer, hasUnsavedInput = false, onClose, children }) {
	const portalName = useId();
	const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

	function handleDismiss() {
		Keyboard.dismiss();
		if (hasUnsavedInput) setIsDiscardDialogOpen(true);
		else onClose();
	}

	return (
		<>
			<Portal name={portalName}>
				<SheetFrame key={portalName} title={title} footer={footer} onDismiss={handleDismiss}>
					{children}
				</SheetFrame>
			</Portal>
			{isDiscardDialogOpen && (
				<AlertDialog
					title="Discard your changes?"
					description="What you entered here hasn’t been saved."
					confirmLabel="Discard"
					cancelLabel="Keep editing"
					onConfirm={onClose}
					onCancel={() => setIsDiscardDialogOpen(false)}
				/>
			)}
		</>
	);
}
