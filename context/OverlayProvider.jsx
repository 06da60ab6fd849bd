import { useEffect, useId, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';

const [OverlayIdsContext, useOverlayIds] = createRequiredContext('OverlayProvider');
const [SetOverlayIdsContext, useSetOverlayIds] = createRequiredContext('OverlayProvider');

/**
 * Tracks the open sheets and dialogs, so that whatever they cover can be hidden from screen
 * readers. `aria-modal` does this on iOS only.
 */
export function OverlayProvider({ children }) {
	const [overlayIds, setOverlayIds] = useState([]);
	return (
		<SetOverlayIdsContext value={setOverlayIds}>
			<OverlayIdsContext value={overlayIds}>{children}</OverlayIdsContext>
		</SetOverlayIdsContext>
	);
}

export function useHasOpenOverlay() {
	return useOverlayIds().length > 0;
}

/** Registers the calling component as an overlay while it is mounted. */
export function useOverlayRegistration() {
	const id = useId();
	const overlayIds = useOverlayIds();
	const setOverlayIds = useSetOverlayIds();

	useEffect(() => {
		setOverlayIds((ids) => [...ids, id]);
		return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
	}, [id, setOverlayIds]);

	return { isCovered: overlayIds.includes(id) && overlayIds.at(-1) !== id };
}
