import { formatCount } from '@/domain/format'

import type { TrendMetric } from '@/domain/trend'

function formatActiveTime(activeSec: number): string {
  const minutes = Math.round(activeSec / 60)
  if (activeSec > 0 && activeSec < 60)
    return `${Math.round(activeSec)} s`
  return minutes < 60 ? `${minutes} min` : `${formatCount(Math.floor(minutes / 60))} h ${minutes % 60} min`
}

export const TREND_METRICS: Record<TrendMetric, { label: string, noun: string, formatValue: (value: number) => string }> = {
  jumpCount: { label: 'Jumps', noun: 'jumps', formatValue: formatCount },
  activeSec: { label: 'Time', noun: 'active', formatValue: formatActiveTime },
  calories: { label: 'Calories', noun: 'kcal', formatValue: formatCount },
}
