import { router } from 'expo-router';

import { PressableRow } from '@/components/ui/row';

/** A chevron row that opens `href`. A double tap opens it once. */
export default function LinkRow({ href, ...props }) {
	return <PressableRow onPress={() => router.navigate(href)} {...props} />;
}
