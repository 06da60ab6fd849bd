const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** The 32-bit finalizer of MurmurHash3: every input bit affects every output bit. */
function mixBits(value) {
	const firstRound = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
	const secondRound = Math.imul(firstRound ^ (firstRound >>> 13), 0xc2b2ae35);
	return (secondRound ^ (secondRound >>> 16)) >>> 0;
}

/**
 * Creates a deterministic pseudorandom generator for sample data and simulations.
 *
 * @param {number} seed A 32-bit integer. Consecutive seeds give unrelated sequences.
 * @returns {{ nextUniform: () => number, nextNormal: () => number }} `nextUniform` is uniform in
 * [0, 1); `nextNormal` has mean 0 and standard deviation 1.
 */
export function createRandom(seed) {
	const streamKey = mixBits(seed + GOLDEN_RATIO_INCREMENT);
	let counter = 0;

	function nextUniform() {
		counter += 1;
		return mixBits(mixBits(counter) ^ streamKey) / UINT32_RANGE;
	}

	function nextNormal() {
		// Box–Muller transform. The logarithm's argument is in (0, 1], so the result is finite.
		const radius = Math.sqrt(-2 * Math.log(1 - nextUniform()));
		return radius * Math.cos(2 * Math.PI * nextUniform());
	}

	return { nextUniform, nextNormal };
}
