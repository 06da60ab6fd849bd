import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Screen from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/useGoBack';

import StepProgress from './StepProgress';

/** One step: pinned progress and `footer` around a scrolling question. `header` leads the title. */
export default function OnboardingScreen({ stepNumber, header, title, message, footer, children }) {
	const { bottom } = useSafeAreaInsets();
	const goBack = useGoBack();

	return (
		<Screen>
			<View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 pb-1 pt-2">
				{stepNumber > 1 && <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />}
				<StepProgress stepNumber={stepNumber} />
			</View>
			<ScrollBody footer={footer} bottomInset={bottom}>
				<View className="gap-1">
					{header}
					<Text role="heading" variant="title" className="px-1">
						{title}
					</Text>
					<Text variant="secondary" tone="muted" className="px-1">
						{message}
					</Text>
				</View>
				{children}
			</ScrollBody>
		</Screen>
	);
}
