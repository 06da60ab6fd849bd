import { useState } from 'react';

import { createReminderScheduler } from '@/lib/reminderScheduler';

import { createRequiredContext } from './createRequiredContext';
import { useRepositories } from './RepositoriesProvider';
import { useServices } from './ServicesProvider';

const [ReminderContext, useReminderScheduler] = createRequiredContext('ReminderProvider');

/** Shares one scheduler, so that every screen sees the same queue and the same fault. */
export function ReminderProvider({ children }) {
	const { reminder } = useServices();
	const { settings } = useRepositories();
	const [scheduler] = useState(() => createReminderScheduler({ reminder, settings }));
	return <ReminderContext value={scheduler}>{children}</ReminderContext>;
}

export { useReminderScheduler };
