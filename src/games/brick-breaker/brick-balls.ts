import { awardPoints, GAME_STEP_SEC } from '@/games/simulation'

import { BRICK_LAYOUT, getBrick, getCellAt, getCellCentre } from './brick-wall'

import type { Ball, BrickBreakerState } from './brick-breaker-state'
import type { Cell } from './brick-wall'

export const BALL_RADIUS = 8
export const BARREL_LENGTH = 52
const BALL_SPEED = 640
const HITS_PER_BALL = 3
const HITS_PER_PIERCING_BALL = 4
const BOMB_DAMAGE = 2
const POINTS_PER_HEALTH = 10
/** A falling ball is lost here. */
const FLOOR_Y = 620

/** `angle` is in radians clockwise from straight up. */
export function createBall(angle: number, isPiercing: boolean): Ball {
  const { launcher } = BRICK_LAYOUT
  const position = { x: launcher.x + Math.sin(angle) * BARREL_LENGTH, y: launcher.y - Math.cos(angle) * BARREL_LENGTH }
  return {
    ...position,
    velocityX: Math.sin(angle) * BALL_SPEED,
    velocityY: -Math.cos(angle) * BALL_SPEED,
    remainingHitCount: isPiercing ? HITS_PER_PIERCING_BALL : HITS_PER_BALL,
    isPiercing,
    lastBounce: position,
  }
}

function explodeBomb(state: BrickBreakerState, cell: Cell): void {
  state.effects.push({ type: 'bomb', ...getCellCentre(state.wall, cell) })
  for (const rowOffset of [-1, 0, 1]) {
    for (const columnOffset of [-1, 0, 1])
      damageBrick(state, { rowIndex: cell.rowIndex + rowOffset, columnIndex: cell.columnIndex + columnOffset }, BOMB_DAMAGE)
  }
}

export function damageBrick(state: BrickBreakerState, cell: Cell, damage: number): void {
  const brick = getBrick(state.wall, cell)
  if (!brick)
    return
  const effect = { ...getCellCentre(state.wall, cell), variant: cell.rowIndex }
  brick.health -= damage
  if (brick.health > 0) {
    state.effects.push({ type: 'crack', ...effect })
    return
  }
  state.wall.rows[cell.rowIndex][cell.columnIndex] = null
  state.brokenBrickCount += 1
  awardPoints(state, { type: 'break', ...effect, points: POINTS_PER_HEALTH * brick.maxHealth * (state.levelIndex + 1) })
  if (brick.isBomb)
    explodeBomb(state, cell)
}

function isOutsideField(axis: 'x' | 'y', leadingEdge: number): boolean {
  return axis === 'x'
    ? leadingEdge < BRICK_LAYOUT.left || leadingEdge > BRICK_LAYOUT.right
    : leadingEdge < BRICK_LAYOUT.ceilingY
}

/** Moves the ball along one axis, or reflects it when its leading edge would enter a brick or leave the field. */
function moveAlongAxis(state: BrickBreakerState, ball: Ball, axis: 'x' | 'y'): void {
  const velocityKey = axis === 'x' ? 'velocityX' : 'velocityY'
  const nextPosition = ball[axis] + ball[velocityKey] * GAME_STEP_SEC
  const leadingEdge = nextPosition + Math.sign(ball[velocityKey]) * BALL_RADIUS
  const cell = getCellAt(state.wall, { x: ball.x, y: ball.y, [axis]: leadingEdge })
  let isBlocked = isOutsideField(axis, leadingEdge)
  if (!isBlocked && ball.remainingHitCount > 0 && getBrick(state.wall, cell)) {
    damageBrick(state, cell, ball.isPiercing ? Number.POSITIVE_INFINITY : 1)
    ball.remainingHitCount -= 1
    isBlocked = !ball.isPiercing
  }
  if (isBlocked) {
    ball[velocityKey] *= -1
    ball.lastBounce = { x: ball.x, y: ball.y }
  }
  else {
    ball[axis] = nextPosition
  }
}

export function moveBalls(state: BrickBreakerState): void {
  for (const ball of state.balls) {
    moveAlongAxis(state, ball, 'x')
    moveAlongAxis(state, ball, 'y')
  }
  state.balls = state.balls.filter(ball => ball.remainingHitCount > 0 && ball.y < FLOOR_Y)
}
