import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';

import { getCatalogIcon } from '@/components/catalog/catalogIcons';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

export default function SymptomTile({ symptom, isFullWidth, onPress }) {
	const { name, active } = symptom;
	return (
		<Pressable
			role="checkbox"
			aria-label={name}
			aria-checked={active}
			onPress={onPress}
			className={cn(
				'min-h-[58px] grow flex-row items-center gap-2 rounded-card border-2 bg-card py-1.5 pl-2.5 pr-1.5 active:opacity-70',
				isFullWidth ? 'basis-full' : 'basis-2/5',
				active ? 'border-primary' : 'border-card',
			)}
		>
			<IconTile
				icon={active ? Check : getCatalogIcon(symptom)}
				tone={active ? 'solid' : 'default'}
			/>
			<Text variant="secondary" weight="medium" className="flex-1">
				{name}
			</Text>
		</Pressable>
	);
}
