import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';

import { PressableRow } from '@/components/ui/row';

/** Opens the page of `event`. Other props go to `PressableRow`. */
export default function EventRow({ event, ...props }) {
	return (
		<PressableRow
			icon={Signpost}
			title={event.title}
			onPress={() => router.navigate({ pathname: '/more/events/[id]', params: { id: event.id } })}
			{...props}
		/>
	);
}
