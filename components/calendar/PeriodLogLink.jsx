import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';

import { RowCard } from '@/components/ui/card';
import { PressableRow } from '@/components/ui/row';
import { useToday } from '@/context/DateProvider';
import { usePeriodDates } from '@/hooks/useJournalHistory';
import { findLastPeriodDay } from '@/lib/periods';
import { describeLastPeriodDay } from '@/lib/periodText';

export default function PeriodLogLink() {
	const today = useToday();
	const periodDates = usePeriodDates();

	return (
		<RowCard>
			<PressableRow
				icon={Droplet}
				iconTone="period"
				title="Period log"
				subtitle={periodDates && describeLastPeriodDay(findLastPeriodDay(periodDates, today))}
				onPress={() => router.navigate('/more/periods')}
			/>
		</RowCard>
	);
}
