import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

// The stores can answer offline and have their own retries. Nothing outlives its last observer:
// the lasting copy of the entitlement is the `entitlementCache` repository.
const STORE_CALL_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 };

function createQueryClient() {
	return new QueryClient({
		defaultOptions: {
			queries: { ...STORE_CALL_OPTIONS, refetchOnWindowFocus: false },
			mutations: STORE_CALL_OPTIONS,
		},
	});
}

/** TanStack Query, which serves the billing calls only. */
export function QueryProvider({ children }) {
	const [queryClient] = useState(createQueryClient);
	return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
