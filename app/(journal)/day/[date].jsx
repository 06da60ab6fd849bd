import { useLocalSearchParams } from 'expo-router';

import DayDetail from '@/components/day/DayDetail';
import StackScreen from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/ui/empty-state';
import { useGoBack } from '@/hooks/useGoBack';
import { isValidDate } from '@/lib/dates';

export default function DayScreen() {
	const { date } = useLocalSearchParams();
	const goBack = useGoBack();

	if (isValidDate(date)) return <DayDetail date={date} />;
	return (
		<StackScreen title="Day">
			<EmptyState
				title="That date doesn’t exist"
				message="The link may be mistyped. You can pick any past day from the calendar."
				action={{ label: 'Go back', onPress: goBack }}
			/>
		</StackScreen>
	);
}
