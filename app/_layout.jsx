import '@/global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import AppContent from '@/components/layout/AppContent';
import JournalProviders from '@/components/layout/JournalProviders';
import NavigationTheme from '@/components/layout/NavigationTheme';
import UpdateRequiredScreen from '@/components/layout/UpdateRequiredScreen';
import { ColorSchemeProvider } from '@/context/ColorSchemeProvider';
import { useAppFonts } from '@/hooks/useAppFonts';

export { default as ErrorBoundary } from '@/components/layout/ErrorScreen';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
	const areFontsReady = useAppFonts();

	useEffect(() => {
		if (areFontsReady) SplashScreen.hide();
	}, [areFontsReady]);

	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<ColorSchemeProvider>
					<NavigationTheme>
						<JournalProviders newerVersionFallback={areFontsReady && <UpdateRequiredScreen />}>
							<AppContent areFontsReady={areFontsReady} />
						</JournalProviders>
					</NavigationTheme>
				</ColorSchemeProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
