import { Pressable, View } from 'react-native';

import { cn } from '@/lib/classNames';

import { Text } from './text';

/**
 * A pill that toggles (`checkbox`), picks one of a group (`radio`) or acts (`button`). `children`
 * lead the label.
 */
export function Chip({ label, role = 'checkbox', isSelected = false, children, ...props }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			aria-checked={role === 'button' ? undefined : isSelected}
			className={cn(
				'min-h-11 max-w-full flex-row items-center gap-2 rounded-[22px] border px-3.5 py-1 active:opacity-60',
				isSelected ? 'border-primary bg-accent' : 'border-border bg-card',
			)}
			{...props}
		>
			{children}
			<Text
				variant="secondary"
				weight="medium"
				tone={isSelected ? 'primary' : 'default'}
				className="shrink"
			>
				{label}
			</Text>
		</Pressable>
	);
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup(props) {
	return <View className="flex-row flex-wrap gap-2" {...props} />;
}
