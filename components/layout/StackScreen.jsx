import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollBody } from '@/components/ui/scroll-body';

import Screen from './Screen';
import StackHeader from './StackHeader';

const FLOATING_ACTION_CLEARANCE = 72;

/**
 * A pushed screen: a back button and title above scrolling cards. With `list`, the props of a
 * `FlatList`, the content is virtualized and `children` become the list's header.
 */
export default function StackScreen({
	title,
	subtitle,
	actions,
	footer,
	floatingAction,
	list,
	children,
}) {
	const { bottom } = useSafeAreaInsets();
	const bottomInset = bottom + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0);

	return (
		<Screen>
			<StackHeader title={title} subtitle={subtitle} actions={actions} />
			{list ? (
				<FlatList
					keyboardShouldPersistTaps="handled"
					keyboardDismissMode="on-drag"
					contentContainerClassName="w-full max-w-content grow self-center px-4 pt-2"
					ListHeaderComponent={<View className="gap-3 pb-3">{children}</View>}
					ListFooterComponent={<View className="mt-4" style={{ height: bottomInset }} />}
					{...list}
				/>
			) : (
				<ScrollBody footer={footer} bottomInset={bottomInset}>
					{children}
				</ScrollBody>
			)}
			{floatingAction && (
				<View className="absolute right-5" style={{ bottom: bottom + 16 }}>
					{floatingAction}
				</View>
			)}
		</Screen>
	);
}
