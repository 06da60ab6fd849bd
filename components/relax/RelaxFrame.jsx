import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Screen from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/useGoBack';

/** The frame of each step of Relax Mode. `action` is an icon button that ends the header. */
export default function RelaxFrame({ action, footer, children }) {
	const goBack = useGoBack();
	const { bottom } = useSafeAreaInsets();

	return (
		<Screen>
			<View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 pb-1 pt-2">
				<IconButton label="Close" icon={X} onPress={goBack} />
				<Text role="heading" variant="heading" className="flex-1 text-center">
					Relax
				</Text>
				<View className="w-11">{action}</View>
			</View>
			<ScrollBody footer={footer} bottomInset={bottom}>
				{children}
			</ScrollBody>
		</Screen>
	);
}
