import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { EVENT_NAMES } from '@/constants/telemetry';
import { useServices } from '@/context/ServicesProvider';

import { useAccessState } from './useAccessState';

/** @returns {(name: string) => void} Logs a name of `EVENT_NAMES`, and drops any other. */
export function useLogEvent() {
	const { telemetry } = useServices();
	return (name) => {
		if (EVENT_NAMES.includes(name)) telemetry.log(name);
	};
}

/** Logs the pattern of each route that opens, such as `/day/[date]`. Call it once, at the root. */
export function useScreenTelemetry() {
	const logEvent = useLogEvent();
	const segments = useSegments();
	const accessState = useAccessState();
	const routePattern = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;
	// The router reports a guarded route for one render before it redirects.
	const isGuarded = segments[0] === '(journal)' && accessState !== 'journal';

	useEffect(() => {
		if (!isGuarded) logEvent(`screen_viewed:${routePattern}`);
	}, [isGuarded, logEvent, routePattern]);
}
