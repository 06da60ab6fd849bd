import { router, useIsFocused } from 'expo-router';

import { Card } from '@/components/ui/card';
import { EmptyState, LoadingState } from '@/components/ui/empty-state';
import { useCatalog } from '@/hooks/useCatalog';
import { useMonthlyTrend, useWeeklyTrend } from '@/hooks/useTrend';
import { useTrendSelection } from '@/hooks/useTrendOptions';
import { isTrendEmpty, listScoredIndexes } from '@/lib/trends';
import { listSelectableSymptoms, listTrendSeries } from '@/lib/trendSelection';

import SymptomChips from './SymptomChips';
import TrendCard from './TrendCard';

function EmptyTrend({ trend: { unit, intervals } }) {
	return (
		<Card className="p-0">
			<EmptyState
				title={unit === 'week' ? `No scores in these ${intervals.length} weeks` : 'No scores yet'}
				message={`Score a symptom and its ${unit}ly average will appear here.`}
				action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
			/>
		</Card>
	);
}

/** @param {{ trend: import('@/lib/trends').Trend | null }} props Null while it loads. */
function TrendContent({ trend, selection }) {
	const { selectedIds, styleSlots } = selection;
	const symptoms = useCatalog('symptoms');
	const isFocused = useIsFocused();
	if (trend !== null && isTrendEmpty(trend)) return <EmptyTrend trend={trend} />;

	return (
		<>
			{/* The key remounts the chips at each visit, which brings the selected ones into view. */}
			<SymptomChips
				key={String(isFocused)}
				symptoms={listSelectableSymptoms({ symptoms, selectedIds, trend })}
				selection={selection}
			/>
			{trend === null ? (
				<Card className="min-h-96">
					<LoadingState message="Reading your whole journal…" />
				</Card>
			) : (
				<TrendCard
					trend={trend}
					seriesList={listTrendSeries({ symptoms, styleSlots, trend })}
					scoredIndexes={listScoredIndexes(trend, selectedIds)}
				/>
			)}
		</>
	);
}

function WeeklyTrend({ weekCount, selection }) {
	return <TrendContent trend={useWeeklyTrend(weekCount)} selection={selection} />;
}

function MonthlyTrend({ selection }) {
	return <TrendContent trend={useMonthlyTrend()} selection={selection} />;
}

/** The symptom chips and the chart. Only the `all` range reads the whole history. */
export default function TrendSection({ range }) {
	const selection = useTrendSelection();
	if (range === 'all') return <MonthlyTrend selection={selection} />;
	return <WeeklyTrend weekCount={range} selection={selection} />;
}
