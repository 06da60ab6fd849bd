import { View } from 'react-native';

import { cn } from '@/lib/classNames';

const STEP_NUMBERS = [1, 2, 3, 4];

export default function StepProgress({ stepNumber }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
			className="flex-1 flex-row gap-1.5"
		>
			{STEP_NUMBERS.map((number) => (
				<View
					key={number}
					className={cn(
						'h-[5px] flex-1 rounded-full',
						number <= stepNumber ? 'bg-primary' : 'bg-border',
					)}
				/>
			))}
		</View>
	);
}
