/**
 * Runs storage writes synchronously and in order. A write that throws, as on a full disk, stays
 * at the head of the queue with everything after it, so a multi-key operation is never reordered.
 */
export function createWriteQueue() {
	let pendingWrites = [];

	return {
		/** @param {string | null} key Consecutive writes of one key collapse into the last. */
		enqueue(key, execute) {
			if (key !== null && pendingWrites.at(-1)?.key === key) pendingWrites.pop();
			pendingWrites.push({ key, execute });
		},

		flush() {
			let completedCount = 0;
			try {
				for (const { execute } of pendingWrites) {
					execute();
					completedCount++;
				}
			} catch {
				// The failure is reported through `hasPendingWrites`; the next flush retries it.
			}
			pendingWrites = pendingWrites.slice(completedCount);
		},

		hasPendingWrites: () => pendingWrites.length > 0,

		clear() {
			pendingWrites = [];
		},
	};
}
