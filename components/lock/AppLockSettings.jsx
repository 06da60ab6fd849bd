import Lock from 'lucide-react-native/icons/lock';
import { Platform } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch';
import { useAppLockSetting } from '@/hooks/useAppLock';

const DESCRIPTION = Platform.select({
	android: 'Open with your fingerprint, face or screen lock. Also blocks screenshots.',
	default: 'Open with Face ID, Touch ID or your passcode',
});

export default function AppLockSettings() {
	const [isEnabled, setIsEnabled] = useAppLockSetting();
	return (
		<RowCard>
			<SwitchRow
				icon={Lock}
				title="App lock"
				subtitle={DESCRIPTION}
				isChecked={isEnabled}
				onChange={setIsEnabled}
			/>
		</RowCard>
	);
}
