import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { ScrollView } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { useDateFormatter } from '@/context/DateProvider';
import { useUnreadableKeys, useUnsavedChanges } from '@/hooks/useStorageFaults';
import { describeStorageKeys } from '@/lib/storageKeys';

/** Reports a failed write or an unreadable record, at the top of whichever screen is open. */
export default function StorageNotices() {
	const { hasUnsavedChanges, retryWrites } = useUnsavedChanges();
	const { unreadableKeys, dismissUnreadableKeys } = useUnreadableKeys();
	const { formatDate } = useDateFormatter();

	if (!hasUnsavedChanges && unreadableKeys.length === 0) return null;
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			className="max-h-[50%] shrink-0 grow-0"
			contentContainerClassName="w-full max-w-content gap-2 self-center px-4 py-2"
		>
			{hasUnsavedChanges && (
				<Notice
					tone="destructive"
					icon={CircleAlert}
					title="Your latest changes aren’t saved"
					message="Your phone may be out of space. Free some up, then try again before you close Evenday."
					action={{ label: 'Try again', onPress: retryWrites }}
				/>
			)}
			{unreadableKeys.length > 0 && (
				<Notice
					icon={FileQuestionMark}
					title="Something couldn’t be read"
					message={`Evenday couldn’t read ${describeStorageKeys(unreadableKeys, formatDate)}. The original is kept on this phone, and the rest of your journal is here.`}
					action={{ label: 'OK', onPress: dismissUnreadableKeys }}
				/>
			)}
		</ScrollView>
	);
}
