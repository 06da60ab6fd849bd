import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { formatItemLabel } from '@/lib/catalogItems';

/** Chooses what colors the days: one of `symptoms`, or the day's mean for a null `symptomId`. */
export default function ColoringChips({ symptoms, symptomId, onChange }) {
	const options = [
		{ id: null, label: 'Day’s average' },
		...symptoms.map((symptom) => ({ id: symptom.id, label: formatItemLabel(symptom) })),
	];

	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label="Color days by"
			showsHorizontalScrollIndicator={false}
			className="-mx-4 grow-0"
			contentContainerClassName="gap-2 px-4"
		>
			{options.map(({ id, label }) => (
				<Chip
					key={id ?? 'mean'}
					role="radio"
					label={label}
					isSelected={id === symptomId}
					onPress={() => onChange(id)}
				/>
			))}
		</ScrollView>
	);
}
