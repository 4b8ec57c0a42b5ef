import { computeModulo } from '@/games/math'

import { addCompanionJump, advanceCompanionMotion, createCompanionMotion } from './companion-motion'

const FRAME_MS = 16

/** A user who jumps `jumpCount` times, each reported `delayMs` late. Returns the motion at every frame. */
function recordFrames({ jumpCount, periodMs, delayMs = 60, initialJumpCount = 0 }) {
  const motion = createCompanionMotion(0, initialJumpCount)
  const frames = []
  for (let timeMs = 0, jumpIndex = 0; timeMs < jumpCount * periodMs + 3000; timeMs += FRAME_MS) {
    if (jumpIndex < jumpCount && timeMs >= jumpIndex * periodMs + delayMs)
      addCompanionJump(motion, periodMs * jumpIndex++)
    advanceCompanionMotion(motion, timeMs)
    frames.push({ ...motion })
  }
  return frames
}

describe('companion motion', () => {
  it.each([[800, 60], [500, 60], [300, 60], [420, 350]])('lands within 30 ms of a user with a period of %i ms, reported %i ms late', (periodMs, delayMs) => {
    const frames = recordFrames({ jumpCount: 20, periodMs, delayMs }).filter(({ timeMs }) => timeMs > 8 * periodMs && timeMs < 19 * periodMs)
    const errorsMs = frames.map(({ timeMs, phase }) => periodMs * Math.abs(computeModulo(timeMs / periodMs - phase + 0.5, 1) - 0.5))
    expect(Math.max(...errorsMs)).toBeLessThan(30)
  })

  it('never skips or reverses part of a hop', () => {
    const frames = recordFrames({ jumpCount: 12, periodMs: 700, delayMs: 300 })
    expect(Math.max(...frames.slice(1).map(({ phase }, index) => computeModulo(phase - frames[index].phase, 1)))).toBeLessThan(0.08)
  })

  it('comes to rest on the ground, with the rope down, after the user stops', () => {
    expect(recordFrames({ jumpCount: 5, periodMs: 500 }).at(-1)).toMatchObject({ isHopping: false, phase: 0, ropeOffset: 0 })
  })

  it('is revealed in proportion to the count', () => {
    expect(recordFrames({ jumpCount: 40, periodMs: 300 }).at(-1).revealFraction).toBeCloseTo(0.4)
  })

  it('celebrates the hundredth jump, counting those of an earlier source', () => {
    expect(recordFrames({ jumpCount: 5, periodMs: 500, initialJumpCount: 97 }).at(-1).celebrationStartMs).toBe(1000)
  })
})
