import { getCalendars, getLocales } from 'expo-localization';

/** The phone's regional settings. Each call reads the current value. */
export const device = {
	getTimeZone: () => getCalendars()[0].timeZone,
	getLocaleTag: () => getLocales()[0].languageTag,
	uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
