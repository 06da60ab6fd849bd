import * as fc from 'fast-check';

import { createAppointmentSummary, getAppointmentEntryRange } from '@/lib/appointmentSummary';
import { addDays } from '@/lib/dates';
import { assertProperty } from '@/test/assertProperty';

const TODAY = '2027-01-14';
const SYMPTOMS = [
	{ id: 'fatigue', sortOrder: 0 },
	{ id: 'anxiety', sortOrder: 1 },
];

const createEntry = (date, fatigue) => ({ date, period: false, scores: { fatigue } });

function summarizeJournal({ dayEntries = [], timelineEvents = [], weekCount = 4 }) {
	const { startDate, endDate } = getAppointmentEntryRange(TODAY, weekCount);
	return createAppointmentSummary({
		dayEntries: dayEntries.filter(({ date }) => startDate <= date && date <= endDate),
		symptoms: SYMPTOMS,
		timelineEvents,
		today: TODAY,
		weekCount,
	});
}

const weekCountArbitrary = fc.constantFrom(4, 12, 26);
const dayEntriesArbitrary = fc
	.uniqueArray(fc.tuple(fc.integer({ min: -300, max: 1 }), fc.integer({ min: 0, max: 10 })), {
		selector: ([offset]) => offset,
		size: 'medium',
	})
	.map((pairs) =>
		pairs
			.sort(([first], [second]) => first - second)
			.map(([offset, score]) => createEntry(addDays(TODAY, offset), score)),
	);

test('the range runs from a Monday to today', () => {
	expect(summarizeJournal({ weekCount: 12 })).toMatchObject({
		range: { startDate: '2026-10-26', endDate: TODAY },
		dayCount: 81,
	});
});

test('a day before the range is not counted as logged', () => {
	const dayEntries = [createEntry('2026-12-20', 5), createEntry('2026-12-21', 5)];
	expect(summarizeJournal({ dayEntries }).loggedDayCount).toBe(1);
});

test('a score of 7 is high and a score of 6 is not', () => {
	const dayEntries = [createEntry('2027-01-12', 6), createEntry('2027-01-13', 7)];
	expect(summarizeJournal({ dayEntries }).symptomSummaries).toMatchObject([
		{ meanScore: 6.5, highDayCount: 1, scoredDayCount: 2 },
	]);
});

test('a week without scores is a gap, and a week of zeros is not', () => {
	const dayEntries = [createEntry('2026-12-21', 0), createEntry(TODAY, 8)];
	expect(summarizeJournal({ dayEntries }).symptomSummaries[0].weeklyMeans).toEqual([
		0,
		null,
		null,
		8,
	]);
});

test('the three latest events before the range are kept, newest first', () => {
	const timelineEvents = ['2020', '2021', '2022', '2023'].map((id) => ({
		id,
		date: `${id}-01-01`,
	}));
	const { events } = summarizeJournal({ timelineEvents });
	expect(events.map((event) => event.id)).toEqual(['2023', '2022', '2021']);
});

test('a symptom’s scored days are the logged days that score it', () => {
	assertProperty(
		fc.property(dayEntriesArbitrary, weekCountArbitrary, (dayEntries, weekCount) => {
			const { symptomSummaries, loggedDayCount } = summarizeJournal({ dayEntries, weekCount });
			expect(symptomSummaries[0]?.scoredDayCount ?? 0).toBe(loggedDayCount);
		}),
	);
});
