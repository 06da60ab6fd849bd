import { useRepositories } from '@/context/RepositoriesProvider';
import { useServices } from '@/context/ServicesProvider';
import { createReminderScheduler } from '@/lib/reminderScheduler';

const schedulersBySettings = new WeakMap();

function getScheduler(settings, reminder) {
	if (!schedulersBySettings.has(settings)) {
		schedulersBySettings.set(settings, createReminderScheduler({ reminder, settings }));
	}
	return schedulersBySettings.get(settings);
}

/** The journal's one scheduler, so that every screen shares its queue and its fault. */
export function useReminderScheduler() {
	return getScheduler(useRepositories().settings, useServices().reminder);
}
