import { FutureDateError } from '@/repositories/dayEntryRepository';

import { useShowToast } from './useShowToast';

/**
 * A time-zone change can put a day in the future before the screen has noticed.
 *
 * @returns {(edit: () => void) => void} Runs `edit`, and shows `message` if its date is refused.
 */
export function useFutureDateGuard(message) {
	const showToast = useShowToast();

	return function applyEdit(edit) {
		try {
			edit();
		} catch (error) {
			if (!(error instanceof FutureDateError)) throw error;
			showToast(message, { tone: 'error' });
		}
	};
}
