import { COLOR_SCHEMES } from '@/constants/colors';
import { useColorSchemeName } from '@/context/ColorSchemeProvider';

/** The current colors, for whatever cannot take a class: icons, charts, navigators. */
export function useColors() {
	return COLOR_SCHEMES[useColorSchemeName()];
}
