/** The part of MMKV's interface that the app uses, over a Map. */
export function createMemoryStorage() {
	const textsByKey = new Map();
	return {
		getString: (key) => textsByKey.get(key),
		getAllKeys: () => [...textsByKey.keys()],
		set: (key, value) => textsByKey.set(key, String(value)),
		remove: (key) => textsByKey.delete(key),
		clearAll: () => textsByKey.clear(),
	};
}

/** Adds write faults to `backingStorage`. As in MMKV, a failed write changes nothing. */
export function createFakeStorage(backingStorage = createMemoryStorage()) {
	let isDiskFull = false;
	let remainingWriteCount = Infinity;

	function consumeWrite() {
		if (remainingWriteCount === 0) throw new Error('The fake storage reached its write limit.');
		remainingWriteCount--;
	}

	return {
		getString: (key) => backingStorage.getString(key),
		getAllKeys: () => backingStorage.getAllKeys(),
		set(key, value) {
			if (isDiskFull) throw new Error(`The fake disk is full; cannot set ${key}.`);
			consumeWrite();
			backingStorage.set(key, value);
		},
		remove(key) {
			if (isDiskFull) return false;
			consumeWrite();
			return backingStorage.remove(key);
		},
		clearAll() {
			consumeWrite();
			backingStorage.clearAll();
		},

		setDiskFull(isFull) {
			isDiskFull = isFull;
		},
		/** Fails every write after the next `writeCount`, as if the process had been killed. */
		setWriteLimit(writeCount) {
			remainingWriteCount = writeCount;
		},
	};
}
