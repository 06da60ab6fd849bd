import { View } from 'react-native';

import { useAppLock } from '@/hooks/useAppLock';
import { cn } from '@/lib/classNames';

import LockScreen from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so that typed text survives. */
export default function AppLockGate({ children }) {
	const { isLocked, errorMessage, unlockJournal } = useAppLock();
	return (
		<View className="flex-1">
			<View
				aria-hidden={isLocked}
				collapsable={false}
				className={cn('flex-1', isLocked && 'opacity-0')}
			>
				{children}
			</View>
			{isLocked && <LockScreen errorMessage={errorMessage} onUnlock={unlockJournal} />}
		</View>
	);
}
