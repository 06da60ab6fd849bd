import { View } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

const ICON_COLOR_NAMES = { accent: 'primary', destructive: 'destructive' };

/**
 * A message that stays until its cause is gone.
 *
 * @param {{ tone?: 'accent' | 'destructive', action?: { label: string, onPress: () => void } }} props
 */
export function Notice({ icon, title, message, tone = 'accent', action }) {
	return (
		<Card tone={tone} className="flex-row gap-3">
			<Icon as={icon} colorName={ICON_COLOR_NAMES[tone]} />
			<View className="flex-1 gap-1">
				<View accessible role="alert" aria-live="polite" className="gap-1">
					<Text weight="semibold">{title}</Text>
					<Text variant="secondary">{message}</Text>
				</View>
				{action && (
					<Button variant="card" size="small" className="mt-2 self-start px-5" {...action} />
				)}
			</View>
		</Card>
	);
}
