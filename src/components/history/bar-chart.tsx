import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Line, Rect } from 'react-native-svg'

import { AppText } from '@/components/ui/app-text'
import { useAnimatedProgress } from '@/hooks/use-animated-progress'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

export interface Bar {
  key: string
  value: number
  /** Shown beneath the bar. */
  axisLabel: string | null
  /** Read by screen readers. */
  description: string
  isEmphasised: boolean
}

interface BarChartProps {
  bars: Bar[]
  /** Draws a dashed line at this value. */
  targetValue?: number
  selectedKey: string | null
  onSelect: (key: string) => void
}

const PLOT_HEIGHT = 120
const MIN_BAR_HEIGHT = 4
const BAR_WIDTH_FRACTION = 0.7
const MAX_BAR_RADIUS = 8
const AXIS_LABEL_WIDTH = 48

const styles = StyleSheet.create({
  plot: { transformOrigin: 'bottom', height: PLOT_HEIGHT },
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  axis: { height: 20, marginTop: spacing.xs },
  axisLabel: { width: AXIS_LABEL_WIDTH, maxWidth: AXIS_LABEL_WIDTH },
})

export function BarChart({ bars, targetValue = 0, selectedKey, onSelect }: BarChartProps): ReactNode {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const growth = useAnimatedProgress(1)
  const plotStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }))

  const maxValue = Math.max(1, targetValue * 1.05, ...bars.map(bar => bar.value))
  const columnWidth = width / bars.length
  const barWidth = columnWidth * BAR_WIDTH_FRACTION
  const targetY = PLOT_HEIGHT * (1 - targetValue / maxValue)

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Animated.View style={[styles.plot, plotStyle]}>
        <Svg width={width} height={PLOT_HEIGHT} aria-hidden>
          {targetValue > 0 && <Line x1={0} x2={width} y1={targetY} y2={targetY} stroke={colors.textSecondary} strokeDasharray="3 4" />}
          {bars.map(({ key, value, isEmphasised }, barIndex) => {
            const height = Math.max(MIN_BAR_HEIGHT, PLOT_HEIGHT * value / maxValue)
            const activeFill = isEmphasised ? colors.accent : colors.heatLevels[1]
            return (
              <Rect
                key={key}
                x={columnWidth * (barIndex + 0.5) - barWidth / 2}
                y={PLOT_HEIGHT - height}
                width={barWidth}
                height={height}
                rx={Math.min(MAX_BAR_RADIUS, barWidth / 2, height / 2)}
                fill={value > 0 ? activeFill : colors.surface3}
              />
            )
          })}
        </Svg>
      </Animated.View>
      <View style={styles.axis} />
      <View style={styles.columns}>
        {bars.map(({ key, axisLabel, description }) => (
          <Pressable key={key} role="button" aria-label={description} aria-selected={key === selectedKey} onPress={() => onSelect(key)} style={styles.column}>
            {axisLabel !== null && (
              <AppText variant="caption" color={key === selectedKey ? 'accentText' : 'textSecondary'} align="center" allowFontScaling={false} style={styles.axisLabel}>
                {axisLabel}
              </AppText>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  )
}
