import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';

import { RowCard } from '@/components/ui/card';
import { PressableRow } from '@/components/ui/row';
import { useLastPeriodDay } from '@/hooks/useLastPeriodDay';
import { describeLastPeriodDay } from '@/lib/periodText';

export default function PeriodLogLink() {
	const { isLoaded, lastPeriodDay } = useLastPeriodDay();

	return (
		<RowCard>
			<PressableRow
				icon={Droplet}
				iconTone="period"
				title="Period log"
				subtitle={isLoaded && describeLastPeriodDay(lastPeriodDay)}
				onPress={() => router.navigate('/more/periods')}
			/>
		</RowCard>
	);
}
