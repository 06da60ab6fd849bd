import { View } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { DISCLAIMER } from '@/constants/legal';

export default function DisclaimerCard() {
	return (
		<RowCard>
			{DISCLAIMER.sections.map(({ heading, body }) => (
				<View key={heading} className="gap-0.5 py-3.5">
					<Text role="heading" weight="semibold">
						{heading}
					</Text>
					<Text variant="secondary" tone="muted">
						{body}
					</Text>
				</View>
			))}
		</RowCard>
	);
}
