import { useState } from 'react'

import type { UseQueryResult } from '@tanstack/react-query'

/** List props that show the spinner for a pull, and not for a refetch in the background. */
export function usePullToRefresh({ refetch }: UseQueryResult): { refreshing: boolean, onRefresh: () => void } {
  const [isRefreshing, setIsRefreshing] = useState(false)
  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true)
      void refetch().finally(() => setIsRefreshing(false))
    },
  }
}
