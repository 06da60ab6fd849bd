import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

/**
 * One page of a calendar, under its title and two arrows. A horizontal swipe acts as an arrow.
 *
 * @param {object} props
 * @param {string} props.unit Completes the arrows' labels, as in "Previous month".
 * @param {(offset: number) => string} props.getTitle The title of the page `offset` pages ahead.
 * @param {(offset: -1 | 1) => void} props.onMove
 */
export default function CalendarPager({
	unit,
	getTitle,
	titleHint,
	hasNextPage,
	onMove,
	onTitlePress,
	children,
}) {
	const title = getTitle(0);

	function movePage(offset) {
		if (offset > 0 && !hasNextPage) return;
		onMove(offset);
		AccessibilityInfo.announceForAccessibility(getTitle(offset));
	}

	const swipeGesture = Gesture.Pan()
		.withTestId(`${unit} swipe`)
		.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
		.failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
		.onEnd(({ translationX }, isSuccessful) => {
			if (isSuccessful && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
				scheduleOnRN(movePage, translationX < 0 ? 1 : -1);
			}
		});

	return (
		<View>
			<View className="flex-row items-center justify-between">
				<IconButton
					label={`Previous ${unit}`}
					icon={ChevronLeft}
					colorName="primary"
					onPress={() => movePage(-1)}
				/>
				<Pressable
					role="button"
					aria-label={title}
					accessibilityHint={titleHint}
					onPress={onTitlePress}
					className="-mx-1 min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
				>
					<Text variant="heading" className="shrink text-center">
						{title}
					</Text>
					<Icon as={ChevronDown} colorName="primary" size={18} />
				</Pressable>
				<IconButton
					label={`Next ${unit}`}
					icon={ChevronRight}
					colorName={hasNextPage ? 'primary' : 'mutedForeground'}
					isDisabled={!hasNextPage}
					onPress={() => movePage(1)}
				/>
			</View>
			<GestureDetector gesture={swipeGesture} touchAction="pan-y">
				<View collapsable={false}>{children}</View>
			</GestureDetector>
		</View>
	);
}
