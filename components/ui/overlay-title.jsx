import { useInitialFocus } from '@/hooks/useInitialFocus';

import { Text } from './text';

/** The title of a sheet or dialog, where a screen reader starts. */
export function OverlayTitle(props) {
	const titleRef = useInitialFocus();
	return <Text role="heading" variant="heading" {...props} ref={titleRef} />;
}
