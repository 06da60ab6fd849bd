export function createFakeAppLock() {
	return {};
}
