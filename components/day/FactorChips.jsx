import { router } from 'expo-router';
import { View } from 'react-native';

import { getCatalogIcon } from '@/components/catalog/catalogIcons';
import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDayCatalog } from '@/hooks/useDayCatalog';
import { useDayEntryActions, useDayEntryValue } from '@/hooks/useDayEntry';
import { formatItemLabel } from '@/lib/catalogItems';
import { hasFactor } from '@/lib/dayEntries';

function FactorChip({ factor, date, isReadOnly }) {
	const { setFactor } = useDayEntryActions(date);
	const isSelected = useDayEntryValue(date, (dayEntry) => hasFactor(dayEntry, factor.id));

	return (
		<Chip
			label={formatItemLabel(factor)}
			isSelected={isSelected}
			disabled={isReadOnly}
			onPress={() => setFactor(factor.id, !isSelected)}
		>
			<Icon
				as={getCatalogIcon(factor)}
				colorName={isSelected ? 'primary' : 'mutedForeground'}
				size={17}
			/>
		</Chip>
	);
}

export default function FactorChips({ date, isReadOnly }) {
	const factors = useDayCatalog('factors', date, hasFactor);

	if (factors.length === 0) return null;
	return (
		<View>
			<View className="flex-row items-center justify-between pl-1">
				<Text role="heading" variant="secondary" tone="muted" className="shrink">
					Possible triggers and habits
				</Text>
				<Button
					variant="link"
					size="small"
					label="Edit"
					aria-label="Edit triggers and habits"
					onPress={() => router.navigate('/more/factors')}
				/>
			</View>
			<ChipGroup>
				{factors.map((factor) => (
					<FactorChip key={factor.id} factor={factor} date={date} isReadOnly={isReadOnly} />
				))}
			</ChipGroup>
		</View>
	);
}
