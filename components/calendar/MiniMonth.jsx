import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/context/DateProvider';
import { useColors } from '@/hooks/useColors';
import { describeMonth } from '@/lib/calendar';
import { cn } from '@/lib/classNames';
import { createMiniMonthPaths, MINI_MONTH_HEIGHT, MINI_MONTH_WIDTH } from '@/lib/miniMonthPaths';

const VIEW_BOX = `0 0 ${MINI_MONTH_WIDTH} ${MINI_MONTH_HEIGHT}`;
const DRAWING_STYLE = { aspectRatio: MINI_MONTH_WIDTH / MINI_MONTH_HEIGHT };

function getPathProps(colors) {
	return {
		low: { fill: colors.scoreLow },
		mid: { fill: colors.scoreMid },
		high: { fill: colors.scoreHigh },
		blank: { fill: colors.border },
		unscored: { fill: 'none', stroke: colors.mutedForeground, strokeWidth: 1.25 },
		period: { fill: 'none', stroke: colors.period, strokeWidth: 2 },
	};
}

/** One month of the Year view, as a single button. */
export default function MiniMonth({
	month,
	dayEntries,
	symptomId,
	isCurrent,
	isDisabled,
	onPress,
}) {
	const { formatMonth, formatShortMonth } = useDateFormatter();
	const pathProps = getPathProps(useColors());
	const paths = createMiniMonthPaths(month, dayEntries, symptomId);

	return (
		<Pressable
			role="button"
			aria-label={`${formatMonth(month)}, ${describeMonth(dayEntries, symptomId)}`}
			disabled={isDisabled}
			onPress={onPress}
			className={cn('w-1/3 gap-0.5 px-2 active:opacity-60', isDisabled && 'opacity-40')}
		>
			<Text variant="caption" weight="semibold" tone={isCurrent ? 'primary' : 'default'}>
				{formatShortMonth(month)}
			</Text>
			<View aria-hidden style={DRAWING_STYLE}>
				<Svg width="100%" height="100%" viewBox={VIEW_BOX}>
					{Object.entries(paths).map(([name, path]) => (
						<Path key={name} d={path} {...pathProps[name]} />
					))}
				</Svg>
			</View>
		</Pressable>
	);
}
