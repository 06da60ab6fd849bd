import { View } from 'react-native';

import { BarList } from '@/components/ui/bar';
import { Text } from '@/components/ui/text';
import { MAX_SCORE } from '@/constants/limits';
import { formatItemLabel } from '@/lib/catalogItems';
import { describeComparison } from '@/lib/eventComparison';
import { formatMeanScore } from '@/lib/scores';
import { formatCount } from '@/lib/text';

function listBars({ before, since }) {
	return [
		{ ...before, name: 'Before', colorName: 'mutedForeground' },
		{ ...since, name: 'Since', colorName: 'primary' },
	]
		.filter(({ scoredDayCount }) => scoredDayCount > 0)
		.map(({ name, colorName, meanScore, scoredDayCount }) => ({
			label: `${name} · ${formatCount(scoredDayCount, 'day')}`,
			value: meanScore,
			valueText: formatMeanScore(meanScore),
			colorName,
		}));
}

/** One symptom's means before and since an event; see lib/eventComparison.js. */
export default function SymptomComparison({ comparison }) {
	return (
		<View className="gap-2 py-4">
			<View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text weight="semibold" className="shrink">
					{formatItemLabel(comparison.symptom)}
				</Text>
				<Text variant="secondary" tone="muted">
					{describeComparison(comparison)}
				</Text>
			</View>
			<BarList bars={listBars(comparison)} maxValue={MAX_SCORE} />
		</View>
	);
}
