import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

const SANS_VARIANTS = ['body', 'secondary', 'caption'];

const textVariants = cva('', {
	variants: {
		variant: {
			hero: 'font-display text-hero',
			title: 'font-display text-title',
			figure: 'font-display text-figure',
			heading: 'font-display text-heading',
			body: 'text-body',
			secondary: 'text-secondary',
			caption: 'text-caption',
		},
		tone: {
			default: 'text-foreground',
			muted: 'text-muted-foreground',
			primary: 'text-primary',
			destructive: 'text-destructive',
			period: 'text-period',
			onPrimary: 'text-primary-foreground',
			onDestructive: 'text-destructive-foreground',
		},
	},
	compoundVariants: [
		{ variant: SANS_VARIANTS, weight: 'regular', className: 'font-sans-regular' },
		{ variant: SANS_VARIANTS, weight: 'medium', className: 'font-sans-medium' },
		{ variant: SANS_VARIANTS, weight: 'semibold', className: 'font-sans-semibold' },
	],
});

export const MAX_FONT_SCALE = 2;

/** All text. Size, weight and color come from the props; `className` is for layout only. */
export function Text({
	variant = 'body',
	weight = 'regular',
	tone = 'default',
	className,
	...props
}) {
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			className={textVariants({ variant, weight, tone, className })}
			{...props}
		/>
	);
}
