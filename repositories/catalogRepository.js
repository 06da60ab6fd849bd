import { BUILT_IN_FACTORS, BUILT_IN_SYMPTOMS } from '@/constants/catalogs';
import { STORAGE_KEYS } from '@/constants/storage';
import { applyFactor, applyScores, hasFactor, hasScore } from '@/lib/dayEntries';
import { catalogItemSchema, createCatalogFormSchema } from '@/schemas/catalogItem';

import { decodeList } from './decodeRecord';

const CATALOGS = {
	symptoms: {
		builtInItems: BUILT_IN_SYMPTOMS,
		isActiveByDefault: false,
		isReferenced: hasScore,
		removeReference: (dayEntry, id) => applyScores(dayEntry, { [id]: null }),
	},
	factors: {
		builtInItems: BUILT_IN_FACTORS,
		isActiveByDefault: true,
		isReferenced: hasFactor,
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
	const { builtInItems, isActiveByDefault, isReferenced, removeReference } = CATALOGS[catalogName];
	const key = STORAGE_KEYS[catalogName];

	function appendMissingBuiltIns(items) {
		const createdAt = new Date().toISOString();
		const missingItems = builtInItems
			.filter(({ id }) => !items.some((item) => item.id === id))
			.map((item) => ({ ...item, builtIn: true, active: isActiveByDefault, createdAt }));
		return assignSortOrder([...items, ...missingItems]);
	}

	function decodeCatalog(rawText) {
		const { value, isIntact } = decodeList(rawText, catalogItemSchema);
		const items = (value ?? []).sort((first, second) => first.sortOrder - second.sortOrder);
		return { value: appendMissingBuiltIns(items), isIntact };
	}

	const getAll = () => store.read(key, decodeCatalog);
	const saveAll = (items) => store.write([key, assignSortOrder(items)]);
	const updateItem = (id, fields) =>
		saveAll(getAll().map((item) => (item.id === id ? { ...item, ...fields } : item)));
	const findReferences = (id) =>
		dayEntries.findEntries(JSON.stringify(id), (dayEntry) => isReferenced(dayEntry, id));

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
			if (getAll() === null) saveAll(appendMissingBuiltIns([]));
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

		/** Exchanges the positions of two items. */
		swap(firstId, secondId) {
			const items = [...getAll()];
			const firstIndex = items.findIndex((item) => item.id === firstId);
			const secondIndex = items.findIndex((item) => item.id === secondId);
			[items[firstIndex], items[secondIndex]] = [items[secondIndex], items[firstIndex]];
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
