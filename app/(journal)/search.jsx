import { useDeferredValue, useState } from 'react';

import StackScreen from '@/components/layout/StackScreen';
import SearchField from '@/components/search/SearchField';
import SearchResultRow from '@/components/search/SearchResultRow';
import SearchStatus from '@/components/search/SearchStatus';
import { RowCardItem } from '@/components/ui/card';
import { useAllDayEntries } from '@/hooks/useJournalHistory';
import { searchNotes } from '@/lib/noteSearch';

export default function SearchScreen() {
	const dayEntries = useAllDayEntries();
	const [typedQuery, setTypedQuery] = useState('');
	// A keystroke is painted before its results are computed.
	const query = useDeferredValue(typedQuery);
	const results = searchNotes(dayEntries ?? [], query);

	const list = {
		data: results,
		keyExtractor: (dayEntry) => dayEntry.date,
		renderItem: ({ item, index }) => (
			<RowCardItem isFirst={index === 0} isLast={index === results.length - 1}>
				<SearchResultRow dayEntry={item} query={query} />
			</RowCardItem>
		),
	};

	return (
		<StackScreen title="Search notes" list={list}>
			<SearchField query={typedQuery} onChange={setTypedQuery} />
			<SearchStatus dayEntries={dayEntries} query={query} resultCount={results.length} />
		</StackScreen>
	);
}
