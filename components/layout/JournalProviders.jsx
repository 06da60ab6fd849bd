import { AppLockProvider } from '@/context/AppLockProvider';
import { DateProvider } from '@/context/DateProvider';
import { OverlayProvider } from '@/context/OverlayProvider';
import { QueryProvider } from '@/context/QueryProvider';
import { RepositoriesProvider } from '@/context/RepositoriesProvider';

import UpdateRequiredScreen from './UpdateRequiredScreen';

/** Opens the journal, and provides everything that the screens share. */
export default function JournalProviders({ children }) {
	return (
		<RepositoriesProvider newerVersionFallback={<UpdateRequiredScreen />}>
			<DateProvider>
				<QueryProvider>
					<AppLockProvider>
						<OverlayProvider>{children}</OverlayProvider>
					</AppLockProvider>
				</QueryProvider>
			</DateProvider>
		</RepositoriesProvider>
	);
}
