import AppLockGate from '@/components/lock/AppLockGate';
import { useAppearanceSync } from '@/hooks/useAppearanceSync';

import OverlayHost from './OverlayHost';
import RootNavigator from './RootNavigator';

/** The lock, above the overlays, above the routes. */
export default function AppContent({ areFontsReady }) {
	// The phone applies a theme asynchronously, so this starts behind the splash screen.
	useAppearanceSync();

	if (!areFontsReady) return null;
	return (
		<AppLockGate>
			<OverlayHost>
				<RootNavigator />
			</OverlayHost>
		</AppLockGate>
	);
}
