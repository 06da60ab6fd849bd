import { readdirSync } from 'node:fs';

/** @returns {string[]} The pattern of each route file under `directory`, such as `/day/[date]`. */
export function listRoutePatterns(directory) {
	return readdirSync(directory, { recursive: true })
		.filter((path) => path.endsWith('.jsx'))
		.map((path) => path.replace(/\.jsx$/, '').split(/[\\/]/))
		.filter((segments) => !['_layout', '+not-found'].includes(segments.at(-1)))
		.map((segments) => segments.filter((name) => name !== 'index' && !name.startsWith('(')))
		.map((segments) => `/${segments.join('/')}`);
}
