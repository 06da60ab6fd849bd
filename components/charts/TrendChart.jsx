import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AdjustableView } from '@/components/ui/adjustable-view';
import { MAX_FONT_SCALE, Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { getDateX, listAxisLabels, listEventLabels, PLOT_INSET } from '@/lib/chartLayout';
import { describeIntervalValues, describeTrend, formatIntervalTitle } from '@/lib/trendText';

import LabelRow from './LabelRow';
import NumberBadge from './NumberBadge';
import PlotCanvas, { AXIS_SCORES } from './PlotCanvas';
import ScrubArea from './ScrubArea';

// Sizes at a font scale of 1.
const CAPTION_LINE_HEIGHT = 18;
const SCORE_AXIS_WIDTH = 22;
const AXIS_LABEL_WIDTH = 50;
const EVENT_LABEL_WIDTH = 48;
/** Leaves room for the last label, which moves left to stay inside the card. */
const LABEL_SPACING_FACTOR = 1.2;

function ScoreAxis({ textScale }) {
	const marginVertical = PLOT_INSET - (CAPTION_LINE_HEIGHT * textScale) / 2;
	return (
		<View
			className="absolute inset-y-0 items-end justify-between pr-1.5"
			style={{ right: '100%', width: 2 * SCORE_AXIS_WIDTH * textScale, marginVertical }}
		>
			{AXIS_SCORES.map((score) => (
				<Text key={score} variant="caption" tone="muted">
					{score}
				</Text>
			))}
		</View>
	);
}

function renderAxisLabel(text) {
	return (
		<Text variant="caption" tone="muted" className="mt-1 text-center">
			{text}
		</Text>
	);
}

/**
 * Mean scores on a fixed 0–10 axis, with a numbered marker for each of `events`. To a screen reader
 * it is one control that describes the lines and steps through the intervals. `hint` is shown in
 * the plot, clear of the last interval.
 */
export default function TrendChart({ trend, seriesList, events, hint, selectedIndex, onSelect }) {
	const dateFormatter = useDateFormatter();
	const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
	const [plotSize, setPlotSize] = useState(null);
	const intervalCount = trend.intervals.length;
	const plot = plotSize && { ...plotSize, intervalCount };
	const eventXs = plot ? events.map(({ date }) => getDateX(plot, trend.intervals, date)) : [];
	const axisLabelWidth = AXIS_LABEL_WIDTH * textScale;
	const eventLabelWidth = EVENT_LABEL_WIDTH * textScale;
	const intervalTitle = formatIntervalTitle(trend, selectedIndex, dateFormatter);

	function handleLayout({ nativeEvent: { layout } }) {
		// A hidden tab can report an empty layout.
		if (layout.width > 0) setPlotSize({ width: layout.width, height: layout.height });
	}

	const selectAdjacentInterval = (step) =>
		onSelect(Math.min(Math.max(selectedIndex + step, 0), intervalCount - 1));

	return (
		<AdjustableView
			aria-label={[describeTrend(trend, seriesList), hint].filter(Boolean).join(' ')}
			aria-valuetext={`${intervalTitle}: ${describeIntervalValues(seriesList, selectedIndex)}`}
			onAdjust={selectAdjacentInterval}
			className="flex-row"
			style={{ paddingLeft: SCORE_AXIS_WIDTH * textScale }}
		>
			<ScrubArea plot={plot} onSelect={onSelect}>
				{plot && (
					<LabelRow
						labels={listEventLabels(eventXs, eventLabelWidth)}
						labelWidth={eventLabelWidth}
						plotWidth={plot.width}
						renderLabel={(text) => <NumberBadge text={text} />}
					/>
				)}
				<View testID="chart-plot" onLayout={handleLayout} className="min-h-52 justify-center py-5">
					<ScoreAxis textScale={textScale} />
					{plot && <PlotCanvas {...{ plot, seriesList, eventXs, selectedIndex }} />}
					{hint !== null && (
						<View className="ml-2 w-[70%] rounded-2xl bg-accent px-3.5 py-3">
							<Text variant="secondary">{hint}</Text>
						</View>
					)}
				</View>
				{plot && (
					<LabelRow
						labels={listAxisLabels({
							plot,
							trend,
							dateFormatter,
							minDistance: axisLabelWidth * LABEL_SPACING_FACTOR,
						})}
						labelWidth={axisLabelWidth}
						plotWidth={plot.width}
						renderLabel={renderAxisLabel}
					/>
				)}
			</ScrubArea>
		</AdjustableView>
	);
}
