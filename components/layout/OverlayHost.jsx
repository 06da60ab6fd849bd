import { PortalHost } from '@rn-primitives/portal';
import { View } from 'react-native';

import { ToastHost } from '@/components/ui/toast';
import { useHasOpenOverlay } from '@/context/OverlayProvider';
import { useUnsavedChangesAnnouncement } from '@/hooks/useStorageFaults';

/** Draws sheets, dialogs and toasts above `children`, which are then hidden from screen readers. */
export default function OverlayHost({ children }) {
	const hasOpenOverlay = useHasOpenOverlay();
	useUnsavedChangesAnnouncement();

	return (
		<View className="flex-1 bg-background">
			<View aria-hidden={hasOpenOverlay} collapsable={false} className="flex-1">
				{children}
			</View>
			<PortalHost />
			<ToastHost />
		</View>
	);
}
