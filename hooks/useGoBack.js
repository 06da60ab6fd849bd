import { router } from 'expo-router';

import { useAccessState } from './useAccessState';

const HOME_PATHS = { onboarding: '/onboarding', paywall: '/paywall', journal: '/' };

/** @returns {() => void} Returns to the previous screen, or goes home after a deep link. */
export function useGoBack() {
	const homePath = HOME_PATHS[useAccessState()];
	return () => (router.canGoBack() ? router.back() : router.replace(homePath));
}
