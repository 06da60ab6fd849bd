import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import MessageScreen from '@/components/layout/MessageScreen';
import { useHardwareBack } from '@/hooks/useHardwareBack';

/** An opaque cover. It has no entering animation, which would show the journal through it. */
export default function LockScreen({ errorMessage, onUnlock }) {
	useHardwareBack(() => BackHandler.exitApp());
	useEffect(() => {
		Keyboard.dismiss();
	}, []);

	return (
		<View aria-live="polite" className="absolute inset-0">
			<MessageScreen
				title="Your journal is locked"
				message={errorMessage ?? 'Unlock it to see your entries.'}
				action={{ label: 'Unlock', onPress: onUnlock }}
			/>
		</View>
	);
}
