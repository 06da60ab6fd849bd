import { Stack } from 'expo-router';

import { useSetupStart } from '@/hooks/useSetupGuide';

// A deep link opens on top of the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function JournalLayout() {
	useSetupStart();
	// A back swipe that starts mid-screen would compete with the sliders.
	return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
