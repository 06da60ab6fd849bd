import { router } from 'expo-router';
import { useState } from 'react';

import OnboardingScreen from '@/components/onboarding/OnboardingScreen';
import ReminderPreview from '@/components/onboarding/ReminderPreview';
import ReminderNotice from '@/components/settings/ReminderNotice';
import ReminderTimeRow from '@/components/settings/ReminderTimeRow';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { REMINDER_TIME_OPTIONS } from '@/constants/reminder';
import { useDateFormatter } from '@/context/DateProvider';
import { useReminder } from '@/hooks/useReminder';

const openDisclaimer = () => router.navigate('/onboarding/disclaimer');

export default function ReminderChoiceScreen() {
	const { time, fault, setEnabled, setTime } = useReminder();
	const timeLabel = useDateFormatter().formatTime(time);
	const [isScheduling, setIsScheduling] = useState(false);

	async function enableReminder() {
		setIsScheduling(true);
		const nextFault = await setEnabled(true);
		setIsScheduling(false);
		if (nextFault === null) openDisclaimer();
	}

	function skipReminder() {
		setEnabled(false);
		openDisclaimer();
	}

	const choiceButtons = (
		<>
			<Button
				label={`Remind me at ${timeLabel}`}
				isLoading={isScheduling}
				onPress={enableReminder}
			/>
			<Button variant="link" size="small" label="Skip" onPress={skipReminder} />
		</>
	);

	return (
		<OnboardingScreen
			stepNumber={3}
			title="Would you like a daily reminder?"
			message="Just one a day, and it never mentions a symptom. You can change it in Settings."
			footer={fault ? <Button label="Continue" onPress={openDisclaimer} /> : choiceButtons}
		>
			<ReminderNotice />
			<SegmentedControl
				label="Time of day"
				options={REMINDER_TIME_OPTIONS}
				value={time}
				onChange={setTime}
			/>
			<RowCard>
				<ReminderTimeRow />
			</RowCard>
			{!fault && <ReminderPreview timeLabel={timeLabel} />}
		</OnboardingScreen>
	);
}
