import fc from 'fast-check'

import { estimateBeatOffsetMs } from './beat-offset'

const BEAT_MS = 500

function listJumpTimesMs(offsetMs) {
  return [4, 5, 6, 7, 8, 9, 10, 11].map(beatIndex => beatIndex * BEAT_MS + offsetMs)
}

it('recovers any constant offset from 0.6 beats early to 0.3 beats late', () => {
  fc.assert(fc.property(fc.integer({ min: -300, max: 150 }), (offsetMs) => {
    expect(estimateBeatOffsetMs(listJumpTimesMs(offsetMs), BEAT_MS)).toBeCloseTo(offsetMs)
  }), { seed: 1 })
})

it('averages jumps that fall on both sides of the half beat', () => {
  const jumpTimesMs = [...listJumpTimesMs(-240), ...listJumpTimesMs(-260)]
  expect(Math.abs(estimateBeatOffsetMs(jumpTimesMs, BEAT_MS) + 250)).toBeLessThanOrEqual(10.001)
})

it('is not moved by one stumble', () => {
  expect(estimateBeatOffsetMs([...listJumpTimesMs(-100), 6040], BEAT_MS)).toBeCloseTo(-100)
})
