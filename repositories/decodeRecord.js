// A decoder turns stored text into `{ value, isIntact }`. `value` is null if nothing is readable.

function parseJson(rawText) {
	try {
		return JSON.parse(rawText);
	} catch {
		return undefined;
	}
}

/** Decodes one record that must match `schema` as a whole. */
export function decodeRecord(rawText, schema) {
	const { success, data } = schema.safeParse(parseJson(rawText));
	return { value: success ? data : null, isIntact: success };
}

/** @returns {object} The fields of a stored object that match their part of `objectSchema`. */
export function decodeValidFields(rawText, objectSchema) {
	const isValidField = ([name, value]) =>
		Object.keys(objectSchema.shape).includes(name) &&
		objectSchema.shape[name].safeParse(value).success;
	return Object.fromEntries(Object.entries(parseJson(rawText) ?? {}).filter(isValidField));
}

/** Decodes an array and keeps the items that match `itemSchema`. */
export function decodeList(rawText, itemSchema) {
	const items = parseJson(rawText);
	if (!Array.isArray(items)) return { value: null, isIntact: false };

	const validItems = items
		.map((item) => itemSchema.safeParse(item))
		.filter((result) => result.success)
		.map((result) => result.data);
	return { value: validItems, isIntact: validItems.length === items.length };
}
