import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'

import type { RandomGenerator } from 'pure-rand'

/** A seeded generator. Drawing from it advances it in place, so it belongs in a game's state. */
export type Random = RandomGenerator

const FRACTION_RESOLUTION = 2 ** 24

export function createRandom(seed: number): Random {
  // The first outputs of xoroshiro128plus are correlated for adjacent seeds; the jump removes that.
  const random = xoroshiro128plus(seed)
  random.unsafeJump?.()
  return random
}

/** An integer from `min` to `max`, both included. */
export function sampleInteger(random: Random, min: number, max: number): number {
  return unsafeUniformIntDistribution(min, max, random)
}

/** A number from `min`, included, to `max`, excluded. */
export function sampleRange(random: Random, min: number, max: number): number {
  return min + (max - min) * sampleInteger(random, 0, FRACTION_RESOLUTION - 1) / FRACTION_RESOLUTION
}

export function sampleChance(random: Random, probability: number): boolean {
  return sampleRange(random, 0, 1) < probability
}

export function sampleItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[sampleInteger(random, 0, items.length - 1)]
}
