import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SunriseIllustration } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { useLoggedDates } from '@/hooks/useJournalHistory';
import { getMonth } from '@/lib/dates';
import { formatCount } from '@/lib/text';

function describeJournal(loggedDates, formatMonth) {
	if (loggedDates === null) return { title: 'Your journal', message: 'All on this phone' };
	if (loggedDates.length === 0) {
		return { title: 'Your journal starts here', message: 'Log your first day on Today' };
	}
	return {
		title: `${formatCount(loggedDates.length, 'day')} in your journal`,
		message: `Since ${formatMonth(getMonth(loggedDates[0]))}, all on this phone`,
	};
}

export default function JournalSizeCard() {
	const { formatMonth } = useDateFormatter();
	const { title, message } = describeJournal(useLoggedDates(), formatMonth);

	return (
		<Card accessible tone="accent" className="flex-row items-center gap-3 py-3">
			<SunriseIllustration className="h-12 w-12 rounded-xl" />
			<View className="flex-1">
				<Text weight="semibold">{title}</Text>
				<Text variant="secondary" tone="muted">
					{message}
				</Text>
			</View>
		</Card>
	);
}
