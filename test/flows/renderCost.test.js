// Counts renders, computations and reads. Nothing here depends on how long they take.
import * as DayEditor from '@/components/day/DayEditor';
import * as FactorChips from '@/components/day/FactorChips';
import * as NoteCard from '@/components/day/NoteCard';
import * as PeriodCard from '@/components/day/PeriodCard';
import * as QuickFillBar from '@/components/day/QuickFillBar';
import * as SaveStatus from '@/components/day/SaveStatus';
import * as ScoreRow from '@/components/day/ScoreRow';
import * as TabScreen from '@/components/layout/TabScreen';
import { createBenchmarkJournal } from '@/dev/createBenchmarkJournal';
import { createFakeStorage } from '@/dev/fakeStorage';
import * as calendar from '@/lib/calendar';
import * as patterns from '@/lib/patterns';
import * as trends from '@/lib/trends';
import * as weekSummary from '@/lib/weekSummary';
import { renderApp, TODAY } from '@/test/renderApp';
import { holdSlider } from '@/test/sliderGestures';
import { adjustSlider, advanceTime, openTab, typeText } from '@/test/userActions';

const COMPONENT_MODULES = {
	DayEditor,
	FactorChips,
	NoteCard,
	PeriodCard,
	QuickFillBar,
	SaveStatus,
	ScoreRow,
	TabScreen,
};
const COMPUTATIONS = [
	[calendar, 'createDayMarkings'],
	[weekSummary, 'summarizeWeek'],
	[trends, 'calculateWeeklyTrend'],
	[patterns, 'findPatterns'],
];
const TODAY_ENTRY = { date: TODAY, note: 'Tired', scores: { 'hot-flashes': 2, 'brain-fog': 2 } };
const EDITS = {
	'a slider step': () => adjustSlider('Hot flashes', 'increment'),
	'a keystroke': () => typeText('Note', 'Tired!'),
};

afterEach(() => jest.restoreAllMocks());

/** Visits every tab so that all are mounted, then returns the names of the spies that `edit` calls. */
async function listCallsDuring(edit, spiesByName) {
	await renderApp({ dayEntries: [TODAY_ENTRY] });
	for (const name of ['Calendar', 'Week', 'Trends', 'More', 'Today']) await openTab(name);
	await advanceTime(100);
	for (const spy of Object.values(spiesByName)) {
		expect(spy).toHaveBeenCalled();
		spy.mockClear();
	}

	await edit();
	return Object.entries(spiesByName).flatMap(([name, spy]) => spy.mock.calls.map(() => name));
}

function listRendersDuring(edit) {
	const spies = Object.entries(COMPONENT_MODULES).map(([name, module]) => [
		name,
		jest.spyOn(module, 'default'),
	]);
	return listCallsDuring(edit, Object.fromEntries(spies));
}

test('a slider step re-renders only its own row', async () => {
	expect(await listRendersDuring(EDITS['a slider step'])).toEqual(['ScoreRow']);
});

test('a step of a drag re-renders only its own row', async () => {
	expect(await listRendersDuring(() => holdSlider('Hot flashes', 8))).toEqual(['ScoreRow']);
});

test('a keystroke re-renders only the note', async () => {
	expect(await listRendersDuring(EDITS['a keystroke'])).toEqual(['NoteCard']);
});

test.each(Object.entries(EDITS))('%s recomputes nothing on the hidden tabs', async (_, edit) => {
	const spies = COMPUTATIONS.map(([module, name]) => [name, jest.spyOn(module, name)]);
	expect(await listCallsDuring(edit, Object.fromEntries(spies))).toEqual([]);
});

test.each(['/', '/calendar', '/week', '/trends', '/more/appointment'])(
	'a launch at %s reads as much from a journal of 3 years as from one of 1 year',
	async (initialUrl) => {
		async function countReads(yearCount) {
			const storage = createFakeStorage();
			const spies = [jest.spyOn(storage, 'getString'), jest.spyOn(storage, 'getAllKeys')];
			await renderApp({
				...createBenchmarkJournal({ today: TODAY, yearCount }),
				initialUrl,
				services: { storage },
			});
			await advanceTime(100);
			return spies.map((spy) => spy.mock.calls.length);
		}

		expect(await countReads(3)).toEqual(await countReads(1));
	},
);
