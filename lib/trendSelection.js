import { MAX_SERIES_COUNT, SERIES_STYLES } from '@/constants/trendSeries';

import { rankSymptoms } from './scores';
import { hasTrendValues, listTrendValues } from './trends';

function listDefaultSymptomIds(symptoms, recentDayEntries) {
	const rankedSymptoms = rankSymptoms(recentDayEntries, symptoms).map(({ symptom }) => symptom);
	const activeSymptoms = symptoms.filter(({ active }) => active);
	return (rankedSymptoms.length > 0 ? rankedSymptoms : activeSymptoms).map(({ id }) => id);
}

/**
 * @param {object} options
 * @param {unknown} options.linkedId A route parameter. If it names a symptom, that one shows alone.
 * @param {string[] | null} options.storedIds The user's choice; null if there is none yet.
 * @param {object[]} options.symptoms Active and inactive.
 * @param {object[]} options.recentDayEntries They rank the symptoms when there is no choice, or
 * when every chosen symptom has been deleted.
 * @returns {string[]} At most `MAX_SERIES_COUNT` ids of existing symptoms.
 */
export function resolveSelectedIds({ linkedId, storedIds, symptoms, recentDayEntries }) {
	const isExistingId = (id) => symptoms.some((symptom) => symptom.id === id);
	if (isExistingId(linkedId)) return [linkedId];
	if (storedIds?.length === 0) return [];

	const chosenIds = storedIds?.filter(isExistingId) ?? [];
	const ids = chosenIds.length > 0 ? chosenIds : listDefaultSymptomIds(symptoms, recentDayEntries);
	return ids.slice(0, MAX_SERIES_COUNT);
}

/**
 * @param {string[]} selectedIds At most `MAX_SERIES_COUNT`.
 * @param {(string | null)[]} previousSlots An earlier result, or an empty array.
 * @returns {(string | null)[]} The symptom id that uses each of `SERIES_STYLES`. A symptom that is
 * still selected keeps its index, and a new one takes the first free index.
 */
export function assignStyleSlots(selectedIds, previousSlots) {
	const addedIds = selectedIds.filter((id) => !previousSlots.includes(id));
	return SERIES_STYLES.map((_, index) =>
		selectedIds.includes(previousSlots[index]) ? previousSlots[index] : (addedIds.shift() ?? null),
	);
}

/** @returns {object[]} The symptoms that are active, selected, or scored within `trend`. */
export function listSelectableSymptoms({ symptoms, selectedIds, trend }) {
	return symptoms.filter(
		({ id, active }) => active || selectedIds.includes(id) || (trend && hasTrendValues(trend, id)),
	);
}

/**
 * @returns {{ symptom: object, seriesStyle: object, values: (number | null)[] }[]} One series per
 * filled slot, with one value per interval of `trend`.
 */
export function listTrendSeries({ symptoms, styleSlots, trend }) {
	return SERIES_STYLES.flatMap((seriesStyle, index) => {
		const symptom = symptoms.find(({ id }) => id === styleSlots[index]);
		return symptom ? [{ symptom, seriesStyle, values: listTrendValues(trend, symptom.id) }] : [];
	});
}
