import { openURL } from 'expo-linking';

import { useServices } from '@/context/ServicesProvider';

import { useShowToast } from './useShowToast';

const FAILURE_MESSAGE = 'We couldn’t open your store. Look under Subscriptions in its app.';

/** @returns {(plan: string | null) => Promise<void>} Opens the store's subscription page. */
export function useManageSubscription() {
	const { billing } = useServices();
	const showToast = useShowToast();

	return (plan) =>
		openURL(billing.getManagementUrl(plan)).catch(() =>
			showToast(FAILURE_MESSAGE, { tone: 'error' }),
		);
}
