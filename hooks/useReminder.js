import { useSyncExternalStore } from 'react';

import { useReminderScheduler } from '@/context/ReminderProvider';

import { useSetting } from './useSetting';

/** The reminder's settings and edits; see lib/reminderScheduler.js for `fault`. */
export function useReminder() {
	const { subscribe, getFault, setEnabled, setTime } = useReminderScheduler();
	const [isEnabled] = useSetting('reminderEnabled');
	const [time] = useSetting('reminderTime');
	const fault = useSyncExternalStore(subscribe, getFault);
	return { isEnabled, time, fault, setEnabled, setTime };
}
