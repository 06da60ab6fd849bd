import { cva } from 'class-variance-authority';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/classNames';

const cardVariants = cva('rounded-card p-4', {
	variants: {
		tone: {
			default: 'bg-card',
			accent: 'bg-accent',
			period: 'bg-period-surface',
			destructive: 'bg-destructive-surface',
		},
	},
});

export function Card({ tone = 'default', className, ...props }) {
	return <View className={cn(cardVariants({ tone }), className)} {...props} />;
}

export function Divider() {
	return <View className="h-px bg-border" />;
}

/** A card of rows, with a divider between each two. */
export function RowCard({ children, ...props }) {
	return (
		<Card className="py-0" {...props}>
			{Children.toArray(children).map((child, index) => (
				<Fragment key={child.key}>
					{index > 0 && <Divider />}
					{child}
				</Fragment>
			))}
		</Card>
	);
}

/** One row of a `RowCard` that a virtualized list renders piece by piece. */
export function RowCardItem({ isFirst, isLast, children }) {
	return (
		<View className={cn('bg-card px-4', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
			{!isFirst && <Divider />}
			{children}
		</View>
	);
}
