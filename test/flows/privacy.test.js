import { screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/constants/storage';
import { EVENT_NAMES } from '@/constants/telemetry';
import { renderApp, TODAY } from '@/test/renderApp';
import { listRoutePatterns } from '@/test/routeFiles';
import { dumpStorage, readStoredValue } from '@/test/storedData';
import { advanceTime, openUrl, pressControl, setScore, typeText } from '@/test/userActions';

const PRIVATE_TEXT = {
	note: 'Quokka kept me awake',
	symptom: 'Zeppelin ears',
	factor: 'Marzipan',
	event: 'Started xylophone',
	question: 'Is tamarind safe?',
};
const SEARCH_QUERY = 'quokka';
const CONSOLE_METHODS = ['log', 'info', 'debug', 'trace', 'warn', 'error'];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const LOAD_DURATION_MS = 500;

async function openScreen(url) {
	await openUrl(url);
	await advanceTime(LOAD_DURATION_MS);
}

async function addItem(url, buttonName, fieldLabel, text) {
	await openScreen(url);
	await pressControl(buttonName);
	await typeText(fieldLabel, text);
	await pressControl('Add');
}

async function enterPrivateText() {
	const { note, symptom, factor, event, question } = PRIVATE_TEXT;
	await addItem('/more/symptoms', 'Add a symptom', 'Name', symptom);
	await addItem('/more/factors', 'Add a trigger or habit', 'Name', factor);
	await addItem('/more/events', 'Add a treatment or change', 'What changed?', event);
	await addItem('/more/appointment', 'Add a question', 'Your question', question);
	await openScreen(`/day/${TODAY}`);
	await setScore(symptom, 2);
	await pressControl(factor, 'checkbox');
	await pressControl(/^Period/, 'switch');
	await typeText('Note', note);
	await openScreen('/search');
	await typeText('Search your notes', SEARCH_QUERY);
	expect(screen.getByRole('button', { name: new RegExp(note) })).toBeOnTheScreen();
}

/** Enters private text through the forms, and then opens every screen of the journal. */
async function runPrivateSession(serviceOverrides) {
	const services = await renderApp({ services: serviceOverrides });
	await enterPrivateText();
	const [{ id }] = readStoredValue(services, STORAGE_KEYS.timelineEvents);
	for (const pattern of listRoutePatterns('app/(journal)')) {
		await openScreen(pattern.replace('[date]', TODAY).replace('[id]', id));
	}

	const storedText = JSON.stringify(dumpStorage(services));
	Object.values(PRIVATE_TEXT).forEach((text) => expect(storedText).toContain(text));
	return services;
}

afterEach(() => jest.restoreAllMocks());

test('telemetry receives only names of the fixed list, and no other argument', async () => {
	const log = jest.fn();

	await runPrivateSession({ telemetry: { log } });

	expect(log).toHaveBeenCalledWith('screen_viewed:/more/events/[id]');
	expect(EVENT_NAMES.map((name) => [name])).toEqual(expect.arrayContaining(log.mock.calls));
});

test('nothing is written to the console', async () => {
	const spies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));

	await runPrivateSession();

	expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('no network request is made', async () => {
	const onRequest = jest.fn();
	NETWORK_APIS.forEach((name) => {
		globalThis[name] = onRequest;
	});

	await runPrivateSession();

	expect(onRequest).not.toHaveBeenCalled();
});
