import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import DayBleedingNotice from '@/components/periods/DayBleedingNotice';
import { ColorSchemeProvider } from '@/context/ColorSchemeProvider';
import { DateProvider } from '@/context/DateProvider';
import { RepositoriesContext } from '@/context/RepositoriesProvider';
import { ServicesProvider } from '@/context/ServicesProvider';
import { createFakeServices } from '@/dev/createFakeServices';
import { seedJournal } from '@/dev/seedJournal';
import { installAppState } from '@/test/appState';
import { openJournal } from '@/test/openJournal';
import { DEFAULT_NOW, TODAY } from '@/test/renderApp';
import { advanceTime } from '@/test/userActions';

const NOTICE_TEXT = /usually not serious/;
const OLD_PERIOD_DATE = '2025-06-01';

/** Renders the notice of `date` alone, in a journal whose last period day is 19 months old. */
async function renderNotice(date) {
	jest.useFakeTimers({ now: DEFAULT_NOW });
	installAppState();
	const services = createFakeServices();
	const dayEntries = [{ date: OLD_PERIOD_DATE, period: true }];
	seedJournal(services.storage, { today: TODAY, dayEntries });
	const journal = openJournal(services.storage);
	const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');
	const onCommit = jest.fn(() => ({ hasScannedHistory: getAllKeys.mock.calls.length > 0 }));

	renderRouter({
		index: () => (
			<ServicesProvider services={services}>
				<RepositoriesContext value={journal}>
					<DateProvider>
						<ColorSchemeProvider>
							<Profiler id="notice" onRender={onCommit}>
								<DayBleedingNotice date={date} />
							</Profiler>
						</ColorSchemeProvider>
					</DateProvider>
				</RepositoriesContext>
			</ServicesProvider>
		),
	});
	await advanceTime(0);
	return { dayEntries: journal.dayEntries, getAllKeys, onCommit };
}

test('it appears once its date becomes a period day in a qualifying run', async () => {
	const { dayEntries } = await renderNotice(TODAY);
	await act(async () => dayEntries.setPeriod(TODAY, true));
	expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();
});

test('it is not rendered for a period day outside the qualifying run', async () => {
	const { dayEntries } = await renderNotice(OLD_PERIOD_DATE);
	await act(async () => dayEntries.setPeriod(TODAY, true));
	expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
});

test('it does not scan the history for a day without a period', async () => {
	const { getAllKeys } = await renderNotice(TODAY);
	expect(getAllKeys).not.toHaveBeenCalled();
});

test('it scans the history for a period day only after the first commit', async () => {
	const { getAllKeys, onCommit } = await renderNotice(OLD_PERIOD_DATE);
	expect(onCommit).toHaveNthReturnedWith(1, { hasScannedHistory: false });
	expect(getAllKeys).toHaveBeenCalled();
});

test('it does not scan the history for a period that follows another within a year', async () => {
	const { dayEntries, getAllKeys } = await renderNotice(TODAY);
	await act(async () => dayEntries.setPeriod('2026-12-17', true));
	await act(async () => dayEntries.setPeriod(TODAY, true));
	expect(getAllKeys).not.toHaveBeenCalled();
});

test('a score or note edit does not re-render it', async () => {
	const { dayEntries, onCommit } = await renderNotice(TODAY);
	await act(async () => dayEntries.setPeriod(TODAY, true));
	onCommit.mockClear();
	await act(async () => dayEntries.setScores(TODAY, { 'hot-flashes': 3 }));
	await act(async () => dayEntries.setNote(TODAY, 'Tired'));
	expect(onCommit).not.toHaveBeenCalled();
});
