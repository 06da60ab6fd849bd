import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SETUP_TIPS } from '@/constants/setupTips';
import { useSetupGuide } from '@/hooks/useSetupGuide';
import { cn } from '@/lib/classNames';

export default function SetupGuideCard() {
	const { setupDay, tip } = useSetupGuide();

	if (!tip) return null;
	return (
		<Card tone="accent" className="pb-1">
			<View className="mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
				<Text role="heading" weight="semibold" tone="primary">
					Day {setupDay} of {SETUP_TIPS.length}
				</Text>
				<View className="flex-row gap-1">
					{SETUP_TIPS.map(({ href }, index) => (
						<View
							key={href}
							className={cn(
								'h-1.5 w-[18px] rounded-full bg-primary',
								index >= setupDay && 'opacity-20',
							)}
						/>
					))}
				</View>
			</View>
			<Text variant="secondary">{tip.text}</Text>
			<Pressable
				role="link"
				aria-label={tip.linkLabel}
				onPress={() => router.navigate(tip.href)}
				className="min-h-11 flex-row items-center gap-0.5 active:opacity-60"
			>
				<Text variant="secondary" weight="semibold" tone="primary" className="shrink">
					{tip.linkLabel}
				</Text>
				<Icon as={ChevronRight} colorName="primary" size={18} />
			</Pressable>
		</Card>
	);
}
