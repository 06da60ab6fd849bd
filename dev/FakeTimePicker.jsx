import { View } from 'react-native';

import { TextField } from '@/components/ui/text-field';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Stands in for the phone's time picker in tests and in the browser preview. */
export default function FakeTimePicker({ time, onChange }) {
	return (
		<View className="pb-4">
			<TextField
				label="Time (HH:mm)"
				defaultValue={time}
				onChangeText={(text) => TIME_PATTERN.test(text) && onChange(text)}
			/>
		</View>
	);
}
