import { Platform, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/ServicesProvider';

/** Five labels share the width, so they cannot grow as far as other text. */
const MAX_LABEL_FONT_SCALE = 1.15;

/** iOS has no trait for a tab list or a tab; it announces the children of a tab bar as tabs. */
const ROW_ROLE = Platform.select({ ios: 'tabbar', default: 'tablist' });

/** The `tabBar` of the tab navigator. Each screen's options give its `title` and `icon`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
	const { haptics } = useServices();

	function selectTab(route, isSelected) {
		navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
		if (isSelected) return;
		haptics.playTick();
		navigation.navigate(route.name, route.params);
	}

	return (
		<View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
			<View
				accessibilityRole={ROW_ROLE}
				collapsable={false}
				className="w-full max-w-content flex-row self-center"
			>
				{state.routes.map((route, index) => {
					const { title, icon } = descriptors[route.key].options;
					const isSelected = index === state.index;
					return (
						<Pressable
							key={route.key}
							role="tab"
							aria-label={title}
							aria-selected={isSelected}
							accessibilityShowsLargeContentViewer
							accessibilityLargeContentTitle={title}
							onPress={() => selectTab(route, isSelected)}
							className="flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-60"
						>
							<Icon as={icon} size={24} colorName={isSelected ? 'primary' : 'mutedForeground'} />
							<Text
								variant="caption"
								weight={isSelected ? 'semibold' : 'regular'}
								tone={isSelected ? 'primary' : 'muted'}
								maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
							>
								{title}
							</Text>
						</Pressable>
					);
				})}
			</View>
		</View>
	);
}
