import { FULL_TURN } from '@/games/math'
import { sampleInteger, sampleItem, sampleRange } from '@/games/random'
import { GAME_STEP_SEC } from '@/games/simulation'

import { SKY_LAYOUT } from './sky-defence-state'

import type { Invader, InvaderKind, SkyDefenceState } from './sky-defence-state'
import type { Random } from '@/games/random'

export const INVADER_TYPES = {
  scout: { health: 1, points: 50, radius: 28, descentPerSec: 34, swayDistance: 20, swayPeriodMs: 3400 },
  darter: { health: 1, points: 80, radius: 26, descentPerSec: 54, swayDistance: 38, swayPeriodMs: 1700 },
  armoured: { health: 3, points: 150, radius: 34, descentPerSec: 26, swayDistance: 12, swayPeriodMs: 4200 },
  boss: { health: 50, points: 2000, radius: 70, descentPerSec: 7, swayDistance: 70, swayPeriodMs: 7000 },
} satisfies Record<InvaderKind, unknown>

interface Wave {
  /** The total health of its invaders, apart from the boss. */
  health: number
  /** The rate at which that health arrives. A player who fires faster keeps the sky clear. */
  healthPerSec: number
  /** Sampled evenly, so a repeated kind is more common. */
  kinds: InvaderKind[]
  hasBoss?: boolean
}

export const WAVES: Wave[] = [
  { health: 20, healthPerSec: 1.1, kinds: ['scout'] },
  { health: 28, healthPerSec: 1.45, kinds: ['scout', 'scout', 'darter'] },
  { health: 38, healthPerSec: 1.95, kinds: ['scout', 'darter', 'armoured'] },
  { health: 50, healthPerSec: 2.6, kinds: ['scout', 'darter', 'darter', 'armoured'] },
  { health: 36, healthPerSec: 1.1, kinds: ['scout', 'darter'], hasBoss: true },
]

const FIELD = { left: 70, right: 320 }
/** The dive closes vertical distances, so `y` is much larger than the V that arrives. */
const FORMATION_SPACING = { x: 64, y: 1200 }
/** The speed of the dive, per unit of distance left to `rangeY`. */
const DIVE_RATE_PER_SEC = 2.2

export function createFormations(random: Random, wave: Wave): InvaderKind[][] {
  const formations: InvaderKind[][] = wave.hasBoss ? [['boss']] : []
  for (let health = 0; health < wave.health;) {
    const kind = sampleItem(random, wave.kinds)
    const size = kind === 'armoured' ? sampleInteger(random, 1, 2) : sampleInteger(random, 3, 4)
    formations.push(Array.from<InvaderKind>({ length: size }).fill(kind))
    health += size * INVADER_TYPES[kind].health
  }
  return formations
}

/** Adds a formation in a V above the screen, and schedules the next one. */
export function spawnFormation(state: SkyDefenceState, kinds: InvaderKind[]): void {
  const isBoss = kinds[0] === 'boss'
  const spacingX = FORMATION_SPACING.x * INVADER_TYPES[kinds[0]].radius / INVADER_TYPES.scout.radius
  const halfWidth = (kinds.length - 1) / 2 * spacingX
  const centreX = isBoss ? (FIELD.left + FIELD.right) / 2 : sampleRange(state.random, FIELD.left + halfWidth, FIELD.right - halfWidth)
  const swayPhase = sampleRange(state.random, 0, 1)
  kinds.forEach((kind, index) => {
    const offset = index - (kinds.length - 1) / 2
    const x = centreX + offset * spacingX
    const y = SKY_LAYOUT.spawnY - Math.floor(Math.abs(offset)) * FORMATION_SPACING.y
    state.invaders.push({ kind, x, y, centreX: x, swayPhase, health: INVADER_TYPES[kind].health, lastHitMs: Number.NEGATIVE_INFINITY })
  })
  const health = isBoss ? INVADER_TYPES.armoured.health : kinds.length * INVADER_TYPES[kinds[0]].health
  state.nextFormationMs = state.timeMs + 1000 * health / WAVES[state.waveIndex].healthPerSec
}

export function moveInvader(invader: Invader, timeMs: number): void {
  const { descentPerSec, swayDistance, swayPeriodMs } = INVADER_TYPES[invader.kind]
  const divePerSec = DIVE_RATE_PER_SEC * Math.max(0, SKY_LAYOUT.rangeY + 20 - invader.y)
  invader.y += (descentPerSec + divePerSec) * GAME_STEP_SEC
  invader.x = invader.centreX + swayDistance * Math.sin((timeMs / swayPeriodMs + invader.swayPhase) * FULL_TURN)
}
