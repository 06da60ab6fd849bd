import { router } from 'expo-router';

import OnboardingScreen from '@/components/onboarding/OnboardingScreen';
import SymptomPicker from '@/components/onboarding/SymptomPicker';
import { Button } from '@/components/ui/button';
import { useActiveCount } from '@/hooks/useActiveCount';
import { formatCount } from '@/lib/text';

export default function SymptomChoiceScreen() {
	const activeCount = useActiveCount('symptoms');
	const continueLabel = `Continue with ${formatCount(activeCount, 'symptom')}`;

	return (
		<OnboardingScreen
			stepNumber={2}
			title="What would you like to track?"
			message="Pick at least one. Three to five keeps it quick."
			footer={
				<Button
					label={activeCount > 0 ? continueLabel : 'Pick a symptom to continue'}
					isDisabled={activeCount === 0}
					onPress={() => router.navigate('/onboarding/reminder')}
				/>
			}
		>
			<SymptomPicker />
		</OnboardingScreen>
	);
}
