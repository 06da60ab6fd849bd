import { router } from 'expo-router';

import OnboardingScreen from '@/components/onboarding/OnboardingScreen';
import WelcomeHeader from '@/components/onboarding/WelcomeHeader';
import StagePicker from '@/components/settings/StagePicker';
import { Button } from '@/components/ui/button';

export default function StageScreen() {
	return (
		<OnboardingScreen
			stepNumber={1}
			header={<WelcomeHeader />}
			title="Where are you now?"
			message="No account. What you log stays on this phone."
			footer={<Button label="Continue" onPress={() => router.navigate('/onboarding/symptoms')} />}
		>
			<StagePicker />
		</OnboardingScreen>
	);
}
