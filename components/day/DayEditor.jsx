import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';

import DayEventList from '@/components/events/DayEventList';
import DayBleedingNotice from '@/components/periods/DayBleedingNotice';
import { Card, RowCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDayCatalog } from '@/hooks/useDayCatalog';
import { useIsDayUnreadable } from '@/hooks/useDayEntry';
import { hasScore } from '@/lib/dayEntries';

import FactorChips from './FactorChips';
import NoteCard from './NoteCard';
import PeriodCard from './PeriodCard';
import QuickFillBar from './QuickFillBar';
import ScoreRow from './ScoreRow';

/**
 * The editor of Today and Day Detail. Each part subscribes to its own value, so an edit re-renders
 * that part alone. Give it `key={date}`, so that no draft carries over to another day.
 */
export default function DayEditor({
	date,
	isToday,
	isReadOnly = false,
	onNoteActivity,
	onNoteBlur,
}) {
	const symptoms = useDayCatalog('symptoms', date, hasScore);
	const isUnreadable = useIsDayUnreadable(date);
	const canFill = !isReadOnly && symptoms.some((symptom) => symptom.active);
	const dayProps = { date, isToday, isReadOnly };

	return (
		<>
			{isUnreadable && (
				<Notice
					icon={FileQuestionMark}
					title="This day can’t be shown"
					message="You can log it again here."
				/>
			)}
			<DayEventList date={date} />
			{canFill && <QuickFillBar date={date} isToday={isToday} />}
			{symptoms.length > 0 ? (
				<RowCard>
					{symptoms.map((symptom) => (
						<ScoreRow key={symptom.id} symptom={symptom} {...dayProps} />
					))}
					<Text variant="caption" tone="muted" className="py-2.5 text-center">
						0 is none, and 10 is the worst
					</Text>
				</RowCard>
			) : (
				<Card className="p-0">
					<EmptyState
						title="No symptoms to score"
						message="Pick the ones you’d like to follow and they’ll appear here."
						action={{ label: 'Choose symptoms', onPress: () => router.navigate('/more/symptoms') }}
					/>
				</Card>
			)}
			<PeriodCard {...dayProps} />
			<DayBleedingNotice date={date} />
			<NoteCard {...dayProps} onActivity={onNoteActivity} onBlur={onNoteBlur} />
			<FactorChips date={date} isReadOnly={isReadOnly} />
		</>
	);
}
