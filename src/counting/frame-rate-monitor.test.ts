import { createFrameRateMonitor, stepFrameRateMonitor } from './frame-rate-monitor'

/** Each period is [frameRateFps, durationMs]. Returns the result of every frame. */
function monitorPeriods(...periods) {
  const monitor = createFrameRateMonitor()
  let timestampMs = 0
  return periods.flatMap(([frameRateFps, durationMs]) =>
    Array.from({ length: Math.ceil(frameRateFps * durationMs / 1000) }, () => stepFrameRateMonitor(monitor, timestampMs += 1000 / frameRateFps)))
}

describe('stepFrameRateMonitor', () => {
  it('accepts 24 fps', () => {
    expect(monitorPeriods([24, 10_000])).not.toContain(true)
  })

  it('reports 12 fps', () => {
    expect(monitorPeriods([12, 3500]).at(-1)).toBe(true)
  })

  it('does not take a stopped camera for a slow one', () => {
    expect(monitorPeriods([30, 2000], [0.1, 10_000], [30, 5000])).not.toContain(true)
  })

  it('keeps the warning just above the limit', () => {
    expect(monitorPeriods([12, 4000], [18, 10_000]).at(-1)).toBe(true)
  })

  it('clears the warning when the rate recovers', () => {
    expect(monitorPeriods([12, 4000], [30, 7000]).at(-1)).toBe(false)
  })
})
