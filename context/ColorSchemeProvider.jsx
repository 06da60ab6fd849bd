import { useColorScheme } from 'nativewind';

import { createRequiredContext } from './createRequiredContext';

const [ColorSchemeContext, useColorSchemeName] = createRequiredContext('ColorSchemeProvider');

/**
 * Provides `light` or `dark`. NativeWind's hook subscribes during render and never unsubscribes a
 * render that React discards, so only this component calls it.
 */
export function ColorSchemeProvider({ children }) {
	const { colorScheme } = useColorScheme();
	return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}

export { useColorSchemeName };
