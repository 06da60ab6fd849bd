import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { MIN_SAVED_DURATION_SEC } from '@/constants/relax';
import { useServices } from '@/context/ServicesProvider';
import { useGoBack } from '@/hooks/useGoBack';
import { useUnsavedChanges } from '@/hooks/useStorageFaults';
import { formatDuration } from '@/lib/breathing';
import { getSessionProgress } from '@/lib/relaxTimer';

import RelaxFrame from './RelaxFrame';

function describeSession({ elapsedSec, isKept }, hasUnsavedChanges) {
	if (!isKept) {
		return `Come back whenever you like. Sessions of ${MIN_SAVED_DURATION_SEC} seconds or more are added to your week.`;
	}
	const summary = `You took ${formatDuration(elapsedSec)} for yourself.`;
	return hasUnsavedChanges ? summary : `${summary}\nIt’s saved in your week.`;
}

/** An ended session. `state` is a `RelaxTimerState`; see lib/relaxTimer.js. */
export default function RelaxResult({ state, onRestart }) {
	const { haptics } = useServices();
	const goBack = useGoBack();
	const { hasUnsavedChanges } = useUnsavedChanges();
	const progress = getSessionProgress(state);
	const title = progress.isCompleted ? 'Session complete' : 'Session ended';

	useEffect(() => {
		haptics.playPulse();
		AccessibilityInfo.announceForAccessibility(title);
	}, [haptics, title]);

	return (
		<RelaxFrame
			footer={
				<>
					<Button variant="link" label="Breathe again" onPress={onRestart} />
					<Button label="Done" onPress={goBack} />
				</>
			}
		>
			<EmptyState title={title} message={describeSession(progress, hasUnsavedChanges)} />
		</RelaxFrame>
	);
}
