import { QueryClient } from '@tanstack/react-query'

export function createQueryClient(): QueryClient {
  // The API client retries, and `NetworkStatus` decides when a query is enabled. Sign-out clears the few cached entries.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}
