import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import StorageNotices from './StorageNotices';

/** The frame of every screen: its background, the top and side insets, and storage faults. */
export default function Screen({ children }) {
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
		>
			<StorageNotices />
			{children}
		</View>
	);
}
