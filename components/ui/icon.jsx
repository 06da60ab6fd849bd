import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { cn } from '@/lib/classNames';

/** A decorative lucide icon. `colorName` is a key of constants/colors.js. */
export function Icon({ as: LucideIcon, colorName = 'foreground', size = 22, isFilled = false }) {
	const color = useColors()[colorName];
	return (
		<View aria-hidden>
			<LucideIcon color={color} size={size} strokeWidth={1.75} fill={isFilled ? color : 'none'} />
		</View>
	);
}

const TILE_TONES = {
	default: { className: 'bg-accent', colorName: 'primary' },
	solid: { className: 'bg-primary', colorName: 'primaryForeground' },
	muted: { className: 'bg-muted', colorName: 'mutedForeground' },
	period: { className: 'bg-period-surface', colorName: 'period' },
	destructive: { className: 'bg-destructive-surface', colorName: 'destructive' },
};

/** An icon on a rounded square, which leads a row. */
export function IconTile({ icon, tone = 'default' }) {
	const { className, colorName } = TILE_TONES[tone];
	return (
		<View className={cn('h-9 w-9 items-center justify-center rounded-xl', className)}>
			<Icon as={icon} colorName={colorName} size={20} isFilled={tone === 'period'} />
		</View>
	);
}
