import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import DateSelectionCalendar from '@/components/calendar/DateSelectionCalendar';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { useDateFormatter, useToday } from '@/context/DateProvider';

/** The `date` field of a react-hook-form `control`: a row that expands into a calendar. */
export default function EventDateField({ control }) {
	const today = useToday();
	const { formatDateWithWeekday } = useDateFormatter();
	const { field, fieldState } = useController({ control, name: 'date' });
	const [isExpanded, setIsExpanded] = useState(false);
	const dateText = field.value === today ? 'Today' : formatDateWithWeekday(field.value);

	function toggleCalendar() {
		Keyboard.dismiss();
		setIsExpanded(!isExpanded);
	}

	function selectDate(date) {
		field.onChange(date);
		setIsExpanded(false);
	}

	return (
		<View className="gap-2">
			<Text variant="secondary" weight="semibold" aria-hidden>
				Date
			</Text>
			<RowCard>
				<PressableRow
					icon={Calendar}
					title={dateText}
					aria-label={`Date, ${dateText}`}
					aria-expanded={isExpanded}
					onPress={toggleCalendar}
				>
					<Icon as={isExpanded ? ChevronUp : ChevronDown} colorName="mutedForeground" size={20} />
				</PressableRow>
			</RowCard>
			{isExpanded && (
				<DateSelectionCalendar
					selectedDates={[field.value]}
					initialDate={field.value < today ? field.value : today}
					onDatePress={selectDate}
				/>
			)}
			<FieldError message={fieldState.error?.message} />
		</View>
	);
}
