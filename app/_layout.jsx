import '@/global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import JournalProviders from '@/components/layout/JournalProviders';
import NavigationTheme from '@/components/layout/NavigationTheme';
import OverlayHost from '@/components/layout/OverlayHost';
import RootNavigator from '@/components/layout/RootNavigator';
import AppLockGate from '@/components/lock/AppLockGate';
import { ColorSchemeProvider } from '@/context/ColorSchemeProvider';
import { useAppFonts } from '@/hooks/useAppFonts';

export { default as ErrorBoundary } from '@/components/layout/ErrorScreen';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
	const areFontsReady = useAppFonts();

	useEffect(() => {
		if (areFontsReady) SplashScreen.hide();
	}, [areFontsReady]);

	if (!areFontsReady) return null;
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<ColorSchemeProvider>
					<NavigationTheme>
						<JournalProviders>
							<AppLockGate>
								<OverlayHost>
									<RootNavigator />
								</OverlayHost>
							</AppLockGate>
						</JournalProviders>
					</NavigationTheme>
				</ColorSchemeProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
