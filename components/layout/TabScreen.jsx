import { useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';

import Screen from './Screen';

/** The actions wrap below the title only when it would get less than this, at normal text size. */
const MIN_TITLE_WIDTH = 136;

/**
 * The root screen of a tab: a large title, with `subtitle` above it, that scrolls with the cards.
 * A tab keeps its scroll position, until `scrollResetKey` changes.
 */
export default function TabScreen({ title, subtitle, actions, scrollResetKey, children }) {
	const scrollViewRef = useRef(null);
	const { fontScale } = useWindowDimensions();
	useScrollToTop(scrollViewRef);

	useEffect(() => {
		scrollViewRef.current.scrollTo({ y: 0, animated: false });
	}, [scrollResetKey]);

	return (
		<Screen>
			<ScrollBody ref={scrollViewRef} bottomInset={0}>
				<View className="min-h-[60px] justify-end">
					{!!subtitle && (
						<Text variant="secondary" tone="muted" className="-mb-1">
							{subtitle}
						</Text>
					)}
					<View className="flex-row flex-wrap items-start justify-end gap-x-2">
						<View className="grow py-[3px]" style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}>
							<Text role="heading" variant="title">
								{title}
							</Text>
						</View>
						{actions && <View className="flex-row gap-2">{actions}</View>}
					</View>
				</View>
				{children}
			</ScrollBody>
		</Screen>
	);
}
