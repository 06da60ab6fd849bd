import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { cn } from '@/lib/classNames';

// Both drawings put the horizon at y = 0 and the sun's center at x = 0.
function HalfDisc({ radius, ...props }) {
	return <Path d={`M${-radius} 0a${radius} ${radius} 0 0 1 ${2 * radius} 0z`} {...props} />;
}

function Ripples({ color }) {
	return (
		<Path
			d="M-62 12h124M-38 25h76M-15 38h30"
			stroke={color}
			strokeWidth={5}
			strokeLinecap="round"
		/>
	);
}

/** The Evenday mark: a half sun over calm water. */
export function SunMark({ width = 140 }) {
	const colors = useColors();
	return (
		<View aria-hidden>
			<Svg width={width} height={(width * 100) / 140} viewBox="-70 -57 140 100">
				<HalfDisc radius={56} fill={colors.illustrationGlow} opacity={0.3} />
				<HalfDisc radius={36} fill={colors.illustrationGlow} />
				<Ripples color={colors.primary} />
			</Svg>
		</View>
	);
}

/** The mark as a full-width landscape. `className` sets its height. */
export function SunriseIllustration({ className }) {
	const colors = useColors();
	return (
		<View aria-hidden className={cn('h-52 overflow-hidden rounded-[24px]', className)}>
			<Svg
				width="100%"
				height="100%"
				viewBox="-600 -138 1200 208"
				preserveAspectRatio="xMidYMid slice"
			>
				<Rect x={-600} y={-138} width={1200} height={139} fill={colors.illustrationSky} />
				<HalfDisc radius={120} fill={colors.illustrationGlow} opacity={0.2} />
				<HalfDisc radius={88} fill={colors.illustrationGlow} opacity={0.3} />
				<HalfDisc radius={56} fill={colors.illustrationSun} />
				<Rect x={-600} y={0} width={1200} height={70} fill={colors.illustrationWater} />
				<Ripples color={colors.illustrationGlow} />
			</Svg>
		</View>
	);
}
