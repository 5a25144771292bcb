import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // SQLite needs no network, its answers hold until the store says otherwise, and a failure is shown.
    queries: { networkMode: 'always', staleTime: Number.POSITIVE_INFINITY, retry: false },
  },
});
