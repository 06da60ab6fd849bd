import { Pressable, View } from 'react-native';

import { cn } from '@/lib/classNames';

import { Text } from './text';

/**
 * One choice among a few.
 *
 * @param {{ label: string, options: { value: unknown, label: string }[] }} props
 */
export function SegmentedControl({ label, options, value, isDisabled, onChange }) {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className="flex-row flex-wrap rounded-[22px] bg-muted"
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-label={option.label}
						aria-checked={isSelected}
						disabled={isDisabled}
						onPress={() => onChange(option.value)}
						className="min-h-11 grow p-[3px] active:opacity-60"
					>
						<View
							className={cn(
								'grow items-center justify-center rounded-[19px] px-1 py-1',
								isSelected ? 'bg-card' : 'bg-muted',
							)}
						>
							<Text variant="secondary" weight="medium" tone={isSelected ? 'default' : 'muted'}>
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
