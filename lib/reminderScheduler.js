import { REMINDER_TEXT } from '@/constants/reminder';

/**
 * Makes the phone's scheduled reminder match the settings. Synchronizations run one at a time and
 * each reads the latest settings, so rapid changes end with the last one applied. None rejects.
 *
 * @param {{ reminder: object, settings: object }} dependencies The service and the repository.
 */
export function createReminderScheduler({ reminder, settings }) {
	const listeners = new Set();
	let queue = Promise.resolve();
	let shouldRequestPermission = false;
	let fault = null;

	function setFault(nextFault) {
		fault = nextFault;
		listeners.forEach((listener) => listener());
	}

	function checkPermission() {
		if (!shouldRequestPermission) return reminder.hasPermission();
		shouldRequestPermission = false;
		return reminder.requestPermission();
	}

	async function scheduleReminder() {
		if (await checkPermission()) {
			await reminder.schedule(settings.get().reminderTime, REMINDER_TEXT);
			setFault(null);
		} else {
			settings.update({ reminderEnabled: false });
			setFault('permissionDenied');
			await reminder.cancel();
		}
	}

	async function cancelReminder() {
		await reminder.cancel();
		const isStillDenied = fault === 'permissionDenied' && !(await reminder.hasPermission());
		if (!isStillDenied) setFault(null);
	}

	async function applySettings() {
		try {
			await (settings.get().reminderEnabled ? scheduleReminder() : cancelReminder());
		} catch {
			// A failed cancel is not reported: every launch and foreground repeats it.
			if (settings.get().reminderEnabled) setFault('schedulingFailed');
		}
	}

	/** @returns {Promise<'permissionDenied' | 'schedulingFailed' | null>} The resulting fault. */
	function synchronizeReminder() {
		queue = queue.then(applySettings);
		return queue.then(() => fault);
	}

	function clearFaultAndSynchronize() {
		setFault(null);
		return synchronizeReminder();
	}

	return {
		synchronizeReminder,
		clearFaultAndSynchronize,

		/** Turning the reminder on asks for permission; a refusal turns it off again. */
		setEnabled(reminderEnabled) {
			shouldRequestPermission = reminderEnabled;
			settings.update({ reminderEnabled });
			return clearFaultAndSynchronize();
		},

		/** @param {string} reminderTime Local time as `HH:mm`. */
		setTime(reminderTime) {
			settings.update({ reminderTime });
			return synchronizeReminder();
		},

		getFault: () => fault,
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
