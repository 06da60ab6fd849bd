import MessageScreen from './MessageScreen';

export default function UpdateRequiredScreen() {
	return (
		<MessageScreen
			title="Please update Evenday"
			message="Your journal was saved by a newer version. It’s safe and unchanged, and will open once you update the app from your store."
		/>
	);
}
