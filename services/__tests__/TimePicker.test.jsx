import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import TimePicker from '@/services/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const IS_ANDROID = Platform.OS === 'android';

const createProps = (overrides) => ({
	time: '20:30',
	uses24HourClock: true,
	onChange: jest.fn(),
	onClose: jest.fn(),
	...overrides,
});

/** The props of the iOS wheel, or the options of the Android dialog. */
const getPickerOptions = () =>
	(IS_ANDROID ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];

function pickInstant(isoText) {
	const date = new Date(isoText);
	getPickerOptions().onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
}

beforeEach(() => jest.clearAllMocks());

test('the picker shows the time in UTC, whatever the time zone of the phone', () => {
	render(<TimePicker {...createProps()} />);
	expect(getPickerOptions()).toMatchObject({
		mode: 'time',
		timeZoneName: 'UTC',
		value: new Date('2000-01-01T20:30:00Z'),
	});
});

test('a picked time is reported as HH:mm', () => {
	const props = createProps();
	render(<TimePicker {...props} />);
	pickInstant('2000-01-01T00:05:00Z');
	expect(props.onChange).toHaveBeenCalledWith('00:05');
});

test.each([
	[true, 'en-GB'],
	[false, 'en-US'],
])('the clock style follows uses24HourClock = %s', (uses24HourClock, locale) => {
	render(<TimePicker {...createProps({ uses24HourClock })} />);
	const expectedOptions = IS_ANDROID ? { is24Hour: uses24HourClock } : { locale };
	expect(getPickerOptions()).toMatchObject(expectedOptions);
});

if (IS_ANDROID) {
	test('a re-render does not reopen the dialog', () => {
		const { rerender } = render(<TimePicker {...createProps()} />);
		rerender(<TimePicker {...createProps()} />);
		expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
	});

	test.each(['onValueChange', 'onDismiss', 'onError'])('%s closes the dialog', (callbackName) => {
		const props = createProps();
		render(<TimePicker {...props} />);
		getPickerOptions()[callbackName]({}, new Date(0));
		expect(props.onClose).toHaveBeenCalledTimes(1);
	});

	test('unmounting dismisses the dialog', () => {
		render(<TimePicker {...createProps()} />).unmount();
		expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
	});
} else {
	test('the wheel stays open after a change', () => {
		const props = createProps();
		render(<TimePicker {...props} />);
		pickInstant('2000-01-01T21:00:00Z');
		expect(props.onClose).not.toHaveBeenCalled();
	});
}
