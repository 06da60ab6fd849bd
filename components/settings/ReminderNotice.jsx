import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Notice } from '@/components/ui/notice';
import { useReminder } from '@/hooks/useReminder';

/** Explains why the reminder is not scheduled, and renders nothing while it has no fault. */
export default function ReminderNotice() {
	const { fault, setEnabled } = useReminder();

	if (fault === null) return null;
	if (fault === 'permissionDenied') {
		return (
			<Notice
				icon={BellOff}
				title="Notifications are off for Evenday"
				message="Your journal works without them. For a reminder, allow them in your phone’s settings, then turn it on here."
				action={{ label: 'Open system settings', onPress: () => openSettings() }}
			/>
		);
	}
	return (
		<Notice
			tone="destructive"
			icon={CircleAlert}
			title="Your reminder couldn’t be set"
			message="Your phone didn’t schedule it. Evenday will try again each time you open it."
			action={{ label: 'Try again', onPress: () => setEnabled(true) }}
		/>
	);
}
