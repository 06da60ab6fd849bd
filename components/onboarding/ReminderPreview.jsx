import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SunriseIllustration } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';
import { REMINDER_TEXT } from '@/constants/reminder';

/** The reminder as it will look on the lock screen. */
export default function ReminderPreview({ timeLabel }) {
	return (
		<Card
			tone="accent"
			accessible
			aria-label={`Your reminder will say: ${REMINDER_TEXT}`}
			className="gap-3"
		>
			<Text variant="hero" tone="primary" maxFontSizeMultiplier={1} className="text-center">
				{timeLabel}
			</Text>
			<Card className="flex-row items-center gap-3 p-3">
				<SunriseIllustration className="h-11 w-11 rounded-xl" />
				<View className="flex-1">
					<Text variant="secondary" weight="semibold">
						Evenday
					</Text>
					<Text variant="secondary">{REMINDER_TEXT}</Text>
				</View>
			</Card>
		</Card>
	);
}
