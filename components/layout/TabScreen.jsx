import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';

import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';

import Screen from './Screen';

/** The root screen of a tab: a large title, with `subtitle` above it, that scrolls with the cards. */
export default function TabScreen({ title, subtitle, actions, children }) {
	const scrollViewRef = useRef(null);
	useScrollToTop(scrollViewRef);

	return (
		<Screen>
			<ScrollBody ref={scrollViewRef} bottomInset={0}>
				<View className="min-h-[58px] flex-row flex-wrap items-end justify-between gap-2">
					<View className="shrink">
						{!!subtitle && (
							<Text variant="secondary" tone="muted">
								{subtitle}
							</Text>
						)}
						<Text role="heading" variant="title">
							{title}
						</Text>
					</View>
					<View className="flex-row gap-2">{actions}</View>
				</View>
				{children}
			</ScrollBody>
		</Screen>
	);
}
