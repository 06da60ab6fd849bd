import { createContext, use } from 'react';

/** @returns A context, and a hook that reads it and throws outside `providerName`. */
export function createRequiredContext(providerName) {
	const Context = createContext(undefined);

	function useRequiredContext() {
		const value = use(Context);
		if (value === undefined) throw new Error(`This hook must be called inside ${providerName}.`);
		return value;
	}

	return [Context, useRequiredContext];
}
