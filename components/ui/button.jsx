import { cva } from 'class-variance-authority';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, Pressable } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { cn } from '@/lib/classNames';

import { Icon } from './icon';
import { Text } from './text';

const buttonVariants = cva(
	'flex-row items-center justify-center gap-2 rounded-[27px] py-2 active:opacity-70',
	{
		variants: {
			variant: {
				primary: 'bg-primary',
				secondary: 'bg-muted',
				card: 'bg-card',
				outline: 'border border-border bg-card',
				destructive: 'bg-destructive',
				link: '',
				destructiveLink: '',
			},
			size: { large: 'min-h-[54px] px-7', small: 'min-h-11 min-w-11 px-3.5' },
			isDisabled: { true: 'opacity-40' },
		},
	},
);

const DEFAULT_CONTENT_COLORS = { textTone: 'default', iconColorName: 'primary' };
const CONTENT_COLORS = {
	primary: { textTone: 'onPrimary', iconColorName: 'primaryForeground' },
	destructive: { textTone: 'onDestructive', iconColorName: 'destructiveForeground' },
	link: { textTone: 'primary', iconColorName: 'primary' },
	destructiveLink: { textTone: 'destructive', iconColorName: 'destructive' },
};

/** A pill button. While `isLoading`, it shows a spinner and ignores presses. */
export function Button({
	label,
	icon,
	variant = 'primary',
	size = 'large',
	isDisabled = false,
	isLoading = false,
	className,
	...props
}) {
	const colors = useColors();
	const { textTone, iconColorName } = CONTENT_COLORS[variant] ?? DEFAULT_CONTENT_COLORS;
	const isLarge = size === 'large';

	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			className={cn(buttonVariants({ variant, size, isDisabled }), className)}
			{...props}
		>
			{isLoading && <ActivityIndicator color={colors[iconColorName]} />}
			{icon && !isLoading && <Icon as={icon} colorName={iconColorName} size={18} />}
			<Text
				variant={isLarge ? 'body' : 'secondary'}
				weight={isLarge || textTone !== 'default' ? 'semibold' : 'medium'}
				tone={textTone}
				className="shrink text-center"
			>
				{label}
			</Text>
		</Pressable>
	);
}

/** A round button with only an icon; screen readers announce `label`. */
export function IconButton({
	label,
	icon,
	colorName = 'foreground',
	isDisabled = false,
	className,
	...props
}) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={isDisabled}
			className={cn(
				'h-11 w-11 items-center justify-center rounded-full bg-card active:opacity-60',
				isDisabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			<Icon as={icon} colorName={colorName} />
		</Pressable>
	);
}

const FLOATING_SHADOW = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' };

/** Pass it to a screen as `floatingAction`, which positions it and keeps content clear of it. */
export function FloatingAddButton({ label, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			style={FLOATING_SHADOW}
			className="h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
		>
			<Icon as={Plus} colorName="primaryForeground" size={26} />
		</Pressable>
	);
}
