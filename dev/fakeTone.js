export function createFakeTone() {
	return {};
}
