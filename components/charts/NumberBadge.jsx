import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** The number that ties a marker on the chart to its row in the list below. */
export default function NumberBadge({ text }) {
	return (
		<View className="min-w-[22px] items-center rounded-full bg-accent px-1.5 py-0.5">
			<Text variant="caption" weight="semibold" tone="primary">
				{text}
			</Text>
		</View>
	);
}
