import { View } from 'react-native';

import Screen from '@/components/layout/Screen';
import { LoadingState } from '@/components/ui/empty-state';
import { SunMark } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';

/** Replaces the offers while the store may yet confirm a subscription. */
export default function SubscriptionCheck() {
	return (
		<Screen>
			<View className="flex-1 items-center justify-center px-5">
				<SunMark />
				<Text role="heading" variant="heading" className="mt-4 text-center">
					One moment
				</Text>
				<View className="w-full">
					<LoadingState message="Checking your subscription" />
				</View>
			</View>
		</Screen>
	);
}
