import { useKeepAwake } from 'expo-keep-awake';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useWindowDimensions, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { BREATH_PHASE_LABELS } from '@/constants/relax';
import { useBreathCues } from '@/hooks/useBreathCues';
import { useSetting } from '@/hooks/useSetting';
import { formatCountdown, formatDuration, getBreathPhase } from '@/lib/breathing';
import { getSessionProgress } from '@/lib/relaxTimer';

import BreathingCircle from './BreathingCircle';
import RelaxFrame from './RelaxFrame';

const MAX_CIRCLE_SIZE = 460;
const COUNTDOWN_STYLE = { fontVariant: ['tabular-nums'] };

function WakeLock() {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return null;
}

function ToneToggle() {
	const [isToneEnabled, setIsToneEnabled] = useSetting('relaxToneEnabled');
	return (
		<IconButton
			role="switch"
			aria-checked={isToneEnabled}
			label="Soft tone"
			icon={isToneEnabled ? Volume2 : VolumeX}
			onPress={() => setIsToneEnabled(!isToneEnabled)}
		/>
	);
}

/** A running or paused session. `state` is a `RelaxTimerState`; see lib/relaxTimer.js. */
export default function RelaxPlayer({ state, onPause, onResume, onEnd }) {
	const { width, height } = useWindowDimensions();
	const { remainingSec } = getSessionProgress(state);
	const isRunning = state.status === 'running';
	const phase = isRunning ? getBreathPhase(state.elapsedMs) : null;
	useBreathCues(phase);

	return (
		<RelaxFrame
			action={<ToneToggle />}
			footer={
				<>
					<Button variant="link" label="End session" onPress={onEnd} />
					<Button
						variant={isRunning ? 'card' : 'primary'}
						icon={isRunning ? Pause : Play}
						label={isRunning ? 'Pause' : 'Resume'}
						onPress={isRunning ? onPause : onResume}
					/>
				</>
			}
		>
			{isRunning && <WakeLock />}
			<View className="grow items-center justify-center gap-1">
				<BreathingCircle
					size={Math.min(width - 40, height * 0.41, MAX_CIRCLE_SIZE)}
					offsetMs={state.offsetMs}
					durationMs={state.durationMs}
					isRunning={isRunning}
				/>
				<Text variant="title" className="mt-6 text-center">
					{isRunning ? BREATH_PHASE_LABELS[phase] : 'Paused'}
				</Text>
				<Text
					tone="muted"
					aria-label={`${formatDuration(remainingSec)} left`}
					style={COUNTDOWN_STYLE}
				>
					{formatCountdown(remainingSec)} left
				</Text>
			</View>
		</RelaxFrame>
	);
}
