import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '@/dev/fakeBilling';
import { MILLISECONDS_PER_DAY } from '@/lib/dates';

import { DEFAULT_NOW, renderApp } from './renderApp';

export const STORE_TIMEOUT_MS = 15000;
export const TRIAL_LABEL = 'Start 7-day free trial';
const INACTIVE_CACHE = { active: false, plan: null, expiresAt: null };

/** @returns {{ expiresAt: string }} A cache that expired `dayCount` days before `DEFAULT_NOW`. */
export function createExpiredCache(dayCount) {
	return { expiresAt: new Date(DEFAULT_NOW - dayCount * MILLISECONDS_PER_DAY).toISOString() };
}

/** Launches an onboarded user who has never subscribed, and so has never seen the journal. */
export function renderPaywall(billingOptions, appOptions) {
	return renderApp({
		settings: { setupStartDate: null },
		entitlementCache: INACTIVE_CACHE,
		services: { billing: createFakeBilling(billingOptions) },
		...appOptions,
	});
}

export function queryTodayHeading() {
	return screen.queryByRole('heading', { name: 'Today' });
}

export function queryPaywallHeading() {
	return screen.queryByRole('heading', {
		name: /^(See your patterns, privately|Your journal is still here)$/,
	});
}
