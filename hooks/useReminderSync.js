import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesProvider';

import { useAccessState } from './useAccessState';
import { useAppStateChange } from './useAppStateChange';
import { useReminderScheduler } from './useReminderScheduler';

/**
 * Reschedules the reminder at launch and on foreground, and opens Today when it is tapped. Call it
 * once, at the root. A tap does nothing while Onboarding or the Paywall guards the journal.
 */
export function useReminderSync() {
	const { reminder } = useServices();
	const scheduler = useReminderScheduler();
	const accessState = useAccessState();

	const openToday = useEffectEvent(() => {
		if (accessState !== 'journal') return;
		// `dismissTo` has no effect between tabs, and `navigate` would leave pushed screens beneath.
		if (router.canDismiss()) router.dismissTo('/');
		else router.navigate('/');
	});

	useEffect(() => reminder.onOpen(() => openToday()), [reminder]);

	useEffect(() => {
		scheduler.synchronize();
	}, [scheduler]);

	useAppStateChange((state) => {
		if (state === 'active') scheduler.synchronize();
	});
}
