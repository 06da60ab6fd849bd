/**
 * An in-memory ReminderService. `scheduledReminders` holds what is scheduled now, and `openEvents`
 * each simulated tap. Scheduling without permission rejects, so that no failure is silent.
 */
export function createFakeReminder({ permissionAnswer: initialAnswer = 'granted' } = {}) {
	const listeners = new Set();
	const scheduledReminders = [];
	const openEvents = [];
	const permissionRequests = [];
	let permissionAnswer = initialAnswer;
	let isFailing = false;
	let hasUndeliveredOpen = false;

	return {
		async requestPermission() {
			permissionRequests.push(permissionAnswer);
			return permissionAnswer === 'granted';
		},
		hasPermission: async () => permissionAnswer === 'granted',
		async schedule(time, text) {
			if (permissionAnswer !== 'granted') throw new Error('Notification permission is denied.');
			if (isFailing) throw new Error(`The fake scheduler refused time ${time}.`);
			scheduledReminders.splice(0, Infinity, { time, text });
		},
		async cancel() {
			if (isFailing) throw new Error('The fake scheduler refused to cancel.');
			scheduledReminders.length = 0;
		},
		onOpen(callback) {
			listeners.add(callback);
			if (hasUndeliveredOpen) callback();
			hasUndeliveredOpen = false;
			return () => listeners.delete(callback);
		},

		scheduledReminders,
		openEvents,
		permissionRequests,
		/** @param {'granted' | 'denied'} answer */
		setPermissionAnswer(answer) {
			permissionAnswer = answer;
		},
		/** While `nextIsFailing`, both `schedule` and `cancel` reject. */
		setFailing(nextIsFailing) {
			isFailing = nextIsFailing;
		},
		/** Taps the notification. With no listener yet, this is a cold start. */
		emitOpen() {
			openEvents.push(new Date());
			hasUndeliveredOpen = listeners.size === 0;
			listeners.forEach((listener) => listener());
		},
	};
}
