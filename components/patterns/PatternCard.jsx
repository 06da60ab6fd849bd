import { View } from 'react-native';

import { BarList } from '@/components/ui/bar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { MAX_SCORE } from '@/constants/limits';
import { formatMeanScore } from '@/lib/scores';
import { formatCount } from '@/lib/text';

function createBar({ label, meanScore, dayCount }, colorName) {
	return {
		label: `${label} · ${formatCount(dayCount, 'day')}`,
		value: meanScore,
		valueText: formatMeanScore(meanScore),
		colorName,
	};
}

/** @param {{ card: import('@/lib/patternCards').PatternCard }} props */
export default function PatternCard({
	card: { sentence, scope, inactiveLabel, baseline, exposed },
}) {
	return (
		<Card className="gap-2.5">
			<Text weight="semibold">{sentence}</Text>
			{inactiveLabel !== null && (
				<Text variant="caption" tone="muted" className="-mt-2">
					{inactiveLabel}
				</Text>
			)}
			<BarList
				bars={[createBar(baseline, 'mutedForeground'), createBar(exposed, 'primary')]}
				maxValue={MAX_SCORE}
			/>
			<View>
				{scope !== null && (
					<Text variant="caption" tone="muted">
						{scope}
					</Text>
				)}
				<Text variant="caption" tone="muted">
					This shows what you logged, not what caused it.
				</Text>
			</View>
		</Card>
	);
}
