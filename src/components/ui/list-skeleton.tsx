import { StyleSheet, View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'

import { Card } from './card'
import { SkeletonBlock } from './skeleton-block'

import type { ReactNode } from 'react'

interface ListSkeletonProps {
  /** Read by screen readers. */
  label: string
  rowCount: number
  /** Adds a card above the rows, with one player standing on a column of each height. */
  columnHeights?: number[]
}

const NAME_WIDTHS = ['62%', '44%', '54%'] as const

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, overflow: 'hidden' },
  columns: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: spacing.xxxl },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.sm },
})

/** The shape of a list of players while it loads. */
export function ListSkeleton({ label, rowCount, columnHeights }: ListSkeletonProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      {columnHeights && (
        <Card style={styles.columns}>
          {Array.from(columnHeights.keys(), columnIndex => (
            <View key={columnIndex} style={styles.column}>
              <SkeletonBlock width={56} height={56} borderRadius={radius.pill} />
              <SkeletonBlock width="70%" height={12} />
              <SkeletonBlock height={columnHeights[columnIndex]} borderRadius={radius.md} />
            </View>
          ))}
        </Card>
      )}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <SkeletonBlock width={40} height={40} borderRadius={radius.pill} />
          <View style={styles.text}>
            <SkeletonBlock width={NAME_WIDTHS[rowIndex % NAME_WIDTHS.length]} height={14} />
            <SkeletonBlock width="30%" height={10} />
          </View>
          <SkeletonBlock width={44} height={18} />
        </Card>
      ))}
    </View>
  )
}
