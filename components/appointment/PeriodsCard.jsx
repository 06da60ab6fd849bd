import Droplet from 'lucide-react-native/icons/droplet';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { useLastPeriodDay } from '@/hooks/useLastPeriodDay';
import { describePeriodDays, describePeriodSpread } from '@/lib/periodSummary';
import { formatCount } from '@/lib/text';

import SummaryCard from './SummaryCard';

const CARD_PROPS = { icon: Droplet, iconTone: 'period', title: 'Periods' };

function PeriodRow({ period }) {
	const { formatDate } = useDateFormatter();
	const { startDate, isStartKnown, daysAfterPrevious } = period;

	return (
		<View accessible className="py-3">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text weight="semibold" className="shrink">
					{isStartKnown ? 'Started' : 'Started on or before'} {formatDate(startDate)}
				</Text>
				{daysAfterPrevious !== null && (
					<Text variant="secondary">{formatCount(daysAfterPrevious, 'day')} later</Text>
				)}
			</View>
			<Text variant="secondary" tone="muted">
				{describePeriodDays(period)}
			</Text>
		</View>
	);
}

// Separate, so that the whole history is read only when the range has no period.
function NoPeriodsCard() {
	const { formatDate } = useDateFormatter();
	const { lastPeriodDay: lastDay } = useLastPeriodDay();
	const lastDayText = lastDay
		? ` Your last period day was ${formatDate(lastDay.date)}, ${formatCount(lastDay.daysSince, 'day')} ago.`
		: '';

	return <SummaryCard {...CARD_PROPS} description={`None logged in these weeks.${lastDayText}`} />;
}

/** @param {{ periods: object[] }} props See lib/periodSummary.js. */
export default function PeriodsCard({ periods }) {
	if (periods.length === 0) return <NoPeriodsCard />;
	return (
		<SummaryCard {...CARD_PROPS} description={describePeriodSpread(periods)}>
			{periods.map((period) => (
				<PeriodRow key={period.startDate} period={period} />
			))}
		</SummaryCard>
	);
}
