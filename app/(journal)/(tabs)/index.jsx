import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Wind from 'lucide-react-native/icons/wind';

import DayEditor from '@/components/day/DayEditor';
import SetupGuideCard from '@/components/day/SetupGuideCard';
import TabScreen from '@/components/layout/TabScreen';
import { Button, IconButton } from '@/components/ui/button';
import { useDateFormatter } from '@/context/DateProvider';
import { useEditorDate } from '@/hooks/useEditorDate';

export default function TodayScreen() {
	const { date, pinDate, unpinDate } = useEditorDate();
	const { formatDateWithWeekday } = useDateFormatter();

	return (
		<TabScreen
			title="Today"
			scrollResetKey={date}
			subtitle={formatDateWithWeekday(date)}
			actions={
				<>
					<Button
						variant="card"
						size="small"
						icon={Wind}
						label="Relax"
						onPress={() => router.navigate('/relax')}
					/>
					<IconButton
						label="Settings"
						icon={Settings}
						onPress={() => router.navigate('/more/settings')}
					/>
				</>
			}
		>
			<SetupGuideCard />
			<DayEditor key={date} date={date} isToday onNoteActivity={pinDate} onNoteBlur={unpinDate} />
		</TabScreen>
	);
}
