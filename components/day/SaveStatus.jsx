import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDayEntryValue } from '@/hooks/useDayEntry';
import { useUnsavedChanges } from '@/hooks/useStorageFaults';

const STATUSES = {
	saved: { icon: Check, colorName: 'primary', tone: 'muted', label: 'Saved on this phone' },
	unsaved: { icon: CircleAlert, colorName: 'destructive', tone: 'destructive', label: 'Not saved' },
};

/** Says whether the entry of `date` is on disk. A day with no entry has no status. */
export default function SaveStatus({ date }) {
	const hasEntry = useDayEntryValue(date, (dayEntry) => dayEntry !== null);
	const { hasUnsavedChanges } = useUnsavedChanges();

	if (!hasEntry) return null;
	const { icon, colorName, tone, label } = STATUSES[hasUnsavedChanges ? 'unsaved' : 'saved'];
	return (
		<View className="shrink flex-row items-center gap-1">
			<Icon as={icon} colorName={colorName} size={15} />
			<Text variant="caption" tone={tone} className="shrink">
				{label}
			</Text>
		</View>
	);
}
