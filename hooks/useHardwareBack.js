import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while the caller is mounted. The latest caller takes priority. */
export function useHardwareBack(listener) {
	const handleBack = useEffectEvent(listener);

	useEffect(() => {
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			handleBack();
			return true;
		});
		return () => subscription.remove();
	}, []);
}
