import { MAX_STREAK_GAP_MS } from '@/domain/session/workout-timeline'
import { clampNumber, computeModulo, interpolateNumber } from '@/games/math'

import { REVEAL_JUMP_COUNT } from './reveal'

const DEFAULT_PERIOD_MS = 500
/** The weight of the latest gap in the period. */
const PERIOD_SMOOTHING = 0.5
/** How late the next jump may be reported, by a polled watch, before the companion stops. */
const MAX_REPORT_DELAY_MS = 450
/** The time in which most of a phase error is corrected. */
const PHASE_CORRECTION_MS = 260
const REVEAL_EASING_MS = 220
/** The time that the rope takes to swing up from the floor, or to fall back to it. */
const ROPE_SWING_MS = 200
/** After a longer gap between frames the animation resumes where it was. */
const MAX_STEP_MS = 100

/**
 * A jump is reported only after its landing, so the companion cannot wait for it. It runs its own hop cycle,
 * which is pulled towards the user's period and phase. Times are on the monotonic clock.
 */
export interface CompanionMotion {
  timeMs: number
  periodMs: number
  lastJumpMs: number
  isHopping: boolean
  /** In turns. 0 is the bottom of a landing, when the user's acceleration peaks. */
  phase: number
  /** Added to `phase` to give the rope's: 0.5 while hopping, and 0 once it lies on the floor. */
  ropeOffset: number
  jumpCount: number
  /** 0 is a silhouette and 1 is full colour. */
  revealFraction: number
  celebrationStartMs: number
}

function computeRevealFraction(jumpCount: number): number {
  return Math.min(1, jumpCount / REVEAL_JUMP_COUNT)
}

export function createCompanionMotion(timeMs: number, jumpCount: number): CompanionMotion {
  return {
    timeMs,
    jumpCount,
    periodMs: DEFAULT_PERIOD_MS,
    lastJumpMs: -Infinity,
    isHopping: false,
    phase: 0,
    ropeOffset: 0,
    revealFraction: computeRevealFraction(jumpCount),
    celebrationStartMs: -Infinity,
  }
}

export function addCompanionJump(motion: CompanionMotion, jumpMs: number): void {
  const gapMs = jumpMs - motion.lastJumpMs
  if (gapMs > 0 && gapMs <= MAX_STREAK_GAP_MS)
    motion.periodMs = interpolateNumber(motion.periodMs, gapMs, PERIOD_SMOOTHING)
  motion.lastJumpMs = jumpMs
  motion.jumpCount += 1
  if (motion.jumpCount % REVEAL_JUMP_COUNT === 0)
    motion.celebrationStartMs = jumpMs
}

function advanceHop(motion: CompanionMotion, stepMs: number): void {
  const sinceJumpMs = motion.timeMs - motion.lastJumpMs
  const isUserJumping = sinceJumpMs < motion.periodMs + MAX_REPORT_DELAY_MS
  motion.isHopping ||= isUserJumping
  if (!motion.isHopping)
    return
  const phaseError = computeModulo(sinceJumpMs / motion.periodMs - motion.phase + 0.5, 1) - 0.5
  const phase = motion.phase + Math.max(0, stepMs / motion.periodMs + phaseError * stepMs / PHASE_CORRECTION_MS)
  // The last hop is finished, never cut off in the air.
  motion.isHopping = isUserJumping || phase < 1
  motion.phase = motion.isHopping ? phase % 1 : 0
}

function advanceRope(motion: CompanionMotion, stepMs: number): void {
  const ropeOffset = motion.ropeOffset + 0.5 * stepMs / ROPE_SWING_MS
  if (motion.isHopping && motion.ropeOffset <= 0.5)
    motion.ropeOffset = Math.min(0.5, ropeOffset)
  else if (motion.ropeOffset > 0)
    motion.ropeOffset = ropeOffset < 1 ? ropeOffset : 0
}

/** Changes `motion` in place. Call it once per frame. */
export function advanceCompanionMotion(motion: CompanionMotion, timeMs: number): void {
  const elapsedMs = timeMs - motion.timeMs
  const stepMs = clampNumber(elapsedMs, 0, MAX_STEP_MS)
  advanceHop(motion, stepMs)
  advanceRope(motion, stepMs)
  motion.revealFraction = interpolateNumber(motion.revealFraction, computeRevealFraction(motion.jumpCount), clampNumber(elapsedMs / REVEAL_EASING_MS, 0, 1))
  motion.timeMs = timeMs
}
