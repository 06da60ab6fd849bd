import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// A missed vibration puts nothing at stake, so a failure is not reported.
const ignoreFailure = () => {};

/** `playTick` marks a slider step or a selection; `playPulse` marks a breathing phase. */
export const haptics = {
	playTick() {
		const playback =
			Platform.OS === 'android'
				? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
				: Haptics.selectionAsync();
		playback.catch(ignoreFailure);
	},

	playPulse() {
		Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft).catch(ignoreFailure);
	},
};
