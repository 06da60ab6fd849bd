import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

/**
 * The months or years to choose from, four to a row.
 *
 * @param {{ options: { value: unknown, text: string, label: string, isDisabled?: boolean }[] }} props
 */
export default function OptionGrid({ options, selectedValue, onSelect }) {
	return (
		<View className="flex-row flex-wrap py-1">
			{options.map(({ value, text, label, isDisabled }) => {
				const isSelected = value === selectedValue;
				return (
					<Pressable
						key={value}
						role="button"
						aria-label={label}
						aria-selected={isSelected}
						disabled={isDisabled}
						onPress={() => onSelect(value)}
						className={cn('w-1/4 p-1 active:opacity-60', isDisabled && 'opacity-40')}
					>
						<View
							className={cn(
								'min-h-12 items-center justify-center rounded-2xl',
								isSelected ? 'bg-primary' : 'bg-background',
							)}
						>
							<Text variant="secondary" weight="medium" tone={isSelected ? 'onPrimary' : 'default'}>
								{text}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
