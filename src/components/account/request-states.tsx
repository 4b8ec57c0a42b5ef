import { StyleSheet, View } from 'react-native'

import { describeRequestError } from '@/api/error-messages'
import { SkeletonBlock } from '@/components/ui/skeleton-block'
import { StateView } from '@/components/ui/state-view'
import { radius, spacing } from '@/theme/tokens'

import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, overflow: 'hidden' },
})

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

/** `headerHeight` adds a card above the rows. */
export function ListSkeleton({ label, rowCount, headerHeight }: { label: string, rowCount: number, headerHeight?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      {headerHeight !== undefined && <SkeletonBlock height={headerHeight} borderRadius={radius.lg} />}
      {Array.from({ length: rowCount }, (_, rowIndex) => <SkeletonBlock key={rowIndex} height={64} borderRadius={radius.lg} />)}
    </View>
  )
}
