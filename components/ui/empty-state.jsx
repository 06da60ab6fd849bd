import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Button } from './button';
import { SunMark } from './illustration';
import { Text } from './text';

/**
 * Fills the free space of a screen, and says what to do next.
 *
 * @param {{ action?: { label: string, onPress: () => void } }} props
 */
export function EmptyState({ title, message, action }) {
	return (
		<View className="grow items-center justify-center gap-2 px-5 py-8">
			<SunMark />
			<Text role="heading" variant="heading" className="mt-2 text-center">
				{title}
			</Text>
			<Text tone="muted" className="max-w-[340px] text-center">
				{message}
			</Text>
			{action && <Button className="mt-3" {...action} />}
		</View>
	);
}

export function LoadingState({ message }) {
	const colors = useColors();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={message}
			className="grow items-center justify-center gap-3 px-5 py-8"
		>
			<ActivityIndicator aria-hidden size="large" color={colors.primary} />
			<Text variant="secondary" tone="muted" className="text-center">
				{message}
			</Text>
		</View>
	);
}
