import { View } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** A section of the summary: a heading, an optional `description`, and `children` as its rows. */
export default function SummaryCard({ icon, iconTone, title, description, children }) {
	return (
		<RowCard>
			<View className="gap-2 py-3.5">
				<View className="flex-row items-center gap-3">
					<IconTile icon={icon} tone={iconTone} />
					<Text role="heading" variant="heading" className="flex-1">
						{title}
					</Text>
				</View>
				{!!description && <Text>{description}</Text>}
			</View>
			{children}
		</RowCard>
	);
}
