import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { createMarkPath } from '@/lib/chartLayout';

const HEIGHT = 12;
const MARK_RADIUS = 4.5;
const LINE_WIDTH = 36;

/** A series' mark, followed if `hasLine` by a sample of its dash pattern. */
export default function SeriesSwatch({ seriesStyle, hasLine = false }) {
	const color = useColors()[seriesStyle.colorName];
	const center = HEIGHT / 2;
	return (
		<View aria-hidden>
			<Svg width={hasLine ? LINE_WIDTH : HEIGHT} height={HEIGHT}>
				{hasLine && (
					<Path
						d={`M${LINE_WIDTH - 2} ${center}H${center}`}
						stroke={color}
						strokeWidth={2.25}
						strokeLinecap="round"
						strokeDasharray={seriesStyle.dashIntervals ?? undefined}
					/>
				)}
				<Path
					d={createMarkPath(seriesStyle.markShape, { x: center, y: center }, MARK_RADIUS)}
					fill={color}
				/>
			</Svg>
		</View>
	);
}
