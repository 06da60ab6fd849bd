import { Bar } from '@/components/ui/bar';
import { Card } from '@/components/ui/card';
import { LoadingState } from '@/components/ui/empty-state';
import { SunMark } from '@/components/ui/illustration';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { usePatterns } from '@/hooks/usePatterns';
import { MIN_SCORED_DAY_COUNT, PATTERN_WEEK_COUNT } from '@/lib/patterns';
import { formatCount } from '@/lib/text';

import Highlights from './Highlights';
import PatternList from './PatternList';

function ProgressCard({ missingDayCount }) {
	return (
		<Card tone="accent" className="gap-2.5">
			<Text weight="semibold">{formatCount(missingDayCount, 'more day')} of scores to go</Text>
			<Bar
				fraction={1 - missingDayCount / MIN_SCORED_DAY_COUNT}
				colorName="primary"
				className="bg-card"
			/>
			<Text variant="secondary">
				It takes {MIN_SCORED_DAY_COUNT} days of scores to start telling a pattern from a
				coincidence. They don’t have to be in a row.
			</Text>
		</Card>
	);
}

function NoPatternsCard() {
	return (
		<Card className="items-center gap-1.5 py-5">
			<SunMark width={84} />
			<Text weight="semibold" className="text-center">
				No clear patterns
			</Text>
			<Text variant="secondary" tone="muted" className="text-center">
				Nothing stands out from your everyday ups and downs so far. That’s common, and more days can
				bring smaller differences into view.
			</Text>
		</Card>
	);
}

function PatternResults() {
	const results = usePatterns();
	if (results === null) return <LoadingState message="Looking for patterns…" />;

	const { cards, missingDayCount, highestSymptom, easiestDay } = results;
	if (cards.length > 0) return <PatternList cards={cards} />;
	return (
		<>
			<Highlights highestSymptom={highestSymptom} easiestDay={easiestDay} />
			{missingDayCount > 0 ? (
				<ProgressCard missingDayCount={missingDayCount} />
			) : (
				<NoPatternsCard />
			)}
		</>
	);
}

/** It takes no props, so nothing that happens on the chart repeats the pattern search. */
export default function PatternSection() {
	return (
		<>
			<SectionTitle title="Patterns in your journal" />
			<Text variant="caption" tone="muted" className="-mt-2.5 px-1">
				Based on your last {PATTERN_WEEK_COUNT} weeks.
			</Text>
			<PatternResults />
		</>
	);
}
