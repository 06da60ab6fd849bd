import CircleX from 'lucide-react-native/icons/circle-x';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getCatalogIcon } from '@/components/catalog/catalogIcons';
import { IconButton } from '@/components/ui/button';
import { Icon, IconTile } from '@/components/ui/icon';
import { NonShrinkingView } from '@/components/ui/non-shrinking-view';
import { MAX_FONT_SCALE, Text } from '@/components/ui/text';
import { MAX_SCORE } from '@/constants/limits';
import { SCORE_BANDS } from '@/constants/scoreBands';
import { useServices } from '@/context/ServicesProvider';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useDayEntryActions, useDayEntryValue } from '@/hooks/useDayEntry';
import { addDays } from '@/lib/dates';
import { getScoreBand } from '@/lib/scores';

import ScoreSlider from './ScoreSlider';

/** Fits two digits, so that a score never changes how the name wraps. */
const FIGURE_WIDTH = 34;

function describeScore({ symptom, score, previousScore, isToday }) {
	return [
		!symptom.active && 'Inactive',
		score === null ? 'Not logged' : SCORE_BANDS[getScoreBand(score)].label,
		previousScore !== null &&
			(isToday ? `yesterday ${previousScore}` : `${previousScore} the day before`),
	]
		.filter(Boolean)
		.join(' · ');
}

/** One symptom of the day editor. Its height does not depend on its score. */
export default function ScoreRow({ symptom, date, isToday, isReadOnly }) {
	const { haptics } = useServices();
	const { fontScale } = useWindowDimensions();
	const { setScores } = useDayEntryActions(date);
	const selectScore = (dayEntry) => dayEntry?.scores[symptom.id] ?? null;
	const storedScore = useDayEntryValue(date, selectScore);
	const previousScore = useDayEntryValue(addDays(date, -1), selectScore);
	const [draggedScore, setDraggedScore] = useState(null);
	const score = draggedScore ?? storedScore;

	function previewScore(nextScore) {
		haptics.playTick();
		setDraggedScore(nextScore);
	}

	function commitScore(nextScore) {
		if (nextScore !== score) haptics.playTick();
		setScores({ [symptom.id]: nextScore });
		setDraggedScore(null);
	}

	useAppStateChange(() => {
		if (draggedScore !== null) commitScore(draggedScore);
	});

	return (
		<View className="pb-1.5 pt-2.5">
			<View className="flex-row items-center">
				<View accessible className="flex-1 flex-row items-center gap-3">
					<IconTile icon={getCatalogIcon(symptom)} tone={symptom.active ? 'default' : 'muted'} />
					<View className="flex-1">
						<Text weight="semibold">{symptom.name}</Text>
						<NonShrinkingView>
							<Text variant="caption" tone="muted">
								{describeScore({ symptom, score, previousScore, isToday })}
							</Text>
						</NonShrinkingView>
					</View>
					<Text
						variant="figure"
						className="text-right"
						style={{ width: FIGURE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
					>
						{score}
					</Text>
				</View>
				<View className="-mr-2.5 h-11 w-11 items-center justify-center">
					{score === null && <Icon as={Minus} colorName="mutedForeground" size={18} />}
					{score !== null && !isReadOnly && (
						<IconButton
							label={`Clear ${symptom.name}`}
							icon={CircleX}
							colorName="mutedForeground"
							onPress={() => commitScore(null)}
						/>
					)}
				</View>
			</View>
			<ScoreSlider
				label={symptom.name}
				valueText={score === null ? 'Not logged' : `${score} of ${MAX_SCORE}`}
				score={score}
				previousScore={previousScore}
				isDisabled={isReadOnly}
				onPreview={previewScore}
				onCommit={commitScore}
			/>
		</View>
	);
}
