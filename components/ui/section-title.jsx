import { View } from 'react-native';

import { Text } from './text';

/** The heading above a group of cards. `children` trail it. */
export function SectionTitle({ title, children }) {
	return (
		<View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
			<Text role="heading" variant="heading" className="shrink">
				{title}
			</Text>
			{children}
		</View>
	);
}
