import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { cn } from '@/lib/classNames';

import { Text } from './text';

/** A horizontal bar filled to `fraction`, from 0 to 1. `className` sizes and colors the track. */
export function Bar({ fraction, colorName, className }) {
	const backgroundColor = useColors()[colorName];
	return (
		<View className={cn('h-2.5 rounded-full', className)}>
			<View
				className="h-2.5 min-w-2.5 rounded-full"
				style={{ width: `${fraction * 100}%`, backgroundColor }}
			/>
		</View>
	);
}

/**
 * Labelled bars on one scale, from 0 to `maxValue`.
 *
 * @param {{ bars: { label: string, value: number, valueText: string, colorName: string }[] }} props
 */
export function BarList({ bars, maxValue, labelClassName = 'w-2/5' }) {
	return (
		<View className="gap-2">
			{bars.map(({ label, value, valueText, colorName }) => (
				<View
					key={label}
					accessible
					aria-label={`${label}: ${valueText}`}
					className="flex-row items-center gap-3"
				>
					<Text variant="caption" tone="muted" className={labelClassName}>
						{label}
					</Text>
					<Bar fraction={value / maxValue} colorName={colorName} className="flex-1" />
					<Text variant="secondary" weight="semibold" className="min-w-8 text-right">
						{valueText}
					</Text>
				</View>
			))}
		</View>
	);
}
