import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SCORE_BANDS } from '@/constants/scoreBands';

import { ScoreDot } from './DayMarks';

function LegendItem({ label, children }) {
	return (
		<View className="flex-row items-center gap-1.5">
			{children}
			<Text variant="caption" tone="muted">
				{label}
			</Text>
		</View>
	);
}

/** Hidden from screen readers, which hear each mark in the label of its day or month. */
export default function CalendarLegend({ periodMark }) {
	return (
		<View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 px-1 py-2">
			{Object.entries(SCORE_BANDS).map(([band, { label }]) => (
				<LegendItem key={band} label={label}>
					<ScoreDot dot={band} />
				</LegendItem>
			))}
			<LegendItem label="No score">
				<ScoreDot dot="unscored" />
			</LegendItem>
			<LegendItem label="Period">{periodMark}</LegendItem>
		</View>
	);
}
