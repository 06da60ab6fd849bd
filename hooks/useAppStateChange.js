import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` with `active`, `inactive` or `background` whenever the app changes state. */
export function useAppStateChange(listener) {
	const handleChange = useEffectEvent(listener);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (state) => handleChange(state));
		return () => subscription.remove();
	}, []);
}
