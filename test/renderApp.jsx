import { cleanupAsync, renderRouter } from 'expo-router/testing-library';

import { STORAGE_KEYS } from '@/constants/storage';
import { ServicesProvider } from '@/context/ServicesProvider';
import { createFakeServices } from '@/dev/createFakeServices';
import { seedDayEntries, seedJournal } from '@/dev/seedJournal';
import { getLocalDate } from '@/lib/dates';

import { installAppState } from './appState';
import { advanceTime } from './userActions';

/** Thursday 14 January 2027, 09:00 in the time zone of the process. */
export const DEFAULT_NOW = new Date(2027, 0, 14, 9);
export const TODAY = '2027-01-14';
export const YESTERDAY = '2027-01-13';

/**
 * Launches the real routes with fakes and fake timers. By default the user is onboarded and
 * subscribed, with hot flashes and brain fog active. A second call with the returned services is a
 * relaunch: only their state survives.
 *
 * @param {object} [options] Any other option goes to `seedJournal`, unless storage has settings.
 * @param {string} [options.initialUrl]
 * @param {Date} [options.now]
 * @param {object[]} [options.dayEntries] In the stored shape; only `date` is required.
 * @param {object} [options.services] Replaces some or all of the fakes.
 * @param {boolean} [options.isOnboarded] If false, nothing is seeded and nothing is subscribed.
 * @returns {Promise<object>} The services.
 */
export async function renderApp({
	initialUrl = '/',
	now = DEFAULT_NOW,
	dayEntries = [],
	services: serviceOverrides,
	isOnboarded = true,
	...journal
} = {}) {
	await cleanupAsync();
	jest.useFakeTimers({ now });
	installAppState();

	const subscription = isOnboarded ? 'active' : 'none';
	const services = { ...createFakeServices({ subscription }), ...serviceOverrides };
	const { device, storage } = services;
	if (isOnboarded && storage.getString(STORAGE_KEYS.settings) === undefined) {
		seedJournal(storage, { today: getLocalDate(now, device.getTimeZone()), ...journal });
	}
	seedDayEntries(storage, dayEntries);

	renderRouter('./app', {
		initialUrl,
		wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
	});
	// The first step loads the fonts and mounts the screen; the second runs what the screen deferred.
	await advanceTime(0);
	await advanceTime(0);
	return services;
}
