import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { EVENT_NAMES } from '@/constants/telemetry';
import { useServices } from '@/context/ServicesProvider';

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
	const routePattern = `/${useSegments()
		.filter((segment) => !segment.startsWith('('))
		.join('/')}`;

	useEffect(() => {
		logEvent(`screen_viewed:${routePattern}`);
	}, [logEvent, routePattern]);
}
