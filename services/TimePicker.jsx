import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The picker works in UTC, so that neither a time-zone change nor daylight saving shifts the time.
const TIME_ZONE = 'UTC';
const WHEEL_STYLE = { alignSelf: 'center' };

const convertToDate = (time) => new Date(`2000-01-01T${time}:00Z`);
const convertToTime = (date) => date.toISOString().slice(11, 16);

function TimeWheel({ time, uses24HourClock, onChange }) {
	return (
		<DateTimePicker
			mode="time"
			display="spinner"
			value={convertToDate(time)}
			timeZoneName={TIME_ZONE}
			// iOS ignores `is24Hour`; the locale selects the clock and keeps AM and PM in English.
			locale={uses24HourClock ? 'en-GB' : 'en-US'}
			style={WHEEL_STYLE}
			onValueChange={(_event, date) => onChange(convertToTime(date))}
		/>
	);
}

/** Opens once. The library's component resets the dialog's time whenever a callback changes. */
function TimeDialog({ time, uses24HourClock, onChange, onClose }) {
	const handleClose = useEffectEvent(onClose);
	const handleChange = useEffectEvent(onChange);
	const getOptions = useEffectEvent(() => ({
		mode: 'time',
		value: convertToDate(time),
		timeZoneName: TIME_ZONE,
		is24Hour: uses24HourClock,
	}));

	useEffect(() => {
		DateTimePickerAndroid.open({
			...getOptions(),
			onValueChange(_event, date) {
				handleClose();
				handleChange(convertToTime(date));
			},
			onDismiss: () => handleClose(),
			onError: () => handleClose(),
		});
		return () => {
			DateTimePickerAndroid.dismiss('time');
		};
	}, []);

	return null;
}

/**
 * The phone's own time picker; render it only while it is open. It is an inline wheel on iOS, and
 * on Android a dialog that calls `onClose`. `time` and the argument of `onChange` are `HH:mm`.
 */
export default function TimePicker(props) {
	return Platform.OS === 'android' ? <TimeDialog {...props} /> : <TimeWheel {...props} />;
}
