import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * The phone's own time picker; render it only while it is open. It is an inline wheel on iOS, and
 * on Android a dialog that calls `onClose`. `time` and the argument of `onChange` are `HH:mm`.
 */
export default function TimePicker({ time, uses24HourClock, onChange, onClose }) {
	function handleValueChange(_event, value) {
		if (Platform.OS === 'android') onClose();
		onChange(value.toISOString().slice(11, 16));
	}

	return (
		<DateTimePicker
			mode="time"
			display={Platform.select({ ios: 'spinner', android: 'default' })}
			value={new Date(`2000-01-01T${time}:00Z`)}
			timeZoneName="UTC"
			is24Hour={uses24HourClock}
			onValueChange={handleValueChange}
			onDismiss={onClose}
		/>
	);
}
