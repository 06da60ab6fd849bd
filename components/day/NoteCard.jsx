import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { FieldError, TextInput } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useDayEntryActions, useDayEntryValue } from '@/hooks/useDayEntry';
import { formatNumber, isBlank, truncateInsertion } from '@/lib/text';

import SaveStatus from './SaveStatus';

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH - 200;
const TRUNCATION_MESSAGE = `A note holds ${formatNumber(MAX_NOTE_LENGTH)} characters, so the rest wasn’t added.`;

/** `onActivity` fires when the field gains focus, and at each keystroke. */
export default function NoteCard({ date, isToday, isReadOnly, onActivity, onBlur }) {
	const { setNote } = useDayEntryActions(date);
	const storedNote = useDayEntryValue(date, (dayEntry) => dayEntry?.note ?? '');
	// A blank note is stored as empty, but the field must keep showing what was typed.
	const [blankText, setBlankText] = useState('');
	const [wasTruncated, setWasTruncated] = useState(false);
	const text = storedNote || blankText;

	function handleChangeText(typedText) {
		const nextText = truncateInsertion(text, typedText, MAX_NOTE_LENGTH);
		onActivity?.();
		setNote(nextText);
		setBlankText(isBlank(nextText) ? nextText : '');
		setWasTruncated(nextText !== typedText);
	}

	return (
		<Card className="gap-1">
			<View className="flex-row items-center justify-between gap-3">
				<Text role="heading" weight="semibold">
					Note
				</Text>
				<SaveStatus date={date} />
			</View>
			<TextInput
				label="Note"
				placeholder={`Anything to remember about ${isToday ? 'today' : 'this day'}?`}
				value={text}
				multiline
				// The field grows with its text, so that the screen scrolls the caret into view.
				scrollEnabled={false}
				readOnly={isReadOnly}
				onChangeText={handleChangeText}
				onFocus={onActivity}
				onBlur={onBlur}
				className="min-h-20 px-0 py-1"
			/>
			{text.length >= COUNTER_THRESHOLD && (
				<>
					<Text variant="caption" tone="muted" className="text-right">
						{formatNumber(text.length)} / {formatNumber(MAX_NOTE_LENGTH)}
					</Text>
					<FieldError message={wasTruncated ? TRUNCATION_MESSAGE : undefined} />
				</>
			)}
		</Card>
	);
}
