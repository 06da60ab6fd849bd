import { useState } from 'react';

import { useRepositories } from '@/context/RepositoriesProvider';
import { addDays } from '@/lib/dates';
import { getCopiedScores, getUndoScores, getZeroScores } from '@/lib/dayEntries';

import { useCatalog } from './useCatalog';
import { useDayEntryActions } from './useDayEntry';
import { useRepositoryValue } from './useRepositoryValue';

const hasKeys = (scores) => Object.keys(scores).length > 0;

/**
 * The two one-tap fills of unset sliders, and the undo of the latest one. Each `can…` flag says
 * whether its action would change something.
 */
export function useQuickFill(date) {
	const { dayEntries } = useRepositories();
	const { setScores } = useDayEntryActions(date);
	const symptoms = useCatalog('symptoms');
	const [filledScores, setFilledScores] = useState({});

	const previousDate = addDays(date, -1);
	const getCopies = () =>
		getCopiedScores(dayEntries.get(date), dayEntries.get(previousDate), symptoms);
	const getZeros = () => getZeroScores(dayEntries.get(date), symptoms);
	const getRemovals = () => getUndoScores(dayEntries.get(date), filledScores);

	const canCopy = useRepositoryValue(() => hasKeys(getCopies()));
	const canSetZeros = useRepositoryValue(() => hasKeys(getZeros()));
	const canUndo = useRepositoryValue(() => hasKeys(getRemovals()));

	function fillScores(scores) {
		setScores(scores);
		setFilledScores(scores);
	}

	function undoFill() {
		setScores(getRemovals());
		setFilledScores({});
	}

	return {
		canCopy,
		canSetZeros,
		canUndo,
		copyScores: () => fillScores(getCopies()),
		setZeros: () => fillScores(getZeros()),
		undoFill,
	};
}
