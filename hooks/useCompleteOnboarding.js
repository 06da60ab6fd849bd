import { useRepositories } from '@/context/RepositoriesProvider';

/** @returns {() => void} Records the acceptance, after which the root guard leaves Onboarding. */
export function useCompleteOnboarding() {
	const { settings } = useRepositories();
	return () => {
		const now = new Date().toISOString();
		settings.update({ onboardedAt: now, disclaimerAcceptedAt: now });
	};
}
