import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';

import { cn } from '@/lib/classNames';

import { Icon } from './icon';
import { Text } from './text';

/** One option of a `radiogroup`, as a card. `badge` is a short text beside the title. */
export function RadioCard({ title, description, badge, isSelected, ...props }) {
	return (
		<Pressable
			role="radio"
			aria-label={[title, badge, description].filter(Boolean).join(', ')}
			aria-checked={isSelected}
			className={cn(
				'min-h-[66px] flex-row items-center gap-3 rounded-card border-2 bg-card px-3.5 py-2.5 active:opacity-70',
				isSelected ? 'border-primary' : 'border-card',
			)}
			{...props}
		>
			<View className="flex-1">
				<View className="flex-row flex-wrap items-center gap-x-2">
					<Text weight="semibold" className="shrink">
						{title}
					</Text>
					{!!badge && (
						<View className="rounded-full bg-accent px-2 py-0.5">
							<Text variant="caption" weight="semibold" tone="primary">
								{badge}
							</Text>
						</View>
					)}
				</View>
				<Text variant="secondary" tone="muted">
					{description}
				</Text>
			</View>
			<Icon
				as={isSelected ? CircleCheck : Circle}
				colorName={isSelected ? 'primary' : 'mutedForeground'}
				size={26}
			/>
		</Pressable>
	);
}
