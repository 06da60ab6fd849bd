import { Stack } from 'expo-router';

import { useActiveCount } from '@/hooks/useActiveCount';

export const unstable_settings = { anchor: 'index' };

export default function OnboardingLayout() {
	const hasSymptom = useActiveCount('symptoms') > 0;
	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Screen name="index" />
			<Stack.Screen name="symptoms" />
			<Stack.Protected guard={hasSymptom}>
				<Stack.Screen name="reminder" />
				<Stack.Screen name="disclaimer" />
			</Stack.Protected>
		</Stack>
	);
}
