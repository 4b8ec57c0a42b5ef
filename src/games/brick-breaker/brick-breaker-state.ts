import type { Wall } from './brick-wall'
import type { Point } from '@/games/math'
import type { GameState } from '@/games/simulation'
import type { Streak } from '@/games/streak'

export type PowerUp = 'multiBall' | 'piercing'

export interface Ball extends Point {
  velocityX: number
  velocityY: number
  /** The ball fizzles out when this reaches 0. */
  remainingHitCount: number
  isPiercing: boolean
  /** Where it last changed direction, which is as far back as its trail reaches. */
  lastBounce: Point
}

export interface BrickBreakerState extends GameState {
  wall: Wall
  balls: Ball[]
  levelIndex: number
  streak: Streak
  powerUp: PowerUp
  /** Shots left with `powerUp`. */
  poweredShotCount: number
  /** Per column, how many more bricks the barrier stops. */
  barrierHealths: number[]
  brokenBrickCount: number
  hasClearedWall: boolean
}
