/**
 * Decides when the journal is locked and when to prompt.
 *
 * A prompt itself makes the app inactive (iOS) or sends it to the background (Android's passcode
 * screen). Going to the background always locks, but it queues a prompt only if none is open, so
 * a cancelled prompt does not reopen itself.
 *
 * @param {{ appLock: object, settings: object }} dependencies The service and the repository.
 */
export function createAppLockController({ appLock, settings }) {
	const listeners = new Set();
	const isEnabled = () => settings.get().appLockEnabled;
	let isLocked = isEnabled();
	let isPromptQueued = isLocked;
	let isPromptOpen = false;

	function setLocked(nextIsLocked) {
		isLocked = nextIsLocked;
		listeners.forEach((listener) => listener());
	}

	/** A phone that cannot identify its owner unlocks too; otherwise the journal would be lost. */
	async function authenticate(promptMessage) {
		if (isPromptOpen) return 'cancelled';
		isPromptQueued = false;
		isPromptOpen = true;
		const result = await appLock.authenticate(promptMessage);
		isPromptOpen = false;
		if (result === 'authenticated' || result === 'unavailable') setLocked(false);
		return result;
	}

	return {
		isLocked: () => isLocked,
		isPromptQueued: () => isPromptQueued,

		lockJournal() {
			if (!isEnabled()) return;
			isPromptQueued = !isPromptOpen;
			setLocked(true);
		},

		unlockJournal: () => authenticate('Unlock your journal'),

		/** Changes `appLockEnabled` after a prompt. Without a passcode it can only be turned off. */
		async setEnabled(appLockEnabled) {
			const result = await authenticate(appLockEnabled ? 'Turn on app lock' : 'Turn off app lock');
			const isAllowed = result === 'authenticated' || (result === 'unavailable' && !appLockEnabled);
			if (isAllowed) settings.update({ appLockEnabled });
			return result;
		},

		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
