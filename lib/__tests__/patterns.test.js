import { addDays, getWeekdayIndex } from '@/lib/dates';
import { countDaysUntilPatterns, findPatterns, getPatternRange } from '@/lib/patterns';

// A Sunday, so the range is exactly 182 days. Day 0 is Monday 2026-07-20.
const TODAY = '2027-01-17';
const START_DATE = '2026-07-20';

const getDate = (dayIndex) => addDays(START_DATE, dayIndex);
const isWeekend = (dayIndex) => getWeekdayIndex(getDate(dayIndex)) >= 5;
const isPeriodDay = (dayIndex) => dayIndex % 30 >= 10 && dayIndex % 30 < 15;
const isEveryFifthDay = (dayIndex) => dayIndex % 5 === 0;
const createEvent = (id, dayIndex) => ({ id, date: getDate(dayIndex), title: id, note: '' });
const listTypes = (patterns) => patterns.map(({ type }) => type);

/** `describeDay(dayIndex)` returns the `fatigue` score and any other fields of that day. */
function createEntries(describeDay, { firstIndex = 0, dayCount = 182 - firstIndex } = {}) {
	return Array.from({ length: dayCount }, (_, offset) => {
		const { score, ...fields } = describeDay(firstIndex + offset);
		const date = getDate(firstIndex + offset);
		return { id: date, date, note: '', period: false, scores: { fatigue: score }, ...fields };
	});
}

function findPatternsIn(describeDay, journal = {}) {
	return findPatterns({ dayEntries: createEntries(describeDay), today: TODAY, ...journal });
}

describe('getPatternRange', () => {
	it('starts on the Monday 25 weeks before the current week', () => {
		expect(getPatternRange('2027-01-14')).toEqual({ startDate: START_DATE, endDate: '2027-01-14' });
	});
});

describe('findPatterns types', () => {
	it('compares weekends with weekdays', () => {
		expect(findPatternsIn((day) => ({ score: isWeekend(day) ? 6 : 3 }))).toEqual([
			{
				type: 'weekend',
				symptomId: 'fatigue',
				exposed: { meanScore: 6, dayCount: 52 },
				baseline: { meanScore: 3, dayCount: 130 },
				difference: 3,
				zScore: expect.any(Number),
			},
		]);
	});

	it('compares period days with all other days', () => {
		expect(
			findPatternsIn((day) => ({ score: isPeriodDay(day) ? 7 : 3, period: isPeriodDay(day) })),
		).toMatchObject([{ type: 'period', exposed: { dayCount: 30 }, baseline: { dayCount: 152 } }]);
	});

	it('compares the five days before a period with the other days without one', () => {
		const isBefore = (day) => day % 30 >= 5 && day % 30 < 10;
		expect(
			findPatternsIn((day) => ({ score: isBefore(day) ? 7 : 3, period: isPeriodDay(day) })),
		).toMatchObject([
			{ type: 'beforePeriod', exposed: { dayCount: 30 }, baseline: { dayCount: 122 } },
		]);
	});

	it('compares a factor only over the days on which factors were in use', () => {
		const hasFactor = (day) => day >= 100 && day <= 150 && isEveryFifthDay(day);
		expect(
			findPatternsIn((day) =>
				hasFactor(day) ? { score: 7, factorIds: ['alcohol'] } : { score: 3 },
			),
		).toMatchObject([
			{
				type: 'factor',
				factorId: 'alcohol',
				exposed: { dayCount: 11 },
				baseline: { dayCount: 40 },
			},
		]);
	});

	it('compares Relax days with the other days since the first session', () => {
		const dayIndexes = Array.from({ length: 16 }, (_, index) => 100 + 5 * index);
		const relaxSessions = dayIndexes.map((day) => ({ date: getDate(day) }));
		expect(
			findPatternsIn((day) => ({ score: dayIndexes.includes(day) ? 2 : 5 }), { relaxSessions }),
		).toMatchObject([{ type: 'relax', difference: -3, baseline: { dayCount: 66 } }]);
	});

	it('counts the date of an event as since the event', () => {
		const timelineEvents = [createEvent('patch', 80)];
		expect(
			findPatternsIn((day) => ({ score: day >= 80 ? 3 : 7 }), { timelineEvents }),
		).toMatchObject([
			{ type: 'event', eventId: 'patch', exposed: { meanScore: 3, dayCount: 102 }, difference: -4 },
		]);
	});

	it('shows a trend as the later half of the scored days against the earlier half', () => {
		expect(findPatternsIn((day) => ({ score: Math.floor(day / 26) }))).toMatchObject([
			{
				type: 'trend',
				splitDate: getDate(91),
				exposed: { meanScore: 4.7, dayCount: 91 },
				baseline: { meanScore: 1.3, dayCount: 91 },
			},
		]);
	});
});

