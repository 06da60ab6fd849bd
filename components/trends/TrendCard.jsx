import { useState } from 'react';

import TrendChart from '@/components/charts/TrendChart';
import { Card } from '@/components/ui/card';
import { useServices } from '@/context/ServicesProvider';
import { useTimelineEvents } from '@/hooks/useJournalRange';
import { getChartHint } from '@/lib/trendText';

import ChartEventList from './ChartEventList';
import IntervalReadout from './IntervalReadout';

/**
 * The chart with its legend and events. It reads out the last of `scoredIndexes` until the user
 * picks an interval; that choice is kept by date, so it survives a change of range.
 */
export default function TrendCard({ trend, seriesList, scoredIndexes }) {
	const { intervals } = trend;
	const { haptics } = useServices();
	const events = useTimelineEvents({
		startDate: intervals[0].startDate,
		endDate: intervals.at(-1).endDate,
	});
	const [chosenDate, setChosenDate] = useState(null);
	const chosenIndex = intervals.findIndex(({ startDate }) => startDate === chosenDate);
	const defaultIndex = scoredIndexes.at(-1) ?? intervals.length - 1;
	const selectedIndex = chosenIndex === -1 ? defaultIndex : chosenIndex;

	function selectInterval(index) {
		haptics.playTick();
		setChosenDate(intervals[index].startDate);
	}

	return (
		<Card className="gap-3 pt-1">
			<IntervalReadout trend={trend} seriesList={seriesList} index={selectedIndex} />
			<TrendChart
				trend={trend}
				seriesList={seriesList}
				events={events}
				hint={getChartHint(trend, seriesList.length, scoredIndexes)}
				selectedIndex={selectedIndex}
				onSelect={selectInterval}
			/>
			{events.length > 0 && <ChartEventList events={events} />}
		</Card>
	);
}
