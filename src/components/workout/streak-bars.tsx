import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { formatCount, formatQuantity } from '@/domain/format'
import { createThemedStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

/** Up to this many streaks lie end to end, each as wide as it is long. More stand as columns. */
const MAX_SEGMENT_COUNT = 8
/** With more streaks than this, the shortest are left out. */
const MAX_COLUMN_COUNT = 60
/** A narrower segment has no room for its figure. */
const MIN_LABELLED_SHARE = 0.13
const COLUMN_HEIGHT = 48

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  columnRow: { gap: 2 },
  bar: { flexBasis: 0, backgroundColor: colors.surface3 },
  best: { backgroundColor: colors.accent },
  segment: { minWidth: 6, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  column: { flexGrow: 1, minHeight: 3, borderRadius: 3 },
}))

export function StreakBars({ streakLengths }: { streakLengths: number[] }): ReactNode {
  const styles = useStyles()
  const longestStreaks = streakLengths.map((length, order) => ({ length, order })).sort((a, b) => b.length - a.length).slice(0, MAX_COLUMN_COUNT)
  const bestLength = longestStreaks[0]?.length ?? 0
  const streaks = [...longestStreaks].sort((a, b) => a.order - b.order)
  const jumpCount = streaks.reduce((sum, streak) => sum + streak.length, 0)
  const hasColumns = streaks.length > MAX_SEGMENT_COUNT
  const countText = formatQuantity(streakLengths.length, 'streak')

  return (
    <View accessible aria-label={`${countText}, the longest ${formatCount(bestLength)}`} style={styles.section}>
      <View style={[styles.row, hasColumns && styles.columnRow]}>
        {streaks.map(({ length, order }) => (
          <View
            key={order}
            testID="streak-bar"
            style={[
              styles.bar,
              length === bestLength && styles.best,
              hasColumns ? [styles.column, { height: COLUMN_HEIGHT * length / bestLength }] : [styles.segment, { flexGrow: length }],
            ]}
          >
            {!hasColumns && length / jumpCount >= MIN_LABELLED_SHARE && (
              <AppText variant="captionStrong" color={length === bestLength ? 'onAccent' : 'text'} allowFontScaling={false} numberOfLines={1}>{formatCount(length)}</AppText>
            )}
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {streaks.length < streakLengths.length ? `The ${streaks.length} longest of ${countText}` : countText}
      </AppText>
    </View>
  )
}
