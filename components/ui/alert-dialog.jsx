import * as AlertDialogPrimitive from '@rn-primitives/alert-dialog';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayRegistration } from '@/context/OverlayProvider';

import { Button } from './button';
import { OverlayTitle } from './overlay-title';
import { Text } from './text';

// The root is an empty view, which must not add a gap to its parent's layout.
const ROOT_STYLE = { position: 'absolute' };
const CONTAINER_STYLE = { flex: 1 };

function DialogFrame({ children }) {
	const insets = useSafeAreaInsets();
	useOverlayRegistration();

	return (
		<Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
			<View className="absolute inset-0 bg-black/50" />
			<KeyboardAvoidingView behavior="padding" style={CONTAINER_STYLE}>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					style={{ marginTop: insets.top, marginBottom: insets.bottom }}
					contentContainerClassName="grow items-center justify-center p-5"
				>
					{children}
				</ScrollView>
			</KeyboardAvoidingView>
		</Animated.View>
	);
}

/**
 * Asks before something is lost; render it only while it is open. `description` names the loss,
 * and each button names its action. `children` go between the description and the buttons.
 */
export function AlertDialog({
	title,
	description,
	confirmLabel,
	cancelLabel,
	isConfirmDisabled = false,
	onConfirm,
	onCancel,
	children,
}) {
	function handleConfirm() {
		Keyboard.dismiss();
		onConfirm();
	}

	return (
		<AlertDialogPrimitive.Root open onOpenChange={onCancel} style={ROOT_STYLE}>
			<AlertDialogPrimitive.Portal>
				<DialogFrame>
					<AlertDialogPrimitive.Content className="w-full max-w-[420px] gap-3 rounded-[28px] bg-card p-5">
						<AlertDialogPrimitive.Title asChild>
							<OverlayTitle>{title}</OverlayTitle>
						</AlertDialogPrimitive.Title>
						<AlertDialogPrimitive.Description asChild>
							<Text variant="secondary" tone="muted">
								{description}
							</Text>
						</AlertDialogPrimitive.Description>
						{children}
						<Button
							variant="destructive"
							label={confirmLabel}
							isDisabled={isConfirmDisabled}
							onPress={handleConfirm}
							className="mt-1"
						/>
						<Button variant="secondary" label={cancelLabel} onPress={onCancel} />
					</AlertDialogPrimitive.Content>
				</DialogFrame>
			</AlertDialogPrimitive.Portal>
		</AlertDialogPrimitive.Root>
	);
}
