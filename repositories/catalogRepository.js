import { BUILT_IN_FACTORS, BUILT_IN_SYMPTOMS } from '@/constants/catalogs';
import { STORAGE_KEYS } from '@/constants/storage';
import { applyFactor, applyScores } from '@/lib/dayEntries';
import { catalogItemSchema, createCatalogFormSchema } from '@/schemas/catalogItem';

import { decodeList } from './decodeRecord';

const CATALOGS = {
	symptoms: {
		builtInItems: BUILT_IN_SYMPTOMS,
		isActiveByDefault: false,
		recoveredName: 'Recovered symptom',
		listReferencedIds: (dayEntry) => Object.keys(dayEntry.scores),
		removeReference: (dayEntry, id) => applyScores(dayEntry, { [id]: null }),
	},
	factors: {
		builtInItems: BUILT_IN_FACTORS,
		isActiveByDefault: true,
		recoveredName: 'Recovered trigger or habit',
		listReferencedIds: (dayEntry) => dayEntry.factorIds ?? [],
		removeReference: (dayEntry, id) => applyFactor(dayEntry, id, false),
	},
};

const assignSortOrder = (items) => items.map((item, sortOrder) => ({ ...item, sortOrder }));

/**
 * The ordered list of symptoms or of factors. Built-in items can only be deactivated and moved.
 *
 * @param {'symptoms' | 'factors'} catalogName
 */
export function createCatalogRepository(catalogName, { store, dayEntries, createId }) {
	const { builtInItems, isActiveByDefault, recoveredName, listReferencedIds, removeReference } =
		CATALOGS[catalogName];
	const key = STORAGE_KEYS[catalogName];

	/**
	 * Completes a new or damaged list with the built-in items, and with an item for every other id
	 * that the entries use, so that no score is left without a row. Linear in the history.
	 */
	function appendMissingItems(items) {
		const createdAt = new Date().toISOString();
		const isMissing = (id) => !items.some((item) => item.id === id);
		const usedIds = new Set(dayEntries.getAll().flatMap(listReferencedIds));
		const missingBuiltIns = builtInItems
			.filter(({ id }) => isMissing(id))
			.map((item) => ({
				...item,
				builtIn: true,
				active: isActiveByDefault || usedIds.has(item.id),
			}));
		const recoveredItems = [...usedIds]
			.filter((id) => isMissing(id) && !builtInItems.some((item) => item.id === id))
			.map((id, index) => ({
				id,
				name: `${recoveredName} ${index + 1}`,
				builtIn: false,
				active: true,
			}));
		const addedItems = [...missingBuiltIns, ...recoveredItems].map((item) => ({
			...item,
			createdAt,
		}));
		return assignSortOrder([...items, ...addedItems]);
	}

	function decodeCatalog(rawText) {
		const { value, isIntact } = decodeList(rawText, catalogItemSchema);
		const items = (value ?? []).sort((first, second) => first.sortOrder - second.sortOrder);
		return { value: isIntact ? items : appendMissingItems(items), isIntact };
	}

	const getAll = () => store.read(key, decodeCatalog);
	const saveAll = (items) => store.write([key, assignSortOrder(items)]);
	const updateItem = (id, fields) =>
		saveAll(getAll().map((item) => (item.id === id ? { ...item, ...fields } : item)));
	const findReferences = (id) =>
		dayEntries.findEntries(JSON.stringify(id), (dayEntry) =>
			listReferencedIds(dayEntry).includes(id),
		);

	function assertCustomItem(id) {
		if (!getAll().some((item) => item.id === id && !item.builtIn)) {
			throw new RangeError(`id must name a custom item of ${catalogName}; received ${id}.`);
		}
	}

	/** Idempotent, so that a launch can finish an interrupted deletion. */
	function completeDeletion(id) {
		dayEntries.saveEntries(findReferences(id).map((dayEntry) => removeReference(dayEntry, id)));
		saveAll(getAll().filter((item) => item.id !== id));
		store.write([STORAGE_KEYS.pendingDeletion, null]);
	}

	return {
		/** @returns {object[]} Active and inactive items, by `sortOrder`. */
		getAll,
		/** @returns {number} How many days have a score or a tag for `id`. */
		countReferences: (id) => findReferences(id).length,

		seedBuiltIns() {
			if (getAll() === null) saveAll(appendMissingItems([]));
		},

		/** @returns {string} The id of the new item, which is active and last. */
		add(inputName) {
			const { name } = createCatalogFormSchema(getAll()).parse({ name: inputName });
			const id = createId();
			const createdAt = new Date().toISOString();
			saveAll([...getAll(), { id, name, builtIn: false, active: true, createdAt }]);
			return id;
		},

		rename(id, name) {
			assertCustomItem(id);
			updateItem(id, createCatalogFormSchema(getAll(), id).parse({ name }));
		},

		setActive: (id, active) => updateItem(id, { active }),

		/** Moves item `id` to the position of item `targetId`. */
		moveItem(id, targetId) {
			const items = [...getAll()];
			const [index, targetIndex] = [id, targetId].map((itemId) =>
				items.findIndex((item) => item.id === itemId),
			);
			const [movedItem] = items.splice(index, 1);
			items.splice(targetIndex, 0, movedItem);
			saveAll(items);
		},

		/** Deletes the item, its scores or tags, and the entries that this leaves empty. */
		remove(id) {
			assertCustomItem(id);
			store.write([STORAGE_KEYS.pendingDeletion, { catalogName, id }]);
			completeDeletion(id);
		},

		completeDeletion,
	};
}
