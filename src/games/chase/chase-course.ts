import { sampleChance, sampleInteger } from '@/games/random'

import type { Random } from '@/games/random'

/** Positions on the course are in leaps: one jump moves the fox by 1. */
export const STAGE_LENGTH = 75

export const STAGES = [
  { name: 'Meadow', pursuerLeapsPerSec: 1 },
  { name: 'Pinewood', pursuerLeapsPerSec: 1.6 },
  { name: 'Moon Ridge', pursuerLeapsPerSec: 2.2 },
] as const

export const COURSE_LENGTH = STAGE_LENGTH * STAGES.length

/** A `gem` hangs higher than an ordinary leap reaches. A `lantern` drives the pursuer off once. */
export type Pickup = 'coin' | 'gem' | 'lantern'

const GEM_RUN_PROBABILITY = 0.35

export function getStageIndex(position: number): number {
  return Math.min(STAGES.length - 1, Math.floor(position / STAGE_LENGTH))
}

/** Entry `i` hangs at the apex of leap `i`. Runs of coins or gems alternate with gaps, and each stage has one lantern. */
export function createPickups(random: Random): (Pickup | null)[] {
  const pickups: (Pickup | null)[] = []
  while (pickups.length < COURSE_LENGTH) {
    const pickup = pickups.length > 0 && sampleChance(random, GEM_RUN_PROBABILITY) ? 'gem' : 'coin'
    pickups.push(
      ...Array.from<Pickup>({ length: sampleInteger(random, 3, 6) }).fill(pickup),
      ...Array.from<null>({ length: sampleInteger(random, 1, 2) }).fill(null),
    )
  }
  STAGES.forEach((_, stageIndex) => {
    pickups[stageIndex * STAGE_LENGTH + sampleInteger(random, 8, 20)] = 'lantern'
  })
  return pickups.slice(0, COURSE_LENGTH)
}
