import { ColorSchemeProvider } from '@/context/ColorSchemeProvider';

import MessageScreen from './MessageScreen';

/** The root error boundary. It never shows the error, whose message could quote an entry. */
export default function ErrorScreen({ retry }) {
	return (
		<ColorSchemeProvider>
			<MessageScreen
				title="Something went wrong"
				message="Everything you’ve saved is still on this phone. Try again, or close and reopen Evenday."
				action={{ label: 'Try again', onPress: retry }}
			/>
		</ColorSchemeProvider>
	);
}
