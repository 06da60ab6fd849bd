import { useState } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { TextField } from '@/components/ui/text-field';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { formatCount } from '@/lib/text';

const CONFIRMATION_WORD = 'DELETE';
const FAILURE_MESSAGE =
	'Your data couldn’t be deleted. Try again, or uninstall Evenday, which removes it all.';

function describeDeletion(dayCount) {
	const entries = dayCount > 0 ? `${formatCount(dayCount, 'day')} of entries, ` : '';
	return `This removes ${entries}your symptoms, your settings and everything else Evenday keeps on this phone. It can’t be undone, and it doesn’t cancel your subscription.`;
}

/** Wipes the journal once the user has typed DELETE; render it only while it is open. */
export default function DeleteAllDataDialog({ onClose }) {
	const { dayCount, hasFailed, deleteAllData } = useDeleteAllData({ onDeleted: onClose });
	const [isConfirmed, setIsConfirmed] = useState(false);

	return (
		<AlertDialog
			title="Delete all data?"
			description={describeDeletion(dayCount)}
			confirmLabel="Delete everything"
			cancelLabel="Keep my journal"
			isConfirmDisabled={!isConfirmed}
			onConfirm={deleteAllData}
			onCancel={onClose}
		>
			<TextField
				label={`Type ${CONFIRMATION_WORD} to confirm`}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="done"
				errorMessage={hasFailed ? FAILURE_MESSAGE : undefined}
				onChangeText={(text) => setIsConfirmed(text.trim().toUpperCase() === CONFIRMATION_WORD)}
			/>
		</AlertDialog>
	);
}
