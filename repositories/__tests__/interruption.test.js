import { createFakeStorage } from '@/dev/fakeStorage';
import fixture from '@/test/fixtures/journal-v1.json';
import { loadFixture, openJournal, readJournal } from '@/test/openJournal';
import { dumpStorage } from '@/test/storedData';

const OPERATIONS = {
	'deleting a symptom': (journal) => journal.symptoms.remove(fixture.symptoms.at(-1).id),
	'deleting a factor': (journal) => journal.factors.remove(fixture.factors.at(-1).id),
	'deleting all data': (journal) => journal.deleteAllData(),
};

beforeEach(() => jest.useFakeTimers());

function relaunchJournal(storage) {
	storage.setWriteLimit(Infinity);
	return openJournal(storage);
}

/** @returns {object[]} The storage after `runOperation` was stopped at its second write, its third, and so on. */
function listInterruptedStorages(createStorage, runOperation) {
	const storages = [];
	for (let writeCount = 1; ; writeCount++) {
		const storage = createStorage();
		storage.setWriteLimit(writeCount);
		if (!runOperation(storage).faults.hasUnsavedChanges()) return storages;
		storages.push(storage);
	}
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
	const createStorage = () => loadFixture(fixture);
	function runOperation(storage) {
		const journal = openJournal(storage);
		operation(journal);
		return journal;
	}

	test('is completed by the next launch, wherever it was interrupted', () => {
		const expectedDump = dumpStorage(runOperation(createStorage()));
		const storages = listInterruptedStorages(createStorage, runOperation);
		expect(storages.length).toBeGreaterThan(3);
		for (const storage of storages)
			expect(dumpStorage(relaunchJournal(storage))).toEqual(expectedDump);
	});

	test('is completed by a retry after a full disk', () => {
		const storage = createStorage();
		storage.setDiskFull(true);
		const journal = runOperation(storage);
		storage.setDiskFull(false);
		journal.faults.retryWrites();
		expect(dumpStorage(journal)).toEqual(dumpStorage(runOperation(createStorage())));
	});
});

test('a first launch is completed by the next, wherever it was interrupted', () => {
	const storages = listInterruptedStorages(createFakeStorage, openJournal);
	expect(storages.length).toBeGreaterThan(3);
	for (const storage of storages) {
		expect(dumpStorage(relaunchJournal(storage))).toEqual(dumpStorage(openJournal()));
	}
});

test('deleting all data leaves nothing in memory', () => {
	const journal = openJournal(loadFixture(fixture));
	readJournal(journal);
	journal.deleteAllData();
	expect(readJournal(journal)).toEqual(readJournal(openJournal()));
});

test('deleting all data discards the edits that were waiting for a retry', () => {
	const journal = openJournal(loadFixture(fixture));
	journal.storage.setDiskFull(true);
	journal.dayEntries.setNote('2027-01-10', 'Unsaved');
	journal.storage.setDiskFull(false);
	journal.deleteAllData();
	expect(dumpStorage(journal)).toEqual(dumpStorage(openJournal()));
});

test('deleting all data overwrites the file between two clears', () => {
	const journal = openJournal(loadFixture(fixture));
	const calls = [];
	jest.spyOn(journal.storage, 'set').mockImplementation((key, text) => calls.push(text.length));
	const { clearAll } = journal.storage;
	jest.spyOn(journal.storage, 'clearAll').mockImplementation(() => {
		calls.push('clearAll');
		clearAll();
	});
	journal.deleteAllData();
	expect(calls.slice(0, 3)).toEqual(['clearAll', 65536, 'clearAll']);
});
