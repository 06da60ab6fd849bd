import { cva } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MAX_FONT_SCALE, Text } from '@/components/ui/text';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { cn } from '@/lib/classNames';

import { PeriodMark, ScoreDot } from './DayMarks';

/** The window width at which two digits at normal text size just fit one of seven columns. */
const MIN_WINDOW_WIDTH = 195;

const cellVariants = cva('min-h-[46px] items-center justify-center rounded-[14px] border-[1.5px]', {
	variants: {
		fill: {
			none: 'bg-card',
			periodSurface: 'bg-period-surface',
			period: 'bg-period',
			primary: 'bg-primary',
		},
		isToday: { true: 'border-primary', false: 'border-transparent' },
	},
});

/**
 * @typedef {object} DayMarking
 * @property {'low' | 'mid' | 'high' | 'unscored' | null} [dot]
 * @property {boolean} [hasPeriod]
 * @property {'primary' | 'period'} [selectionTone] Set on a selected day.
 * @property {boolean} [isDisabled] By default, whether the day is in the future.
 * @property {string} [description] Announced after the date.
 */

/** The `dayComponent` of react-native-calendars. @param {{ marking?: DayMarking }} props */
export default function DayCell({ date: dateData, marking = {}, onPress }) {
	const { width: windowWidth } = useWindowDimensions();
	const today = useToday();
	const { formatDateWithWeekday } = useDateFormatter();
	const date = dateData.dateString;
	const { dot, hasPeriod, selectionTone, description } = marking;
	const isDisabled = marking.isDisabled ?? date > today;
	const isToday = date === today;
	const isSelected = selectionTone !== undefined;
	const fill = selectionTone ?? (hasPeriod ? 'periodSurface' : 'none');

	return (
		<Pressable
			role="button"
			aria-label={[formatDateWithWeekday(date), description].filter(Boolean).join(', ')}
			aria-selected={isSelected}
			accessibilityHint={isToday ? 'Today' : undefined}
			disabled={isDisabled}
			onPress={() => onPress(dateData)}
			className={cn('w-full p-px active:opacity-60', isDisabled && !hasPeriod && 'opacity-40')}
		>
			<View className={cellVariants({ fill, isToday })}>
				<Text
					weight={isToday || isSelected ? 'semibold' : 'regular'}
					tone={isSelected ? 'onPrimary' : 'default'}
					numberOfLines={1}
					maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, windowWidth / MIN_WINDOW_WIDTH)}
					className="self-stretch text-center"
				>
					{dateData.day}
				</Text>
				<View className="h-4 flex-row items-center gap-0.5">
					{dot && <ScoreDot dot={dot} />}
					{hasPeriod && <PeriodMark />}
					{isSelected && <Icon as={Check} colorName="primaryForeground" size={14} />}
				</View>
			</View>
		</Pressable>
	);
}
