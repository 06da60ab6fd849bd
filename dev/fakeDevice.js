/** Regional settings that a test can change. The time zone defaults to that of the process. */
export function createFakeDevice({
	timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone,
	localeTag = 'en-GB',
	uses24HourClock = true,
} = {}) {
	let currentTimeZone = timeZone;
	return {
		getTimeZone: () => currentTimeZone,
		getLocaleTag: () => localeTag,
		uses24HourClock: () => uses24HourClock,
		setTimeZone(nextTimeZone) {
			currentTimeZone = nextTimeZone;
		},
	};
}
