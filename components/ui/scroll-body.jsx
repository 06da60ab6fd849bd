import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

/** The space kept between the caret and the keyboard or footer. */
const CARET_MARGIN = 48;

/**
 * A centered, scrolling column of cards with an optional pinned `footer`. The caret and the footer
 * stay above the keyboard. `bottomInset` is the height to keep clear at the bottom edge.
 */
export function ScrollBody({ ref, footer, bottomInset, children }) {
	const [footerHeight, setFooterHeight] = useState(0);

	return (
		<>
			<KeyboardAwareScrollView
				ref={ref}
				bottomOffset={footerHeight + CARET_MARGIN}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				style={{ flex: 1 }}
				contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
			>
				<View className="w-full max-w-content grow gap-3 self-center px-4 pb-4 pt-2">
					{children}
				</View>
			</KeyboardAwareScrollView>
			{footer && (
				<KeyboardStickyView offset={{ opened: bottomInset }}>
					<View className="bg-background" style={{ paddingBottom: bottomInset }}>
						<View
							onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
							className="w-full max-w-content gap-2 self-center px-4 pb-3 pt-2"
						>
							{footer}
						</View>
					</View>
				</KeyboardStickyView>
			)}
		</>
	);
}
