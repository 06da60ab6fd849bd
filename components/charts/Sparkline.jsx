import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { MAX_SCORE } from '@/constants/limits';
import { useColors } from '@/hooks/useColors';
import { createLinePath } from '@/lib/chartLayout';
import { splitSeriesAtGaps } from '@/lib/series';

const HEIGHT = 44;
const PADDING = 6;
const LINE_WIDTH = 2.25;

/**
 * A small, decorative line on the 0–10 axis, which is the height of its background. A null in
 * `values` is a gap, and a value between two gaps is a point.
 *
 * @param {{ values: (number | null)[], width: number }} props At least two values.
 */
export default function Sparkline({ values, width }) {
	const colors = useColors();
	const getX = ({ index }) => PADDING + (index / (values.length - 1)) * (width - 2 * PADDING);
	const getY = ({ value }) => PADDING + (1 - value / MAX_SCORE) * (HEIGHT - 2 * PADDING);

	const segments = splitSeriesAtGaps(values);
	const isolatedPoints = segments.filter((points) => points.length === 1).flat();
	const linePath = createLinePath(
		segments.map((points) => points.map((point) => ({ x: getX(point), y: getY(point) }))),
	);

	return (
		<View aria-hidden>
			<Svg width={width} height={HEIGHT}>
				<Rect width={width} height={HEIGHT} rx={8} fill={colors.background} />
				<Path
					d={linePath}
					fill="none"
					stroke={colors.chart1}
					strokeWidth={LINE_WIDTH}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
				{isolatedPoints.map((point) => (
					<Circle
						key={point.index}
						cx={getX(point)}
						cy={getY(point)}
						r={LINE_WIDTH}
						fill={colors.chart1}
					/>
				))}
			</Svg>
		</View>
	);
}
