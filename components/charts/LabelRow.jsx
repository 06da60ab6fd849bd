import { View } from 'react-native';

/** How far a label may reach past the plot's right edge, into the padding of its card. */
const MAX_OVERHANG = 14;

/**
 * Centers each of `labels` on its `x`. They stay in the flow, so that the row grows with its text.
 *
 * @param {{ labels: { x: number, text: string }[], renderLabel: (text: string) => object }} props
 */
export default function LabelRow({ labels, labelWidth, plotWidth, renderLabel }) {
	const maxLeft = plotWidth + MAX_OVERHANG - labelWidth;
	return (
		<View className="flex-row">
			{labels.map(({ x, text }) => (
				<View
					key={x}
					className="items-center"
					style={{
						width: labelWidth,
						marginRight: -labelWidth,
						left: Math.min(x - labelWidth / 2, maxLeft),
					}}
				>
					{renderLabel(text)}
				</View>
			))}
		</View>
	);
}
