import { router } from 'expo-router';

import MessageScreen from '@/components/layout/MessageScreen';

export default function NotFoundScreen() {
	return (
		<MessageScreen
			title="That page isn’t here"
			message="The link may be mistyped or out of date."
			action={{ label: 'Back to Evenday', onPress: () => router.replace('/') }}
		/>
	);
}
