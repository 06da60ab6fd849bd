import MessageScreen from '@/components/layout/MessageScreen';
import { useGoBack } from '@/hooks/useGoBack';

export default function NotFoundScreen() {
	const goBack = useGoBack();
	return (
		<MessageScreen
			title="That page isn’t here"
			message="The link may be mistyped or out of date."
			action={{ label: 'Back to Evenday', onPress: goBack }}
		/>
	);
}
