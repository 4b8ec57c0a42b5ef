import { formatCount } from '@/domain/format'
import { computeProgress, FULL_TURN, interpolateNumber } from '@/games/math'

import { computeDecay, computeNoise, computeOscillation, easeOut, easeOutBack } from './animation'
import { getEffectAgeMs } from './scene'

import type { Painter } from './painter'
import type { SceneFrame } from './scene'
import type { TimedEffect } from '@/games/game-runner'
import type { Point } from '@/games/math'

/** An effect at the moment of one frame. Particles are a function of it, so they need no state. */
export interface ActiveEffect extends TimedEffect {
  ageMs: number
  isReducedMotion: boolean
}

export type EffectDrawers = Record<string, (painter: Painter, effect: ActiveEffect) => void>

/** Draws each recent effect with the drawer of its type. */
export function drawEffects(painter: Painter, frame: SceneFrame, drawers: EffectDrawers): void {
  for (const effect of frame.effects)
    drawers[effect.type]?.(painter, { ...effect, ageMs: frame.timeMs - effect.timeMs, isReducedMotion: frame.isReducedMotion })
}

export interface BurstOptions {
  colors: readonly string[]
  count: number
  /** How far the fastest particle travels. */
  distance: number
  size: number
  durationMs: number
  shape?: 'dot' | 'spark' | 'shard' | 'star'
  /** How far a particle has fallen at the end. Negative values rise. */
  fallDistance?: number
  /** The centre of the cone, in degrees clockwise from 3 o'clock. */
  direction?: number
  /** The width of the cone, in degrees. 360 by default. */
  spread?: number
}

export const SPARKLE_PATH = 'M0-1Q.16-.16 1 0Q.16 .16 0 1Q-.16 .16-1 0Q-.16-.16 0-1Z'
const SHARD_PATH = 'M-1-.6L.7-.9L1 .5L-.4 .9Z'
const SPARK_TAIL_FRACTION = 0.72

/** Particles that fly out from the effect. Reduced motion draws none. */
export function drawBurst(painter: Painter, effect: ActiveEffect, options: BurstOptions): void {
  const progress = effect.ageMs / options.durationMs
  if (progress >= 1 || effect.isReducedMotion)
    return
  const { colors, count, shape = 'dot', fallDistance = 0, direction = 0, spread = 360 } = options
  for (let index = 0; index < count; index++) {
    const seed = effect.id * 31 + index
    const angle = (direction + spread * ((index + computeNoise(seed, 1)) / count - 0.5)) / 360 * FULL_TURN
    const distance = options.distance * interpolateNumber(0.35, 1, computeNoise(seed, 2)) * easeOut(progress)
    drawParticle(painter, shape, {
      origin: { x: effect.x, y: effect.y + fallDistance * progress ** 2 },
      offset: { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance },
      size: options.size * interpolateNumber(0.55, 1, computeNoise(seed, 3)) * (1 - progress ** 2),
      rotation: (computeNoise(seed, 4) - 0.5) * 900 * (progress + 0.3),
      color: colors[index % colors.length],
    })
  }
}

interface Particle {
  origin: Point
  offset: Point
  size: number
  rotation: number
  color: string
}

function drawParticle(painter: Painter, shape: BurstOptions['shape'], { origin, offset, size, rotation, color }: Particle): void {
  const x = origin.x + offset.x
  const y = origin.y + offset.y
  if (shape === 'dot') {
    painter.drawCircle(x, y, size, color)
  }
  else if (shape === 'spark') {
    const tail = { x: origin.x + offset.x * SPARK_TAIL_FRACTION, y: origin.y + offset.y * SPARK_TAIL_FRACTION }
    painter.drawLine(tail, { x, y }, { color, strokeWidth: size })
  }
  else {
    painter.drawGroup({ x, y, rotation, scale: size }, () => painter.drawPath(shape === 'star' ? SPARKLE_PATH : SHARD_PATH, color))
  }
}

export interface RadialEffectOptions {
  color: string
  radius: number
  durationMs: number
}

/** A ring that expands and thins out. */
export function drawRing(painter: Painter, effect: ActiveEffect, { color, radius, durationMs }: RadialEffectOptions): void {
  const decay = computeDecay(effect.ageMs, durationMs)
  if (decay > 0)
    painter.drawCircle(effect.x, effect.y, radius * easeOut(1 - decay), { color, opacity: Math.min(1, 2 * decay), strokeWidth: 0.5 + decay ** 2 * radius / 7 })
}

/** A glow that fades out. */
export function drawFlash(painter: Painter, effect: ActiveEffect, { color, radius, durationMs }: RadialEffectOptions): void {
  const decay = computeDecay(effect.ageMs, durationMs)
  if (decay > 0)
    painter.drawGlow(effect.x, effect.y, radius * (1.2 - 0.4 * decay), { color, opacity: decay })
}

export const TEXT_OUTLINE_COLOR = '#1E1038'
const FLOATING_TEXT_DURATION_MS = 850
const FLOATING_TEXT_RISE = 46

/** The effect's `label`, or else its `points`, rising and shrinking away. */
export function drawFloatingText(painter: Painter, effect: ActiveEffect, { color = '#FDE68A', size = 28 } = {}): void {
  const progress = effect.ageMs / FLOATING_TEXT_DURATION_MS
  if (progress >= 1)
    return
  const scale = effect.isReducedMotion ? 1 : easeOutBack(computeProgress(progress, 0, 0.2)) * (1 - computeProgress(progress, 0.8, 1))
  const rise = effect.isReducedMotion ? 0 : FLOATING_TEXT_RISE * easeOut(progress)
  painter.drawText(effect.label ?? `+${formatCount(effect.points ?? 0)}`, effect.x, effect.y - 18 - rise, { size: size * scale, color, outlineColor: TEXT_OUTLINE_COLOR })
}

const BANNER_DURATION_MS = 2000

/** The effect's `label` as a headline, with its `points` beneath. */
export function drawBanner(painter: Painter, effect: ActiveEffect, { color = '#FFFFFF', size = 46 } = {}): void {
  const progress = effect.ageMs / BANNER_DURATION_MS
  if (progress >= 1)
    return
  const scale = effect.isReducedMotion ? 1 : easeOutBack(computeProgress(progress, 0, 0.14)) * (1 - computeProgress(progress, 0.92, 1))
  painter.drawGroup({ x: effect.x, y: effect.y, scale }, () => {
    painter.drawText(effect.label ?? '', 0, 0, { size, color, outlineColor: TEXT_OUTLINE_COLOR })
    if (effect.points)
      painter.drawText(`+${formatCount(effect.points)}`, 0, size, { size: size * 0.66, color: '#FDE68A', outlineColor: TEXT_OUTLINE_COLOR })
  })
}

const SHAKE_DURATION_MS = 380

/** The camera's offset, given the amplitude that each effect type shakes it by. Zero under reduced motion. */
export function computeShake(frame: SceneFrame, amplitudes: Record<string, number>): Point {
  if (frame.isReducedMotion)
    return { x: 0, y: 0 }
  const amplitude = Math.max(0, ...Object.entries(amplitudes)
    .map(([type, typeAmplitude]) => typeAmplitude * computeDecay(getEffectAgeMs(frame, type), SHAKE_DURATION_MS)))
  return { x: amplitude * computeOscillation(frame.timeMs, 71), y: amplitude * computeOscillation(frame.timeMs, 53, 0.3) }
}
