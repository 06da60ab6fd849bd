import { createDateFormatter } from '@/lib/dateFormatter';
import { findEasiestDay, findHighestSymptom, listPatternCards } from '@/lib/patternCards';

const symptoms = [
	{ id: 'flashes', name: 'Hot flashes', active: true },
	{ id: 'fog', name: 'Brain fog', active: false },
];

function listCards(...patterns) {
	return listPatternCards({
		patterns: patterns.map((pattern) => ({ symptomId: 'flashes', difference: 2, ...pattern })),
		symptoms,
		factors: [
			{ id: 'room', name: 'Warm room', active: true },
			{ id: 'sugar', name: 'Sugar', active: false },
		],
		timelineEvents: [{ id: 'patch', title: 'Started HRT patch' }],
		dateFormatter: createDateFormatter({ today: '2027-06-01', isMonthFirst: false }),
	});
}

const listEntries = (...scoresByDay) =>
	scoresByDay.map((scores, index) => ({ date: `2027-01-1${index}`, scores }));

test.each([
	[{ type: 'period' }, 'Hot flashes scored higher on period days'],
	[{ type: 'beforePeriod' }, 'Hot flashes scored higher in the 5 days before a period'],
	[{ type: 'weekend' }, 'Hot flashes scored higher on weekends'],
	[
		{ type: 'factor', factorId: 'room' },
		'Hot flashes scored higher on days you logged “Warm room”',
	],
	[{ type: 'relax', difference: -1 }, 'Hot flashes scored lower on days with a Relax session'],
	[{ type: 'event', eventId: 'patch' }, 'Hot flashes scored higher after “Started HRT patch”'],
	[{ type: 'trend', splitDate: '2027-03-08' }, 'Hot flashes scored higher from 8 March on'],
])('%j reads %p', (pattern, expectedSentence) => {
	expect(listCards(pattern)[0].sentence).toBe(expectedSentence);
});

test.each([
	{ type: 'period', symptomId: 'deleted' },
	{ type: 'factor', factorId: 'deleted' },
	{ type: 'event', eventId: 'deleted' },
])('%j has no card', (pattern) => {
	expect(listCards(pattern)).toEqual([]);
});

test('cards about inactive items are labelled and come last', () => {
	const cards = listCards(
		{ type: 'factor', symptomId: 'fog', factorId: 'sugar' },
		{ type: 'weekend' },
	);
	expect(cards.map((card) => card.inactiveLabel)).toEqual([null, 'Inactive: Brain fog and Sugar']);
});

test('the easiest day is the latest with the lowest mean', () => {
	const dayEntries = listEntries({ fog: 2 }, { fog: 1, flashes: 3 }, { fog: 7 }, {});
	expect(findEasiestDay(dayEntries)).toEqual({ date: '2027-01-11', meanScore: 2 });
});

test('equal days have no easiest one', () => {
	expect(findEasiestDay(listEntries({ fog: 2 }, { fog: 2 }))).toBeNull();
});

test('scores of 0 have no highest symptom', () => {
	expect(findHighestSymptom(listEntries({ fog: 0 }), symptoms)).toBeNull();
});
