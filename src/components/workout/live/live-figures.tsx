import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { PulseView } from '@/components/session/pulse-view'
import { AppText } from '@/components/ui/app-text'
import { Numeral } from '@/components/ui/numeral'
import { formatCount, formatDuration, formatQuantity } from '@/domain/format'
import { palette } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { ReactNode } from 'react'

const MAX_COUNT_FONT_SIZE = 148
const MAX_FIGURE_FONT_SIZE = 38
/** The width of `10:00`, so that the three figures keep one size. */
const FIGURE_WIDTH_EM = 2.9
/** On a short screen the count gives way, so that a prompt fits beneath it. */
const MAX_COUNT_HEIGHT_FRACTION = 0.19

const styles = StyleSheet.create({
  figures: { marginTop: -spacing.sm },
  row: { flexDirection: 'row', marginTop: -spacing.xs },
  figure: { flex: 1 },
  label: { color: palette.neutral[200] },
})

function Figure({ value, label, maxWidth }: { value: string, label: string, maxWidth: number }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Numeral text={value} maxFontSize={Math.min(MAX_FIGURE_FONT_SIZE, Math.round(maxWidth / FIGURE_WIDTH_EM))} maxWidth={maxWidth} />
      <AppText variant="smallStrong" align="center" allowFontScaling={false} style={styles.label}>{label}</AppText>
    </View>
  )
}

/** The count, with the time, pace and streak beneath it. */
export function LiveFigures({ state }: { state: SessionSnapshot }): ReactNode {
  const { width, height } = useWindowDimensions()
  const contentWidth = width - 2 * spacing.lg
  const figureWidth = contentWidth / 3 - spacing.sm
  return (
    <View style={styles.figures}>
      <PulseView value={state.jumpCount} peakScale={1.04}>
        <Numeral
          testID="live-jump-count"
          aria-label={formatQuantity(state.jumpCount, 'jump')}
          text={formatCount(state.jumpCount)}
          maxFontSize={Math.min(MAX_COUNT_FONT_SIZE, Math.round(height * MAX_COUNT_HEIGHT_FRACTION))}
          maxWidth={contentWidth}
        />
      </PulseView>
      <View style={styles.row}>
        <Figure value={formatDuration(state.clockSec)} label="time" maxWidth={figureWidth} />
        <Figure value={formatCount(state.currentPace)} label="per min" maxWidth={figureWidth} />
        <Figure value={formatCount(state.streakLength)} label="streak" maxWidth={figureWidth} />
      </View>
    </View>
  )
}
