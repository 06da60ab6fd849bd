import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useColorSchemeName } from '@/context/ColorSchemeProvider';
import { useColors } from '@/hooks/useColors';

/** Gives the navigators, the status bar and the native root view the app's colors. */
export default function NavigationTheme({ children }) {
	const isDark = useColorSchemeName() === 'dark';
	const { background, border, card, foreground, primary } = useColors();
	const baseTheme = isDark ? DarkTheme : DefaultTheme;
	const colors = { ...baseTheme.colors, background, border, card, primary, text: foreground };

	useEffect(() => {
		setBackgroundColorAsync(background);
	}, [background]);

	return (
		<ThemeProvider value={{ ...baseTheme, colors }}>
			<StatusBar style={isDark ? 'light' : 'dark'} />
			{children}
		</ThemeProvider>
	);
}
