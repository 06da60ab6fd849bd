import { useWindowDimensions } from 'react-native';

import { SunriseIllustration } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';

/** Below this window height, the illustration shrinks to keep the first options in view. */
const MIN_TALL_WINDOW_HEIGHT = 800;

export default function WelcomeHeader() {
	const { height } = useWindowDimensions();
	return (
		<>
			<SunriseIllustration className={height < MIN_TALL_WINDOW_HEIGHT ? 'h-24' : 'h-52'} />
			<Text variant="secondary" weight="semibold" tone="primary" className="mt-2 px-1">
				Welcome to Evenday
			</Text>
		</>
	);
}
