import { addCompanionJump, createCompanionMotion } from '@/domain/companion/companion-motion'

import type { CompanionFrame } from '@/components/companion/companion-scene'
import type { CompanionMotion } from '@/domain/companion/companion-motion'

const TIME_MS = 10_000

function createHoppingMotion(jumpCount: number, phase: number): CompanionMotion {
  return { ...createCompanionMotion(TIME_MS, jumpCount), isHopping: true, phase, ropeOffset: 0.5 }
}

function createRevealMotion(): CompanionMotion {
  const motion = createHoppingMotion(99, 0.4)
  addCompanionJump(motion, TIME_MS - 560)
  return motion
}

/** One frame of each state of a companion. */
export const COMPANION_STATES: Record<string, Pick<CompanionFrame, 'activity' | 'motion'>> = {
  silhouette: { activity: 'ready', motion: createCompanionMotion(TIME_MS, 0) },
  partlyRevealed: { activity: 'ready', motion: createHoppingMotion(70, 0.45) },
  reveal: { activity: 'ready', motion: createRevealMotion() },
  landing: { activity: 'ready', motion: createHoppingMotion(120, 0.02) },
  takeOff: { activity: 'ready', motion: createHoppingMotion(120, 0.33) },
  idle: { activity: 'ready', motion: createCompanionMotion(TIME_MS, 120) },
  resting: { activity: 'resting', motion: createCompanionMotion(TIME_MS, 120) },
  interrupted: { activity: 'interrupted', motion: createCompanionMotion(TIME_MS, 120) },
}
