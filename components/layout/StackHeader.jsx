import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/useGoBack';

/** The pinned bar must leave room for content on a small phone with large text. */
const MAX_HEADER_FONT_SCALE = 1.4;

export default function StackHeader({ title, subtitle, actions }) {
	const goBack = useGoBack();
	return (
		<View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 pb-1 pt-2">
			<IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
			<View className="flex-1">
				{!!subtitle && (
					<Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
						{subtitle}
					</Text>
				)}
				<Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
					{title}
				</Text>
			</View>
			{actions && <View className="flex-row gap-2">{actions}</View>}
		</View>
	);
}
