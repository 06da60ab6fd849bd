import { BarList } from '@/components/ui/bar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { countDaysBetween } from '@/lib/dates';
import { findCycles } from '@/lib/periods';
import { formatNumber } from '@/lib/text';
import { getYear } from '@/lib/years';

const MAX_BAR_COUNT = 6;
/** A start date at least this old is ambiguous without its year. */
const MIN_AGE_WITH_YEAR_DAYS = 365;

/** The latest start-to-start lengths, newest first. */
export default function CycleLengthsCard({ periodDates }) {
	const today = useToday();
	const { formatShortDate } = useDateFormatter();
	const cycles = findCycles(periodDates)
		.filter((cycle) => cycle.cycleLengthDays !== null)
		.slice(-MAX_BAR_COUNT)
		.reverse();

	if (cycles.length === 0) return null;
	const showsYears = countDaysBetween(cycles.at(-1).startDate, today) >= MIN_AGE_WITH_YEAR_DAYS;
	const bars = cycles.map(({ startDate, cycleLengthDays }) => ({
		label: formatShortDate(startDate) + (showsYears ? ` ${getYear(startDate)}` : ''),
		value: cycleLengthDays,
		valueText: formatNumber(cycleLengthDays),
		colorName: 'period',
	}));

	return (
		<Card className="gap-3">
			<Text role="heading" weight="semibold">
				Days from one start to the next
			</Text>
			<BarList
				bars={bars}
				maxValue={Math.max(...bars.map((bar) => bar.value))}
				labelClassName={showsYears ? 'w-[31%]' : 'w-1/5'}
			/>
		</Card>
	);
}
