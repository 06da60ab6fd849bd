import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';

/** A full-screen message. It reads no journal data, so it also works when that cannot open. */
export default function MessageScreen(props) {
	const { top, bottom } = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-background" style={{ paddingTop: top, paddingBottom: bottom }}>
			<ScrollView contentContainerClassName="grow p-4">
				<EmptyState {...props} />
			</ScrollView>
		</View>
	);
}
