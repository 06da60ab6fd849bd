import { Stack } from 'expo-router';

import { useAccessState } from '@/hooks/useAccessState';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useScreenTelemetry } from '@/hooks/useTelemetry';

/** The app's only route guards. Every route that shows entries lives in `app/(journal)`. */
export default function RootNavigator() {
	const accessState = useAccessState();
	useEntitlementSync();
	useReminderSync();
	useScreenTelemetry();

	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Protected guard={accessState === 'journal'}>
				<Stack.Screen name="(journal)" options={{ animation: 'fade' }} />
			</Stack.Protected>
			<Stack.Protected guard={accessState === 'onboarding'}>
				<Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
			</Stack.Protected>
			<Stack.Protected guard={accessState === 'paywall'}>
				<Stack.Screen name="paywall" options={{ animation: 'fade' }} />
			</Stack.Protected>
		</Stack>
	);
}