describe('findPatterns thresholds', () => {
	it('finds nothing in an empty journal', () => {
		expect(findPatterns({ dayEntries: [], today: TODAY })).toEqual([]);
	});

	it('finds nothing in constant scores', () => {
		expect(findPatternsIn((day) => ({ score: 0, period: isPeriodDay(day) }))).toEqual([]);
	});

	it('reports a difference of exactly one point', () => {
		expect(findPatternsIn((day) => ({ score: isWeekend(day) ? 4 : 3 }))).toHaveLength(1);
	});

	it('omits a consistent difference of 0.9 points', () => {
		expect(findPatternsIn((day) => ({ score: isWeekend(day) && day > 20 ? 4 : 3 }))).toEqual([]);
	});

	it.each([
		[7, []],
		[8, ['factor']],
	])('with a factor on %i days finds %j', (dayCount, expectedTypes) => {
		const hasFactor = (day) => isEveryFifthDay(day) && day < dayCount * 5;
		const patterns = findPatternsIn((day) =>
			hasFactor(day) ? { score: 9, factorIds: ['alcohol'] } : { score: 2 },
		);
		expect(listTypes(patterns)).toEqual(expectedTypes);
	});

	it('does not make a pattern of one long period', () => {
		const isFlagged = (day) => day >= 85 && day < 97;
		expect(
			findPatternsIn((day) => ({ score: isFlagged(day) ? 9 : 2, period: isFlagged(day) })),
		).toEqual([]);
	});

	it('does not report an event with 13 scored days since', () => {
		const timelineEvents = [createEvent('patch', 169)];
		const patterns = findPatternsIn((day) => ({ score: day >= 169 ? 1 : 8 }), { timelineEvents });
		expect(listTypes(patterns)).not.toContain('event');
	});

	it('ignores entries before the range and after today', () => {
		const describeDay = (day) => ({ score: isWeekend(day) ? 6 : 3 });
		const dayEntries = createEntries(describeDay, { firstIndex: -30, dayCount: 240 });
		expect(findPatterns({ dayEntries, today: TODAY })).toEqual(findPatternsIn(describeDay));
	});
});

describe('findPatterns with overlapping explanations', () => {
	it.each([
		['a neighboring event', createEvent('gym', 95)],
		['a later id on the same date', createEvent('yoga', 88)],
	])('reports a shift once despite %s', (_, otherEvent) => {
		const timelineEvents = [otherEvent, createEvent('patch', 88)];
		expect(
			findPatternsIn((day) => ({ score: day >= 88 ? 3 : 7 }), { timelineEvents }),
		).toMatchObject([{ eventId: 'patch' }]);
	});

	it('reports both the start and the end of a treatment', () => {
		const timelineEvents = [createEvent('start', 60), createEvent('stop', 120)];
		const patterns = findPatternsIn((day) => ({ score: day >= 60 && day < 120 ? 2 : 7 }), {
			timelineEvents,
		});
		expect(patterns.map(({ eventId }) => eventId).sort()).toEqual(['start', 'stop']);
	});

	it('does not credit a steady change to an event in the middle of it', () => {
		const timelineEvents = [createEvent('patch', 91)];
		const patterns = findPatternsIn((day) => ({ score: Math.floor(day / 26) }), { timelineEvents });
		expect(listTypes(patterns)).toEqual(['trend']);
	});

	it('does not credit a weekend effect to a factor that is common at weekends', () => {
		const patterns = findPatternsIn((day) => ({
			score: isWeekend(day) ? 7 : 3,
			factorIds: day % 7 === 5 || day % 20 === 0 ? ['alcohol'] : [],
		}));
		expect(listTypes(patterns)).toEqual(['weekend']);
	});

	it('reports one of two factors that always occur together', () => {
		const patterns = findPatternsIn((day) =>
			isEveryFifthDay(day) ? { score: 7, factorIds: ['stress', 'caffeine'] } : { score: 3 },
		);
		expect(listTypes(patterns)).toEqual(['factor']);
	});

	it('lists a large shift before a small weekend effect in the same symptom', () => {
		const patterns = findPatternsIn(
			(day) => ({ score: (day >= 91 ? 2 : 8) + Number(isWeekend(day)) }),
			{ timelineEvents: [createEvent('patch', 91)] },
		);
		expect(listTypes(patterns)).toEqual(['event', 'weekend']);
	});
});

describe('countDaysUntilPatterns', () => {
	const countMissingDays = (range, describeDay = () => ({ score: 3 })) =>
		countDaysUntilPatterns({ dayEntries: createEntries(describeDay, range), today: TODAY });

	it.each([
		[0, 28],
		[5, 23],
		[27, 1],
		[28, 0],
		[60, 0],
	])('after %i scored days needs %i more', (dayCount, expectedCount) => {
		expect(countMissingDays({ firstIndex: 182 - dayCount })).toBe(expectedCount);
	});

	it('does not count days without a score', () => {
		expect(countMissingDays({ firstIndex: 150 }, () => ({ scores: {}, note: 'Tired' }))).toBe(28);
	});

	it('counts only the symptom with the most scores', () => {
		const describeDay = (day) => ({ scores: day < 172 ? { fatigue: 3 } : { anxiety: 3 } });
		expect(countMissingDays({ firstIndex: 152 }, describeDay)).toBe(8);
	});

	it('does not count scores that leave the range before the rest are logged', () => {
		expect(countMissingDays({ firstIndex: 0, dayCount: 14 })).toBe(28);
	});
});
