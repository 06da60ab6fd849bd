import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon, IconTile } from './icon';
import { Text } from './text';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 py-2.5';
const CHEVRON = <Icon as={ChevronRight} colorName="mutedForeground" size={20} />;

function RowContent({ icon, iconTone, title, titleTone, subtitle, value, children }) {
	return (
		<>
			{icon && <IconTile icon={icon} tone={iconTone} />}
			<View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
				<View className="shrink">
					<Text weight="medium" tone={titleTone}>
						{title}
					</Text>
					{!!subtitle && (
						<Text variant="caption" tone="muted">
							{subtitle}
						</Text>
					)}
				</View>
				{!!value && (
					<Text variant="secondary" tone="muted" className="shrink">
						{value}
					</Text>
				)}
			</View>
			{children}
		</>
	);
}

/** A row of a `RowCard` that is not pressable. `children` trail the text. */
export function Row(props) {
	return (
		<View className={ROW_CLASS_NAME}>
			<RowContent {...props} />
		</View>
	);
}

/**
 * A row that is one button. It ends in a chevron, unless `children` replace that. Other props,
 * such as `role` and `aria-expanded`, go to the `Pressable`.
 */
export function PressableRow({
	icon,
	iconTone,
	title,
	titleTone,
	subtitle,
	value,
	children = CHEVRON,
	...props
}) {
	return (
		<Pressable
			role="button"
			aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
			className={`${ROW_CLASS_NAME} active:opacity-60`}
			{...props}
		>
			<RowContent {...{ icon, iconTone, title, titleTone, subtitle, value, children }} />
		</Pressable>
	);
}
