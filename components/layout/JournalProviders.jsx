import { AppLockProvider } from '@/context/AppLockProvider';
import { DateProvider } from '@/context/DateProvider';
import { OverlayProvider } from '@/context/OverlayProvider';
import { QueryProvider } from '@/context/QueryProvider';
import { ReminderProvider } from '@/context/ReminderProvider';
import { RepositoriesProvider } from '@/context/RepositoriesProvider';

/** Opens the journal, and provides everything that the screens share. */
export default function JournalProviders({ newerVersionFallback, children }) {
	return (
		<RepositoriesProvider newerVersionFallback={newerVersionFallback}>
			<DateProvider>
				<QueryProvider>
					<AppLockProvider>
						<ReminderProvider>
							<OverlayProvider>{children}</OverlayProvider>
						</ReminderProvider>
					</AppLockProvider>
				</QueryProvider>
			</DateProvider>
		</RepositoriesProvider>
	);
}
