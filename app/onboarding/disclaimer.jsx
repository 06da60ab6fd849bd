import Smartphone from 'lucide-react-native/icons/smartphone';

import DisclaimerCard from '@/components/onboarding/DisclaimerCard';
import OnboardingScreen from '@/components/onboarding/OnboardingScreen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { DISCLAIMER } from '@/constants/legal';
import { useCompleteOnboarding } from '@/hooks/useCompleteOnboarding';

export default function DisclaimerAcceptanceScreen() {
	const completeOnboarding = useCompleteOnboarding();
	return (
		<OnboardingScreen
			stepNumber={4}
			title={DISCLAIMER.title}
			message="A few things to know before you begin."
			footer={<Button label="I understand" onPress={completeOnboarding} />}
		>
			<DisclaimerCard />
			<Notice
				icon={Smartphone}
				title="Only on this phone"
				message="Your entries aren’t backed up anywhere, so if this phone is lost or replaced, your journal goes with it."
			/>
		</OnboardingScreen>
	);
}
