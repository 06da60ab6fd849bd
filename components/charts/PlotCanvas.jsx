import { Canvas, DashPathEffect, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';
import {
	createLinePath,
	createMarkPath,
	getIntervalWidth,
	getIntervalX,
	getScoreY,
	listPointSegments,
	listSeparatedPoints,
} from '@/lib/chartLayout';

export const AXIS_SCORES = [10, 5, 0];

/** Narrower intervals get thinner lines, and a mark only where a point has no neighbor. */
const MIN_MARKED_INTERVAL_WIDTH = 8;
const DENSE_STROKE_SCALE = 0.65;
const MIN_BAND_WIDTH = 4;
const MAX_BAND_WIDTH = 24;
const SELECTED_MARK_RADIUS = 5.5;
const MIN_SELECTED_MARK_DISTANCE = 9;
const EVENT_DASH_INTERVALS = [3, 4];

function SeriesLine({ plot, values, seriesStyle, color }) {
	const { dashIntervals, markShape } = seriesStyle;
	const isDense = getIntervalWidth(plot) < MIN_MARKED_INTERVAL_WIDTH;
	const strokeScale = isDense ? DENSE_STROKE_SCALE : 1;
	const segments = listPointSegments(plot, values);
	const linePath = createLinePath(segments);
	const markPath = segments
		.filter((points) => !isDense || points.length === 1)
		.flat()
		.map((point) => createMarkPath(markShape, point, 3 * strokeScale))
		.join('');

	return (
		<Group color={color}>
			{linePath !== '' && (
				<Path
					path={linePath}
					style="stroke"
					strokeWidth={2.25 * strokeScale}
					strokeCap="round"
					strokeJoin="round"
				>
					{dashIntervals && (
						<DashPathEffect intervals={dashIntervals.map((length) => length * strokeScale)} />
					)}
				</Path>
			)}
			{markPath !== '' && <Path path={markPath} />}
		</Group>
	);
}

function SelectionBand({ plot, index, color }) {
	const width = Math.min(MAX_BAND_WIDTH, Math.max(MIN_BAND_WIDTH, getIntervalWidth(plot)));
	const x = getIntervalX(plot, index) - width / 2;
	return <RoundedRect x={x} y={0} width={width} height={plot.height} r={width / 2} color={color} />;
}

function SelectedMarks({ plot, index, seriesList, colors }) {
	const scoredSeries = seriesList.filter(({ values }) => values[index] !== null);
	const selectedValues = scoredSeries.map(({ values }) => values[index]);
	const points = listSeparatedPoints(plot, index, selectedValues, MIN_SELECTED_MARK_DISTANCE);

	return scoredSeries.map(({ symptom, seriesStyle }, seriesIndex) => {
		const path = createMarkPath(seriesStyle.markShape, points[seriesIndex], SELECTED_MARK_RADIUS);
		return (
			<Group key={symptom.id}>
				<Path path={path} color={colors.card} style="stroke" strokeWidth={2.5} />
				<Path path={path} color={colors[seriesStyle.colorName]} />
			</Group>
		);
	});
}

/** The lines and marks of a chart, without text. Context does not reach a canvas's children. */
export default function PlotCanvas({ plot, seriesList, eventXs, selectedIndex }) {
	const colors = useColors();
	const gridPath = AXIS_SCORES.map((score) => `M0 ${getScoreY(plot, score)}H${plot.width}`).join(
		'',
	);
	const eventPath = eventXs.map((x) => `M${x} 0V${getScoreY(plot, 0)}`).join('');

	return (
		<Canvas style={StyleSheet.absoluteFill}>
			{seriesList.length > 0 && (
				<SelectionBand plot={plot} index={selectedIndex} color={colors.muted} />
			)}
			<Path path={gridPath} color={colors.border} style="stroke" strokeWidth={1} />
			{eventPath !== '' && (
				<Path path={eventPath} color={colors.mutedForeground} style="stroke" strokeWidth={1}>
					<DashPathEffect intervals={EVENT_DASH_INTERVALS} />
				</Path>
			)}
			{seriesList.map(({ symptom, values, seriesStyle }) => (
				<SeriesLine
					key={symptom.id}
					plot={plot}
					values={values}
					seriesStyle={seriesStyle}
					color={colors[seriesStyle.colorName]}
				/>
			))}
			<SelectedMarks plot={plot} index={selectedIndex} seriesList={seriesList} colors={colors} />
		</Canvas>
	);
}
