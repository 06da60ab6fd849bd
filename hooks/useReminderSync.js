import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useReminderScheduler } from '@/context/ReminderProvider';
import { useServices } from '@/context/ServicesProvider';

import { useAccessState } from './useAccessState';
import { useAppStateChange } from './useAppStateChange';

/** Each call acts on one navigator: the root stack, the journal's stack, then the tabs. */
function openToday() {
	if (router.canDismiss()) router.dismissAll();
	router.dismissTo('/');
	router.navigate('/');
}

/**
 * Reschedules the reminder at launch and on foreground, and opens Today when it is tapped. Call it
 * once, at the root. A tap does nothing while Onboarding or the Paywall guards the journal.
 */
export function useReminderSync() {
	const { reminder } = useServices();
	const scheduler = useReminderScheduler();
	const accessState = useAccessState();

	const handleOpen = useEffectEvent(() => {
		if (accessState === 'journal') openToday();
	});

	useEffect(() => reminder.onOpen(() => handleOpen()), [reminder]);

	useEffect(() => {
		scheduler.synchronizeReminder();
	}, [scheduler]);

	useAppStateChange((state) => {
		if (state === 'active') scheduler.synchronizeReminder();
	});
}
