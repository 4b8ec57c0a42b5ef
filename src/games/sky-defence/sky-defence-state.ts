import type { Point } from '@/games/math'
import type { Random } from '@/games/random'
import type { GameState } from '@/games/simulation'
import type { Streak } from '@/games/streak'

/** World coordinates. */
export const SKY_LAYOUT = {
  turret: { x: 212, y: 612 },
  barrelLength: 66,
  /** Above the top of the tallest screen. */
  spawnY: -220,
  /** Invaders dive to this line. Below it they cruise, and the turret can aim at them. */
  rangeY: 165,
  /** An invader that gets here costs a life. */
  cityY: 520,
  banner: { x: 195, y: 300 },
}

export const INVADER_KINDS = ['scout', 'darter', 'armoured', 'boss'] as const
export type InvaderKind = typeof INVADER_KINDS[number]

export interface Invader extends Point {
  kind: InvaderKind
  health: number
  /** The line that it sways about. */
  centreX: number
  swayPhase: number
  lastHitMs: number
}

export interface Shot extends Point {
  /** Radians clockwise from straight up. */
  angle: number
  /** `null` for a shot with nothing to aim at, which bursts as a firework. */
  target: Invader | null
}

export interface SkyDefenceState extends GameState {
  random: Random
  waveIndex: number
  /** When the rest before `waveIndex` ends. */
  restEndMs: number
  /** The formations of this wave that have not appeared yet. */
  pendingFormations: InvaderKind[][]
  nextFormationMs: number
  invaders: Invader[]
  shots: Shot[]
  /** Radians clockwise from straight up. */
  turretAngle: number
  streak: Streak
  /** `null` while there is no shock wave. */
  shockWave: { radius: number, hitInvaders: Invader[] } | null
  lifeCount: number
  destroyedCount: number
  hasWon: boolean
}
