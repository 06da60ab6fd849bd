import Bell from 'lucide-react-native/icons/bell';

import { RowCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch';
import { useReminder } from '@/hooks/useReminder';

import ReminderNotice from './ReminderNotice';
import ReminderTimeRow from './ReminderTimeRow';

export default function ReminderSettings() {
	const { isEnabled, setEnabled } = useReminder();
	return (
		<>
			<RowCard>
				<SwitchRow icon={Bell} title="Daily reminder" isChecked={isEnabled} onChange={setEnabled} />
				{isEnabled && <ReminderTimeRow />}
			</RowCard>
			<ReminderNotice />
		</>
	);
}
