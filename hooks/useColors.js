import { useColorScheme } from 'nativewind';

import { COLOR_SCHEMES } from '@/constants/colors';

/** @returns {'light' | 'dark'} */
export function useColorSchemeName() {
	return useColorScheme().colorScheme;
}

/** The current colors, for whatever cannot take a class: icons, charts, navigators. */
export function useColors() {
	return COLOR_SCHEMES[useColorSchemeName()];
}
