import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import { Pressable, View } from 'react-native';

import { getCatalogIcon } from '@/components/catalog/catalogIcons';
import { Bar } from '@/components/ui/bar';
import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MAX_SCORE } from '@/constants/limits';
import { formatMeanScore, getScoreColorName } from '@/lib/scores';
import { formatCount } from '@/lib/text';
import { describeWeekChange } from '@/lib/weekText';

function getChangeIcon(change) {
	if (change === 0) return Equal;
	return change > 0 ? ArrowUp : ArrowDown;
}

/** One symptom's mean and its change from the week before. It opens the symptom in Trends. */
export default function WeekSymptomRow({ rankedSymptom, isCurrentWeek }) {
	const { symptom, meanScore, scoredDayCount, change } = rankedSymptom;
	const meanText = formatMeanScore(meanScore);
	const changeText = change === null ? null : describeWeekChange(change, isCurrentWeek);
	const dayCountText = `${formatCount(scoredDayCount, 'day')} scored`;
	const label = [symptom.name, !symptom.active && 'inactive', `average ${meanText}`, changeText];

	return (
		<Pressable
			role="button"
			aria-label={[...label, dayCountText].filter(Boolean).join(', ')}
			accessibilityHint="Opens it in Trends"
			onPress={() => router.navigate({ pathname: '/trends', params: { symptom: symptom.id } })}
			className="min-h-16 flex-row items-center gap-3 py-2.5 active:opacity-60"
		>
			<IconTile icon={getCatalogIcon(symptom)} tone={symptom.active ? 'default' : 'muted'} />
			<View className="flex-1">
				<Text weight="semibold">{symptom.name}</Text>
				{changeText !== null && (
					<View className="flex-row items-center gap-1">
						<Icon as={getChangeIcon(change)} colorName="mutedForeground" size={14} />
						<Text variant="caption" tone="muted" className="shrink">
							{changeText}
						</Text>
					</View>
				)}
				{(changeText === null || !symptom.active) && (
					<Text variant="caption" tone="muted">
						{symptom.active ? dayCountText : `Inactive · ${dayCountText}`}
					</Text>
				)}
			</View>
			<View className="items-end gap-1">
				<Text variant="heading">{meanText}</Text>
				<Bar
					fraction={meanScore / MAX_SCORE}
					colorName={getScoreColorName(meanScore)}
					className="w-12 bg-muted"
				/>
			</View>
		</Pressable>
	);
}
