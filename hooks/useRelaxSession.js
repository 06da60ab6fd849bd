import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useToday } from '@/context/DateProvider';
import { useRepositories } from '@/context/RepositoriesProvider';
import { createRelaxTimer, IDLE_STATE } from '@/lib/relaxTimer';

import { useAppStateChange } from './useAppStateChange';

// Unlike `Date`, this clock does not jump when the phone's time is changed.
const getTimeMs = () => performance.now();

/**
 * The state and controls of Relax Mode; see lib/relaxTimer.js. The session pauses, and so is saved,
 * when the app leaves the foreground and when the screen loses focus or unmounts.
 */
export function useRelaxSession() {
	const { relaxSessions } = useRepositories();
	const today = useToday();
	const [state, setState] = useState(IDLE_STATE);
	const [timer] = useState(() =>
		createRelaxTimer({ getTimeMs, saveSession: relaxSessions.save, onChange: setState }),
	);

	useFocusEffect(useCallback(() => timer.pause, [timer]));
	useAppStateChange((appState) => {
		if (appState !== 'active') timer.pause();
	});

	function startSession(durationSec) {
		timer.start({ durationSec, date: today, startedAt: new Date().toISOString() });
	}

	return { ...timer, startSession, state };
}
