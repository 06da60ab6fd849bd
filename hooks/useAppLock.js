import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAppLockController } from '@/context/AppLockProvider';
import { useServices } from '@/context/ServicesProvider';

import { useAppStateChange } from './useAppStateChange';
import { useSetting } from './useSetting';
import { useShowToast } from './useShowToast';

const MESSAGES = {
	passcodeRemoved: 'App lock is paused until this phone has a passcode again.',
	passcodeRequired: 'Set a passcode in your phone’s settings, then turn on app lock.',
	authenticationFailed: 'We couldn’t confirm it’s you. Try again.',
	previewFailed: 'Evenday couldn’t hide itself in the app switcher. Close and reopen it.',
};

function usePreviewProtection() {
	const { appLock } = useServices();
	const [isEnabled] = useSetting('appLockEnabled');
	const showToast = useShowToast();

	useEffect(() => {
		if (!isEnabled) return undefined;
		appLock.hidePreview().catch(() => showToast(MESSAGES.previewFailed, { tone: 'error' }));
		return () => {
			// After a failure the preview only stays hidden until the next launch.
			appLock.showPreview().catch(() => {});
		};
	}, [appLock, isEnabled, showToast]);
}

/** Locks at launch and in the background, and prompts on return. Call it once, at the root. */
export function useAppLock() {
	const controller = useAppLockController();
	const isLocked = useSyncExternalStore(controller.subscribe, controller.isLocked);
	const [hasFailed, setHasFailed] = useState(false);
	const showToast = useShowToast();
	usePreviewProtection();

	function unlockJournal() {
		controller.unlockJournal().then((result) => {
			setHasFailed(result === 'failed');
			if (result === 'unavailable') showToast(MESSAGES.passcodeRemoved);
		});
	}

	function handleAppState(state) {
		if (state === 'background') controller.lockJournal();
		if (state === 'active' && controller.isPromptQueued()) unlockJournal();
	}

	const handleLaunch = useEffectEvent(() => handleAppState(AppState.currentState));
	useEffect(() => handleLaunch(), []);
	useAppStateChange(handleAppState);

	return {
		isLocked,
		errorMessage: hasFailed ? MESSAGES.authenticationFailed : null,
		unlockJournal,
	};
}

/** @returns {[boolean, (isEnabled: boolean) => Promise<void>]} The setter prompts first. */
export function useAppLockSetting() {
	const controller = useAppLockController();
	const [isEnabled] = useSetting('appLockEnabled');
	const showToast = useShowToast();

	async function setIsEnabled(nextIsEnabled) {
		const result = await controller.setEnabled(nextIsEnabled);
		if (result === 'failed') showToast(MESSAGES.authenticationFailed, { tone: 'error' });
		if (result === 'unavailable' && nextIsEnabled) showToast(MESSAGES.passcodeRequired);
	}

	return [isEnabled, setIsEnabled];
}
