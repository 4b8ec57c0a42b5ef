import { computeDistance, computeProgress } from '@/games/math'
import { sampleRange } from '@/games/random'
import { awardPoints, GAME_STEP_SEC } from '@/games/simulation'

import { INVADER_KINDS, SKY_LAYOUT } from './sky-defence-state'
import { INVADER_TYPES } from './sky-invaders'

import type { Invader, Shot, SkyDefenceState } from './sky-defence-state'
import type { Point } from '@/games/math'

export const SHOCK_WAVE_STREAK = 20
export const MAX_SHOCK_WAVE_RADIUS = 520

const SHOT_SPEED = 760
const SHOCK_WAVE_SPEED = 560
const SHOCK_WAVE_DAMAGE = 3
const FIREWORK = { maxAngle: 0.4, y: 280, points: 10 }

function computeAngle(from: Point, to: Point): number {
  return Math.atan2(to.x - from.x, from.y - to.y)
}

/** The invader in range that is nearest the city, unless the shots in flight will already destroy it. */
export function findTarget({ invaders, shots }: SkyDefenceState): Invader | null {
  return invaders
    .filter(invader => invader.y >= SKY_LAYOUT.rangeY && invader.health > shots.filter(shot => shot.target === invader).length)
    .reduce<Invader | null>((nearest, invader) => (nearest && nearest.y >= invader.y ? nearest : invader), null)
}

export function fireShot(state: SkyDefenceState): void {
  const { turret, barrelLength } = SKY_LAYOUT
  const target = findTarget(state)
  const angle = target ? computeAngle(turret, target) : sampleRange(state.random, -FIREWORK.maxAngle, FIREWORK.maxAngle)
  const muzzle = { x: turret.x + Math.sin(angle) * barrelLength, y: turret.y - Math.cos(angle) * barrelLength }
  state.turretAngle = angle
  state.shots.push({ ...muzzle, angle, target })
  state.effects.push({ type: 'shot', ...muzzle })
}

/** An invader is worth double at the top of the range, falling to its base points at the city. */
function computeKillPoints(invader: Invader): number {
  const altitude = computeProgress(invader.y, SKY_LAYOUT.cityY, SKY_LAYOUT.rangeY)
  return Math.round(INVADER_TYPES[invader.kind].points * (1 + altitude) / 10) * 10
}

function damageInvader(state: SkyDefenceState, invader: Invader, damage: number, impact: Point): void {
  const variant = INVADER_KINDS.indexOf(invader.kind)
  invader.health = Math.max(0, invader.health - damage)
  invader.lastHitMs = state.timeMs
  if (invader.health > 0) {
    state.effects.push({ type: 'hit', x: impact.x, y: impact.y, variant })
    return
  }
  state.destroyedCount += 1
  awardPoints(state, { type: invader.kind === 'boss' ? 'bossKill' : 'kill', x: invader.x, y: invader.y, variant, points: computeKillPoints(invader) })
}

/** Returns whether the shot is still in flight. */
function moveShot(state: SkyDefenceState, shot: Shot): boolean {
  const target = shot.target?.health ? shot.target : null
  if (target)
    shot.angle = computeAngle(shot, target)
  shot.x += Math.sin(shot.angle) * SHOT_SPEED * GAME_STEP_SEC
  shot.y -= Math.cos(shot.angle) * SHOT_SPEED * GAME_STEP_SEC
  if (target) {
    const hasHit = computeDistance(shot, target) < INVADER_TYPES[target.kind].radius * 0.6
    if (hasHit)
      damageInvader(state, target, 1, shot)
    return !hasHit
  }
  if (shot.y > FIREWORK.y)
    return computeDistance(shot, SKY_LAYOUT.turret) < MAX_SHOCK_WAVE_RADIUS
  awardPoints(state, { type: 'firework', x: shot.x, y: shot.y, points: FIREWORK.points })
  return false
}

export function moveShots(state: SkyDefenceState): void {
  state.shots = state.shots.filter(shot => moveShot(state, shot))
}

export function releaseShockWave(state: SkyDefenceState): void {
  state.shockWave = { radius: 0, hitInvaders: [] }
  state.effects.push({ type: 'shockWave', ...SKY_LAYOUT.turret })
}

export function expandShockWave(state: SkyDefenceState): void {
  const { shockWave } = state
  if (!shockWave)
    return
  shockWave.radius += SHOCK_WAVE_SPEED * GAME_STEP_SEC
  for (const invader of state.invaders) {
    if (invader.health > 0 && computeDistance(invader, SKY_LAYOUT.turret) <= shockWave.radius && !shockWave.hitInvaders.includes(invader)) {
      shockWave.hitInvaders.push(invader)
      damageInvader(state, invader, SHOCK_WAVE_DAMAGE, invader)
    }
  }
  if (shockWave.radius >= MAX_SHOCK_WAVE_RADIUS)
    state.shockWave = null
}
