import { decodeList } from './decodeRecord';

const NO_ITEMS = [];

/**
 * A short list of user-written items under one key: timeline events or appointment questions.
 *
 * @param {object} options
 * @param {(otherItems: object[]) => import('zod').ZodType} options.createFormSchema
 * @param {(first: object, second: object) => number} [options.compareItems] The stored order;
 * insertion order if omitted.
 */
export function createListRepository({
	store,
	createId,
	key,
	itemSchema,
	createFormSchema,
	compareItems = () => 0,
}) {
	const getAll = () => store.read(key, (rawText) => decodeList(rawText, itemSchema)) ?? NO_ITEMS;
	const getOtherItems = (id) => getAll().filter((item) => item.id !== id);
	const parseItem = (id, fields) => ({ id, ...createFormSchema(getOtherItems(id)).parse(fields) });
	const saveAll = (items) => store.write([key, items.sort(compareItems)]);

	return {
		getAll,

		/** @returns {string} The id of the new item. */
		add(fields) {
			const newItem = parseItem(createId(), fields);
			saveAll([...getAll(), newItem]);
			return newItem.id;
		},

		update(id, fields) {
			const updatedItem = parseItem(id, fields);
			saveAll(getAll().map((item) => (item.id === id ? updatedItem : item)));
		},

		remove: (id) => saveAll(getOtherItems(id)),
	};
}
