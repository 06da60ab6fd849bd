export const AUTHENTICATION_RESPONSES = [
	'authenticated',
	'cancelled',
	'failed',
	'unavailable',
	'slow',
];

/**
 * An app lock that answers every prompt with `response`, and records it in `promptMessages`.
 * A `slow` prompt stays open until `closePrompt`.
 */
export function createFakeAppLock({ response: initialResponse = 'authenticated' } = {}) {
	const promptMessages = [];
	let response = initialResponse;
	let isPreviewHidden = false;
	let resolvePrompt;

	return {
		async authenticate(promptMessage) {
			promptMessages.push(promptMessage);
			if (response !== 'slow') return response;
			return new Promise((resolve) => {
				resolvePrompt = resolve;
			});
		},

		async hidePreview() {
			isPreviewHidden = true;
		},

		async showPreview() {
			isPreviewHidden = false;
		},

		promptMessages,
		isPreviewHidden: () => isPreviewHidden,
		closePrompt: (result) => resolvePrompt(result),
		setResponse(nextResponse) {
			response = nextResponse;
		},
	};
}
