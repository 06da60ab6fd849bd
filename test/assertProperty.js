import * as fc from 'fast-check';

import { addDays } from '@/lib/dates';

const SEED = 20270114;

/** Checks a fast-check property with a fixed seed, so that a failure always reproduces. */
export function assertProperty(property, { runCount = 100 } = {}) {
	return fc.assert(property, { seed: SEED, numRuns: runCount });
}

/** Any date from 2000 to 2039. */
export const dateArbitrary = fc
	.integer({ min: 0, max: 14600 })
	.map((dayCount) => addDays('2000-01-01', dayCount));
