import { sampleRange } from '@/games/random'
import { GAME_STEP_SEC } from '@/games/simulation'

import type { Random } from '@/games/random'

export type PursuerPhase = 'stalking' | 'warning' | 'surging' | 'easing'

export interface Pursuer {
  position: number
  phase: PursuerPhase
  phaseEndMs: number
  /** A multiple of the stage's speed. It follows the phase smoothly. */
  speedFactor: number
}

/** The pursuer never falls further behind than this, in leaps. */
export const MAX_LEAD = 8

const PHASES: Record<PursuerPhase, { next: PursuerPhase, speedFactor: number, minMs: number, maxMs: number }> = {
  stalking: { next: 'warning', speedFactor: 0.95, minMs: 5000, maxMs: 9000 },
  warning: { next: 'surging', speedFactor: 0.8, minMs: 1600, maxMs: 1600 },
  surging: { next: 'easing', speedFactor: 1.85, minMs: 3500, maxMs: 4500 },
  easing: { next: 'stalking', speedFactor: 0.45, minMs: 3500, maxMs: 4500 },
}
const ACCELERATION_PER_SEC = 4

export function createPursuer(): Pursuer {
  return { position: -MAX_LEAD, phase: 'stalking', phaseEndMs: PHASES.stalking.maxMs, speedFactor: 0 }
}

export function startPhase(pursuer: Pursuer, phase: PursuerPhase, timeMs: number, random: Random): void {
  pursuer.phase = phase
  pursuer.phaseEndMs = timeMs + sampleRange(random, PHASES[phase].minMs, PHASES[phase].maxMs)
}

/** Returns whether a new phase began. */
export function advancePhase(pursuer: Pursuer, timeMs: number, random: Random): boolean {
  if (timeMs < pursuer.phaseEndMs)
    return false
  startPhase(pursuer, PHASES[pursuer.phase].next, timeMs, random)
  return true
}

export function movePursuer(pursuer: Pursuer, leapsPerSec: number, foxPosition: number): void {
  pursuer.speedFactor += (PHASES[pursuer.phase].speedFactor - pursuer.speedFactor) * ACCELERATION_PER_SEC * GAME_STEP_SEC
  pursuer.position = Math.max(foxPosition - MAX_LEAD, pursuer.position + leapsPerSec * pursuer.speedFactor * GAME_STEP_SEC)
}
