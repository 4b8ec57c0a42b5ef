import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { formatDuration } from '@/domain/format'
import { computeIntervalDurationSec } from '@/domain/session/workout-config'
import { darkColors } from '@/theme/colors'
import { createThemedStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { IntervalConfig } from '@contracts/workout'
import type { ReactNode } from 'react'

const TIMELINE_HEIGHT = 56
/** With more rounds than this, gaps between the bars would be wider than the bars. */
const MAX_SPACED_ROUND_COUNT = 16

// The colours are those of Live Workout's phase banner.
const useStyles = createThemedStyles(() => ({
  // The fields beneath must not move when typing makes the form invalid for a moment.
  card: { minHeight: 162 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  timeline: { height: TIMELINE_HEIGHT, flexDirection: 'row' },
  round: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flexBasis: 0, minWidth: 1, borderRadius: 5 },
  work: { backgroundColor: darkColors.success },
  rest: { backgroundColor: darkColors.tints.sky.foreground },
}))

/** The total time, and one work bar and one rest bar per round. `config` is `undefined` while the form is invalid. */
export function IntervalTimelineCard({ config }: { config: IntervalConfig | undefined }): ReactNode {
  const styles = useStyles()
  if (config === undefined) {
    return (
      <Card style={[styles.card, styles.placeholder]}>
        <IconBadge icon="timer-outline" tint="sky" />
        <AppText variant="small" color="textSecondary" align="center">Check the numbers below to see your timeline.</AppText>
      </Card>
    )
  }
  const { workSec, restSec, rounds } = config
  const gap = rounds > MAX_SPACED_ROUND_COUNT ? 0.5 : 3
  const totalText = formatDuration(computeIntervalDurationSec(config))

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible aria-label={`Total time: ${totalText}`}>
          <AppText variant="display" isTabular>{totalText}</AppText>
          <AppText variant="caption" color="textSecondary">Total time</AppText>
        </View>
        <View>
          <View style={styles.legendRow}>
            <View style={[styles.swatch, styles.work]} />
            <AppText variant="small" isTabular>{`${formatDuration(workSec * rounds)} work`}</AppText>
          </View>
          <View style={styles.legendRow}>
            <View style={[styles.swatch, styles.rest]} />
            <AppText variant="small" isTabular>{`${formatDuration(restSec * rounds)} rest`}</AppText>
          </View>
        </View>
      </View>
      <View aria-hidden style={[styles.timeline, { gap }]}>
        {Array.from({ length: rounds }, (_, roundIndex) => (
          <View key={roundIndex} style={[styles.round, { gap }]}>
            <View style={[styles.bar, styles.work, { flexGrow: workSec, height: TIMELINE_HEIGHT }]} />
            {restSec > 0 && <View style={[styles.bar, styles.rest, { flexGrow: restSec, height: 0.36 * TIMELINE_HEIGHT }]} />}
          </View>
        ))}
      </View>
    </Card>
  )
}
