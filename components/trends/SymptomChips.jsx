import { useState } from 'react';
import { ScrollView } from 'react-native';

import SeriesSwatch from '@/components/charts/SeriesSwatch';
import { Chip } from '@/components/ui/chip';
import { MAX_SERIES_COUNT, SERIES_STYLES } from '@/constants/trendSeries';
import { useShowToast } from '@/hooks/useShowToast';
import { formatItemLabel } from '@/lib/catalogItems';

/**
 * Chooses the chart's symptoms. Those selected at mount come first, and the order then stays, so
 * that no chip changes position under the finger.
 */
export default function SymptomChips({ symptoms, selection }) {
	const { styleSlots, selectedIds, selectIds } = selection;
	const showToast = useShowToast();
	const [leadingIds] = useState(() => styleSlots.filter((id) => id !== null));
	const orderedSymptoms = [
		...leadingIds.flatMap((leadingId) => symptoms.filter(({ id }) => id === leadingId)),
		...symptoms.filter(({ id }) => !leadingIds.includes(id)),
	];

	function toggleSymptom({ id, name }) {
		if (selectedIds.includes(id)) selectIds(selectedIds.filter((selectedId) => selectedId !== id));
		else if (selectedIds.length < MAX_SERIES_COUNT) selectIds([...selectedIds, id]);
		else showToast(`The chart shows up to three symptoms. Turn one off to add “${name}”.`);
	}

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			className="-mx-4 grow-0"
			contentContainerClassName="items-center gap-2 px-4"
		>
			{orderedSymptoms.map((symptom) => {
				const seriesStyle = SERIES_STYLES[styleSlots.indexOf(symptom.id)];
				return (
					<Chip
						key={symptom.id}
						label={formatItemLabel(symptom)}
						isSelected={seriesStyle !== undefined}
						onPress={() => toggleSymptom(symptom)}
					>
						{seriesStyle && <SeriesSwatch seriesStyle={seriesStyle} />}
					</Chip>
				);
			})}
		</ScrollView>
	);
}
