import '@/global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import NavigationTheme from '@/components/layout/NavigationTheme';
import OverlayHost from '@/components/layout/OverlayHost';
import RootNavigator from '@/components/layout/RootNavigator';
import UpdateRequiredScreen from '@/components/layout/UpdateRequiredScreen';
import AppLockGate from '@/components/lock/AppLockGate';
import { AppLockProvider } from '@/context/AppLockProvider';
import { DateProvider } from '@/context/DateProvider';
import { OverlayProvider } from '@/context/OverlayProvider';
import { QueryProvider } from '@/context/QueryProvider';
import { RepositoriesProvider } from '@/context/RepositoriesProvider';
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
				<NavigationTheme>
					<RepositoriesProvider newerVersionFallback={<UpdateRequiredScreen />}>
						<DateProvider>
							<QueryProvider>
								<AppLockProvider>
									<AppLockGate>
										<OverlayProvider>
											<OverlayHost>
												<RootNavigator />
											</OverlayHost>
										</OverlayProvider>
									</AppLockGate>
								</AppLockProvider>
							</QueryProvider>
						</DateProvider>
					</RepositoriesProvider>
				</NavigationTheme>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
