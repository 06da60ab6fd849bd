import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { FieldError, TextInput } from '@/components/ui/text-field';
import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { truncateInsertion } from '@/lib/text';

const TRUNCATION_MESSAGE = `A search holds ${MAX_QUERY_LENGTH} characters, so the rest wasn’t added.`;

export default function SearchField({ query, onChange }) {
	const [wasTruncated, setWasTruncated] = useState(false);

	function handleChangeText(typedText) {
		const nextQuery = truncateInsertion(query, typedText, MAX_QUERY_LENGTH);
		setWasTruncated(nextQuery !== typedText);
		onChange(nextQuery);
	}

	return (
		<View className="gap-2">
			<View className="flex-row items-center gap-2.5 rounded-[27px] border border-border bg-card pl-4 pr-1">
				<Icon as={Search} colorName="mutedForeground" size={20} />
				<TextInput
					label="Search your notes"
					placeholder="A word or phrase"
					value={query}
					autoFocus
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					onChangeText={handleChangeText}
					className="min-h-[52px] min-w-0 flex-1 px-0 py-2"
				/>
				{query !== '' && (
					<IconButton
						label="Clear search"
						icon={X}
						colorName="mutedForeground"
						onPress={() => handleChangeText('')}
					/>
				)}
			</View>
			<FieldError message={wasTruncated ? TRUNCATION_MESSAGE : undefined} />
		</View>
	);
}
