import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { createDateFormatter, isMonthFirstLocale } from '@/lib/dateFormatter';
import { getLocalDate } from '@/lib/dates';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

const MILLISECONDS_PER_MINUTE = 60000;

const [TodayContext, useToday] = createRequiredContext('DateProvider');
const [DateFormatterContext, useDateFormatter] = createRequiredContext('DateProvider');

/** Calls `listener` at the start of every minute, and when the app changes state. */
function subscribeToClock(listener) {
	let timeoutId;
	function scheduleTick() {
		const delayMs = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
		timeoutId = setTimeout(() => {
			listener();
			scheduleTick();
		}, delayMs);
	}
	scheduleTick();
	const subscription = AppState.addEventListener('change', listener);

	return () => {
		clearTimeout(timeoutId);
		subscription.remove();
	};
}

/** The screens' one source of today's date, and of date formats; both follow the phone. */
export function DateProvider({ children }) {
	const { device } = useServices();
	const today = useSyncExternalStore(subscribeToClock, () =>
		getLocalDate(new Date(), device.getTimeZone()),
	);
	const localeTag = useSyncExternalStore(subscribeToClock, device.getLocaleTag);
	const uses24HourClock = useSyncExternalStore(subscribeToClock, device.uses24HourClock);

	const dateFormatter = useMemo(
		() =>
			createDateFormatter({ today, uses24HourClock, isMonthFirst: isMonthFirstLocale(localeTag) }),
		[today, uses24HourClock, localeTag],
	);

	return (
		<TodayContext value={today}>
			<DateFormatterContext value={dateFormatter}>{children}</DateFormatterContext>
		</TodayContext>
	);
}

export { useToday, useDateFormatter };
