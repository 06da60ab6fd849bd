import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { findLastPeriodDay, findPeriodRuns } from '@/lib/periods';
import { describeLongGap } from '@/lib/periodText';
import { formatNumber, pluralizeNoun } from '@/lib/text';

function describeCurrentPeriod(periodDates, today, formatDate) {
	const { startDate } = findPeriodRuns(periodDates).findLast((run) => run.startDate <= today);
	return {
		figure: 'Today',
		label: 'is a period day',
		detail: startDate === today ? 'It started today' : `It started on ${formatDate(startDate)}`,
	};
}

function describePastPeriod({ date, daysSince }, today, formatDate) {
	const gapText = describeLongGap(date, today);
	const endText = `It ended on ${formatDate(date)}${gapText ? `, ${gapText} ago` : ''}`;
	return {
		figure: formatNumber(daysSince),
		label: `${pluralizeNoun(daysSince, 'day')} since your last period`,
		detail: daysSince === 1 ? 'Your last period day was yesterday' : endText,
	};
}

export default function LastPeriodCard({ periodDates }) {
	const today = useToday();
	const { formatDate } = useDateFormatter();
	const lastPeriodDay = findLastPeriodDay(periodDates, today);

	if (!lastPeriodDay) return null;
	const { figure, label, detail } =
		lastPeriodDay.daysSince === 0
			? describeCurrentPeriod(periodDates, today, formatDate)
			: describePastPeriod(lastPeriodDay, today, formatDate);

	return (
		<Card
			tone="period"
			accessible
			aria-label={`${figure} ${label}. ${detail}`}
			className="items-center pb-5"
		>
			<Text variant="hero" tone="period">
				{figure}
			</Text>
			<Text className="text-center">{label}</Text>
			<Text variant="secondary" tone="muted" className="text-center">
				{detail}
			</Text>
		</Card>
	);
}
