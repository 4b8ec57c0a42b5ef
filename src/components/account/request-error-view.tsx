import { describeRequestError } from '@/api/error-messages'
import { StateView } from '@/components/ui/state-view'

import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

export function RequestErrorView({ title, query }: { title: string, query: UseQueryResult }): ReactNode {
  return (
    <StateView
      pose="tangled"
      icon="cloud-alert-outline"
      title={title}
      message={describeRequestError(query.error)}
      action={{ label: 'Try again', isLoading: query.isFetching, onPress: () => void query.refetch() }}
    />
  )
}
