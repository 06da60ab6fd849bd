import { useLocalSearchParams } from 'expo-router';

import TabScreen from '@/components/layout/TabScreen';
import PatternSection from '@/components/patterns/PatternSection';
import TrendSection from '@/components/trends/TrendSection';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TREND_RANGE_OPTIONS } from '@/constants/options';
import { useTrendRange } from '@/hooks/useTrendOptions';

export default function TrendsScreen() {
	const [range, selectRange] = useTrendRange();
	const { symptom: linkedSymptomId } = useLocalSearchParams();

	return (
		<TabScreen
			title="Trends"
			scrollResetKey={linkedSymptomId}
			subtitle={range === 'all' ? 'Monthly averages' : 'Weekly averages'}
		>
			<SegmentedControl
				label="Range"
				options={TREND_RANGE_OPTIONS}
				value={range}
				onChange={selectRange}
			/>
			<TrendSection range={range} />
			<PatternSection />
		</TabScreen>
	);
}
