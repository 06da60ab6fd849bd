import { View } from 'react-native';

import { Text } from './text';

/** @param {{ figures: { value: string, label: string }[] }} props Shown side by side. */
export function FigureRow({ figures }) {
	return (
		<View className="flex-row flex-wrap justify-around gap-x-2 gap-y-3">
			{figures.map(({ value, label }) => (
				<View key={label} accessible aria-label={`${value} ${label}`} className="items-center">
					<Text variant="figure">{value}</Text>
					<Text variant="caption" tone="muted" className="text-center">
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}
