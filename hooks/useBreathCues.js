import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { BREATH_PHASE_LABELS } from '@/constants/relax';
import { useServices } from '@/context/ServicesProvider';

import { useSetting } from './useSetting';

/**
 * Marks each breathing phase with a pulse, an announcement and, if it is enabled, a tone.
 *
 * @param {'inhale' | 'exhale' | null} phase Null while the session is paused.
 */
export function useBreathCues(phase) {
	const { haptics, tone } = useServices();
	const [isToneEnabled] = useSetting('relaxToneEnabled');

	useEffect(() => {
		if (phase === null) return;
		haptics.playPulse();
		AccessibilityInfo.announceForAccessibility(BREATH_PHASE_LABELS[phase]);
	}, [haptics, phase]);

	useEffect(() => {
		if (phase === null || !isToneEnabled) return;
		tone.play(phase);
		return () => tone.stop();
	}, [tone, phase, isToneEnabled]);
}
