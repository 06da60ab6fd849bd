import { renderApp } from './renderApp';
import { readStoredValue } from './storedData';
import { advanceTime, pressControl } from './userActions';

const SECOND_MS = 1000;

/** Advances one second at a time, so that the screen renders each tick. */
export async function advanceSeconds(secondCount) {
	for (let index = 0; index < secondCount; index++) await advanceTime(SECOND_MS);
}

/** Starts a one-minute session from Today. `options` go to `renderApp`. */
export async function startRelaxSession(options) {
	const services = await renderApp(options);
	await pressControl('Relax');
	await pressControl('1 minute', 'radio');
	await pressControl('Start');
	return services;
}

/** @returns {object[]} The sessions on disk for January 2027. */
export function readStoredSessions(services) {
	return readStoredValue(services, 'relaxSessions/2027-01') ?? [];
}
