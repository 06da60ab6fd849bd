import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, TextInput as NativeTextInput, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { cn } from '@/lib/classNames';

import { MAX_FONT_SCALE, Text } from './text';

/** An unframed input in the app's type and colors. */
export function TextInput({ label, className, multiline = false, ...props }) {
	const colors = useColors();
	return (
		<NativeTextInput
			aria-label={label}
			multiline={multiline}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			placeholderTextColor={colors.mutedForeground}
			cursorColor={colors.primary}
			textAlignVertical={multiline ? 'top' : 'center'}
			// A line height misplaces the text of a single-line input on iOS.
			className={`font-sans-regular text-foreground ${multiline ? 'text-body' : 'text-[17px]'} ${className}`}
			{...props}
		/>
	);
}

/** Shows and announces `message`, if there is one. */
export function FieldError({ message }) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);

	if (!message) return null;
	return (
		<Text variant="secondary" tone="destructive">
			{message}
		</Text>
	);
}

/** A labelled input with its error beneath it. */
export function TextField({ label, errorMessage, ...props }) {
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View className="gap-2">
			<Text variant="secondary" weight="semibold" aria-hidden>
				{label}
			</Text>
			<TextInput
				label={label}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				className={cn(
					'rounded-2xl border-2 bg-card px-3.5 py-3',
					props.multiline ? 'min-h-28' : 'min-h-[52px]',
					isFocused ? 'border-primary' : 'border-border',
					errorMessage && 'border-destructive',
				)}
				{...props}
			/>
			<FieldError message={errorMessage} />
		</View>
	);
}

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export function ControlledTextField({ control, name, ...props }) {
	const { field, fieldState } = useController({ control, name });
	return (
		<TextField
			value={field.value}
			onChangeText={field.onChange}
			errorMessage={fieldState.error?.message}
			{...props}
		/>
	);
}
