import { useState } from 'react';
import { View } from 'react-native';

/** Keeps the greatest height that it has had, so that shorter content does not shift the screen. */
export function NonShrinkingView(props) {
	const [minHeight, setMinHeight] = useState(0);
	const handleLayout = (event) => setMinHeight(Math.floor(event.nativeEvent.layout.height));
	return <View onLayout={handleLayout} style={{ minHeight }} {...props} />;
}
