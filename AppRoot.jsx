import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from '@/context/ServicesProvider';

const routeContext = require.context('./app', true, /\.jsx$/);

/** The root that both entry points register. They differ only in `services`. */
export default function AppRoot({ services }) {
	return (
		<ServicesProvider services={services}>
			<ExpoRoot context={routeContext} />
		</ServicesProvider>
	);
}
