import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';

import { useSetting } from './useSetting';

/** Applies the `appearance` setting. */
export function useAppearanceSync() {
	const [appearance] = useSetting('appearance');
	useLayoutEffect(() => colorScheme.set(appearance), [appearance]);
}
