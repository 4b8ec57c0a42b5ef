import type { Painter } from './painter'
import type { Viewport } from './viewport'
import type { TimedEffect } from '@/games/game-runner'
import type { GameState } from '@/games/simulation'

/** What every scene knows about the screen and the time. */
export interface SceneContext {
  viewport: Viewport
  /** For scenery and idle animation. It also runs before the round, and is 0 under reduced motion. */
  ambientMs: number
  isReducedMotion: boolean
}

/** Everything that a frame of a game depends on. A scene keeps no state of its own. */
export interface SceneFrame<State extends GameState = GameState> extends SceneContext {
  state: State
  /** Game time. It stops in a pause and goes on after the game is over, for the closing animation. */
  timeMs: number
  /** The effects of the last `EFFECT_LIFETIME_MS`, oldest first. */
  effects: readonly TimedEffect[]
}

/** Runs `draw` in world coordinates. */
export function drawInViewport(painter: Painter, viewport: Viewport, draw: () => void): void {
  painter.drawGroup({ x: -viewport.left * viewport.scale, y: -viewport.top * viewport.scale, scale: viewport.scale }, draw)
}

/** The time since the latest effect of `type`, or infinity when there is no recent one. */
export function getEffectAgeMs({ effects, timeMs }: SceneFrame, type: string): number {
  for (let index = effects.length - 1; index >= 0; index--) {
    if (effects[index].type === type)
      return timeMs - effects[index].timeMs
  }
  return Number.POSITIVE_INFINITY
}
