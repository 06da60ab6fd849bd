import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/row';
import { useItemList } from '@/hooks/useItemList';

import QuestionSheet from './QuestionSheet';
import SummaryCard from './SummaryCard';

export default function QuestionsCard() {
	const questions = useItemList('appointmentQuestions');
	const [sheet, setSheet] = useState(null);

	return (
		<>
			<SummaryCard
				icon={MessageCircleQuestionMark}
				title="Questions to ask"
				description={questions.length === 0 && 'Write them down now, so they’re here on the day.'}
			>
				{questions.map((question) => (
					<PressableRow
						key={question.id}
						title={question.text}
						accessibilityHint="Edits this question"
						onPress={() => setSheet({ question })}
					>
						<Icon as={Pencil} colorName="mutedForeground" size={18} />
					</PressableRow>
				))}
				<PressableRow
					title="Add a question"
					titleTone="primary"
					onPress={() => setSheet({ question: null })}
				>
					<Icon as={Plus} colorName="primary" size={20} />
				</PressableRow>
			</SummaryCard>
			{sheet && <QuestionSheet question={sheet.question} onClose={() => setSheet(null)} />}
		</>
	);
}
