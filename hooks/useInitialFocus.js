import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesProvider';

/** A view cannot take focus until its entering animation has ended. */
const FOCUS_DELAY_MS = 300;

/** @returns A ref whose view takes the screen reader's focus once it has appeared. */
export function useInitialFocus() {
	const { screenReader } = useServices();
	const viewRef = useRef(null);

	useEffect(() => {
		const timeoutId = setTimeout(() => screenReader.moveFocus(viewRef.current), FOCUS_DELAY_MS);
		return () => clearTimeout(timeoutId);
	}, [screenReader]);

	return viewRef;
}
