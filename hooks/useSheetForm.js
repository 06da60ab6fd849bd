import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useFormState } from 'react-hook-form';

/**
 * The form of a sheet. `submitForm` validates against `schema`, then calls `onSave` with the parsed
 * values, at most once: validation is asynchronous, so a double tap could otherwise save twice.
 */
export function useSheetForm({ schema, defaultValues, onSave }) {
	const { control, handleSubmit, setValue } = useForm({
		defaultValues,
		resolver: zodResolver(schema),
	});
	const { isDirty } = useFormState({ control });
	const hasSavedRef = useRef(false);

	function saveOnce(values) {
		if (hasSavedRef.current) return;
		hasSavedRef.current = true;
		onSave(values);
	}

	return { control, isDirty, setValue, submitForm: () => handleSubmit(saveOnce)() };
}
