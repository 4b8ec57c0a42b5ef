import { clampNumber } from '@/games/math'
import { createRandom, sampleChance, sampleInteger, sampleRange } from '@/games/random'

export const LEDGES_PER_ZONE = 70
export const METRES_PER_LEDGE = 10

export interface ClimbingZone {
  name: string
  /** Ledges per second, between waves. */
  tideSpeed: number
  hazard: 'crumbling' | 'ice' | null
}

export const CLIMBING_ZONES: ClimbingZone[] = [
  { name: 'Sea Cliffs', tideSpeed: 0.85, hazard: null },
  { name: 'Pine Forest', tideSpeed: 1.35, hazard: null },
  { name: 'Red Canyon', tideSpeed: 1.8, hazard: 'crumbling' },
  { name: 'Glacier', tideSpeed: 2.25, hazard: 'ice' },
  { name: 'Aurora Peak', tideSpeed: 2.7, hazard: 'ice' },
]

export const SUMMIT_LEDGE_INDEX = LEDGES_PER_ZONE * CLIMBING_ZONES.length

const CENTRE_X = 195
const HAZARD_PROBABILITY = 0.35
/** One ledge in each group of this size holds a gem. */
const LEDGES_PER_GEM = 10

export interface Ledge {
  x: number
  kind: 'rock' | 'crumbling' | 'ice' | 'rest' | 'summit'
  hasGem: boolean
}

export function getZoneIndex(ledgeIndex: number): number {
  return clampNumber(Math.floor(ledgeIndex / LEDGES_PER_ZONE), 0, CLIMBING_ZONES.length - 1)
}

/** Ledges zigzag up the cliff. A rest ledge starts each zone. */
export function createLedges(seed: number): Ledge[] {
  const random = createRandom(seed)
  const ledges = Array.from({ length: SUMMIT_LEDGE_INDEX }, (_, ledgeIndex): Ledge => {
    if (ledgeIndex % LEDGES_PER_ZONE === 0)
      return { x: CENTRE_X, kind: 'rest', hasGem: false }
    const { hazard } = CLIMBING_ZONES[getZoneIndex(ledgeIndex)]
    const direction = ledgeIndex % 2 === 0 ? -1 : 1
    return {
      x: CENTRE_X + direction * sampleRange(random, 52, 84),
      kind: hazard !== null && sampleChance(random, HAZARD_PROBABILITY) ? hazard : 'rock',
      hasGem: false,
    }
  })
  for (let groupStart = 0; groupStart < SUMMIT_LEDGE_INDEX; groupStart += LEDGES_PER_GEM)
    ledges[groupStart + sampleInteger(random, 2, LEDGES_PER_GEM - 1)].hasGem = true
  return [...ledges, { x: CENTRE_X, kind: 'summit', hasGem: false }]
}
