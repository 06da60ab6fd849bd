import { router } from 'expo-router';

import { EmptyState, LoadingState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { foldQuery } from '@/lib/noteSearch';
import { formatCount } from '@/lib/text';

/** The number of results, or the reason for having none. `dayEntries` is null while it loads. */
export default function SearchStatus({ dayEntries, query, resultCount }) {
	if (dayEntries === null) return <LoadingState message="Opening your notes…" />;

	if (resultCount > 0) {
		return (
			<Text variant="secondary" tone="muted" aria-live="polite" className="px-1">
				{formatCount(resultCount, 'note')} found
			</Text>
		);
	}

	if (!dayEntries.some((dayEntry) => dayEntry.note !== '')) {
		return (
			<EmptyState
				title="No notes yet"
				message="Add a few words to any day, and you can find them here."
				action={{ label: 'Write today’s note', onPress: () => router.dismissTo('/') }}
			/>
		);
	}

	if (foldQuery(query) === '') {
		return (
			<EmptyState
				title="Find any day by its note"
				message="Try a word like “sleep” or “doctor”. Capitals and accents don’t matter."
			/>
		);
	}

	return (
		<EmptyState
			title="No notes match"
			message={`None of your notes has “${query.trim()}”. Try fewer words, or part of a word.`}
		/>
	);
}
