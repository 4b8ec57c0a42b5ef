import { format, parseISO } from 'date-fns'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Pill } from '@/components/ui/pill'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { formatDayLabel, formatMonthLabel } from '@/domain/date-labels'
import { formatCount } from '@/domain/format'
import { computeChangePercent, computeTrend } from '@/domain/trend'
import { useToday } from '@/hooks/use-today'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { spacing } from '@/theme/tokens'

import { BarChart } from './bar-chart'
import { TREND_METRICS } from './trend-metrics'

import type { TrendMetric, TrendRange } from '@/domain/trend'
import type { ReactNode } from 'react'

/** Every `axisStep`-th bar is labelled, starting at `axisStartIndex`. */
const RANGES = {
  week: { label: '7 days', axisFormat: 'EEE', axisStep: 1, axisStartIndex: 0 },
  month: { label: '30 days', axisFormat: 'd MMM', axisStep: 8, axisStartIndex: 2 },
  year: { label: '12 months', axisFormat: 'MMMMM', axisStep: 1, axisStartIndex: 0 },
} as const

const RANGE_OPTIONS = (['week', 'month', 'year'] as const).map(value => ({ value, label: RANGES[value].label }))
const METRIC_NAMES = ['jumpCount', 'activeSec', 'calories'] as const

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  figure: { flex: 1 },
  notes: { alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.sm },
  change: { alignSelf: 'flex-end' },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  metric: { flexGrow: 1 },
})

function ChangePill({ percent, rangeLabel }: { percent: number, rangeLabel: string }): ReactNode {
  const isUp = percent >= 0
  return (
    <View accessible aria-label={`${isUp ? 'Up' : 'Down'} ${Math.abs(percent)}% on the previous ${rangeLabel}`}>
      <Pill icon={isUp ? 'trending-up' : 'trending-down'} tint={isUp ? 'green' : 'neutral'} label={`${formatCount(Math.abs(percent))}%`} style={styles.change} />
    </View>
  )
}

/** `dailyTarget` is the active plan's. */
export function TrendCard({ dailyTarget }: { dailyTarget?: number }): ReactNode {
  const today = useToday()
  const [range, setRange] = useState<TrendRange>('week')
  const [metric, setMetric] = useState<TrendMetric>('jumpCount')
  const [selectedPeriod, setSelectedPeriod] = useState<string | null>(null)

  const trend = computeTrend(useWorkoutHistory(), range, today)
  const { label: rangeLabel, axisFormat, axisStep, axisStartIndex } = RANGES[range]
  const { noun, formatValue } = TREND_METRICS[metric]
  const selectedBucket = trend.buckets.find(bucket => bucket.period === selectedPeriod)
  const changePercent = computeChangePercent(trend, metric)
  const target = metric === 'jumpCount' && range !== 'year' ? dailyTarget : undefined

  function formatPeriod(period: string): string {
    return range === 'year' ? formatMonthLabel(period) : formatDayLabel(period, today)
  }

  const bars = trend.buckets.map(({ period, statistics }, bucketIndex) => ({
    key: period,
    value: statistics[metric],
    axisLabel: bucketIndex % axisStep === axisStartIndex ? format(parseISO(period), axisFormat) : null,
    description: `${formatPeriod(period)}: ${formatValue(statistics[metric])} ${noun}`,
    isEmphasised: selectedBucket ? period === selectedPeriod : statistics[metric] >= (target ?? 0),
  }))

  return (
    <>
      <SegmentedControl label="Period" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <Card>
        <View style={styles.header}>
          <View aria-live="polite" style={styles.figure}>
            <AppText variant="display">{formatValue((selectedBucket?.statistics ?? trend.total)[metric])}</AppText>
            <AppText variant="small" color="textSecondary">{selectedBucket ? `${noun} · ${formatPeriod(selectedBucket.period)}` : `${noun} in ${rangeLabel}`}</AppText>
          </View>
          <View style={styles.notes}>
            {!selectedBucket && changePercent !== null && <ChangePill percent={changePercent} rangeLabel={rangeLabel} />}
            {target !== undefined && <AppText variant="caption" color="textSecondary">{`Target ${formatCount(target)}`}</AppText>}
          </View>
        </View>
        <BarChart key={range + metric} bars={bars} targetValue={target} selectedKey={selectedPeriod} onSelect={period => setSelectedPeriod(period === selectedPeriod ? null : period)} />
        <View role="radiogroup" aria-label="Measure" style={styles.metrics}>
          {METRIC_NAMES.map(name => <Chip key={name} label={TREND_METRICS[name].label} isSelected={name === metric} onPress={() => setMetric(name)} style={styles.metric} />)}
        </View>
      </Card>
    </>
  )
}
