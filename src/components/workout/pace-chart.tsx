import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'

import { AppText } from '@/components/ui/app-text'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { buildPaceCurve, CURVE_HEIGHT, CURVE_WIDTH } from './pace-curve'

import type { ReactNode } from 'react'

const GRID_FRACTIONS = [0, 0.5, 1]
const LABEL_HEIGHT = 20
/** Leaves room for half an axis label, and for the stroke at a pace of 0. */
const MARGIN_Y = LABEL_HEIGHT / 2

const styles = StyleSheet.create({
  chart: { height: CURVE_HEIGHT + 2 * MARGIN_Y, flexDirection: 'row', gap: spacing.sm },
  plot: { flex: 1 },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
})

export function PaceChart({ paceSeries }: { paceSeries: number[] }): ReactNode {
  const { colors } = useTheme()
  const gradientId = useId()
  const { linePath, areaPath, axisMaximum } = buildPaceCurve(paceSeries)
  const peakPace = paceSeries.reduce((peak, pace) => Math.max(peak, pace), 0)

  return (
    <View accessible role="img" aria-label={`Pace over the workout, up to ${peakPace} jumps a minute`} style={styles.chart}>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 ${-MARGIN_Y} ${CURVE_WIDTH} ${CURVE_HEIGHT + 2 * MARGIN_Y}`} preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.42} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {GRID_FRACTIONS.map(fraction => (
            <Line key={fraction} x1={0} x2={CURVE_WIDTH} y1={fraction * CURVE_HEIGHT} y2={fraction * CURVE_HEIGHT} stroke={colors.border} />
          ))}
          <Path d={areaPath} fill={`url(#${gradientId})`} />
          <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
        </Svg>
      </View>
      <View style={styles.axis}>
        {GRID_FRACTIONS.map(fraction => (
          <AppText key={fraction} variant="caption" color="textSecondary" allowFontScaling={false} isTabular>{axisMaximum * (1 - fraction)}</AppText>
        ))}
      </View>
    </View>
  )
}
