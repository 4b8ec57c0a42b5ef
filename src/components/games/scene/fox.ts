import { FULL_TURN } from '@/games/math'

import { oscillate } from './animation'
import { drawFoxHead, FOX_COLORS } from './fox-head'
import { createVerticalGradient } from './paint-style'

import type { FoxExpression } from './fox-head'
import type { Painter } from './painter'

export type FoxPose = 'idle' | 'jump' | 'cheer' | 'reach' | 'hurt'

export interface FoxOptions {
  /** The point between the feet. */
  x: number
  y: number
  /** At 1 the fox is 116 tall. */
  scale?: number
  pose?: FoxPose
  /** Replaces the pose's own expression. */
  expression?: FoxExpression
  /** Drives blinking, breathing and the tail. */
  ambientMs: number
  /** From `computeHop`: positive is tall and thin, negative is squashed. */
  stretch?: number
  /** Degrees clockwise about the feet. */
  rotation?: number
  /** Turns the face: -1 left, 1 right. */
  gazeX?: number
  /** Draws a rope, in turns: 0 under the feet, 0.5 overhead. */
  ropePhase?: number
}

interface Rig {
  /** Of the right side; the left side mirrors it. */
  hand: { x: number, y: number }
  foot: { x: number, y: number }
  expression: FoxExpression
}

const RIGS: Record<FoxPose, Rig> = {
  idle: { hand: { x: 27, y: -27 }, foot: { x: 11, y: -4 }, expression: 'smile' },
  jump: { hand: { x: 38, y: -42 }, foot: { x: 15, y: -7 }, expression: 'grin' },
  cheer: { hand: { x: 49, y: -66 }, foot: { x: 16, y: -5 }, expression: 'joy' },
  reach: { hand: { x: 47, y: -78 }, foot: { x: 8, y: -3 }, expression: 'determined' },
  hurt: { hand: { x: 42, y: -52 }, foot: { x: 21, y: -8 }, expression: 'dizzy' },
}
const ROPE_HAND = { x: 39, y: -38 }
const BODY_GRADIENT = createVerticalGradient(-56, -10, [FOX_COLORS.shade, FOX_COLORS.fur], [0, 0.55])

/** The mascot from the front. */
export function drawFox(painter: Painter, options: FoxOptions): void {
  const { x, y, scale, pose = 'idle', ambientMs, stretch = 0, rotation, gazeX, ropePhase } = options
  const rig = ropePhase === undefined ? RIGS[pose] : { ...RIGS[pose], hand: ROPE_HAND }
  const breath = oscillate(ambientMs, 2400)

  painter.drawGroup({ x, y, rotation, scale, scaleX: 1 - 0.7 * stretch, scaleY: 1 + stretch }, () => {
    drawRope(painter, ropePhase, 'behind')
    painter.drawGroup({ x: 10, y: -24, rotation: 7 * oscillate(ambientMs, 1300) + 90 * stretch }, () => drawFoxTail(painter))
    painter.drawCached(`fox-body:${pose}:${ropePhase === undefined}`, () => drawBody(painter, rig))
    painter.drawGroup({ y: -72 + breath, rotation: 1.5 * breath }, () => drawFoxHead(painter, { expression: options.expression ?? rig.expression, ambientMs, gazeX }))
    drawRope(painter, ropePhase, 'inFront')
  })
}

/** From its root at the origin, curling up to the right. */
export function drawFoxTail(painter: Painter): void {
  painter.drawCached('fox-tail', () => {
    painter.drawPath('M0 8C34 20 60-4 46-42C38-20 20-12 0-9Z', FOX_COLORS.shade)
    painter.drawPath('M46-42C51-29 51-17 47-9L43-15L39-11L37-19L32-22C39-27 43-34 46-42Z', FOX_COLORS.cream)
  })
}

function drawBody(painter: Painter, { hand, foot }: Rig): void {
  for (const side of [-1, 1]) {
    painter.drawLine({ x: 9 * side, y: -18 }, { x: foot.x * side, y: foot.y - 2 }, { color: FOX_COLORS.paw, strokeWidth: 9 })
    painter.drawOval({ x: (foot.x + 2) * side, y: foot.y, radiusX: 8, radiusY: 4.5 }, FOX_COLORS.paw)
    painter.drawLine({ x: 13 * side, y: -44 }, { x: hand.x * side, y: hand.y }, { color: FOX_COLORS.shade, strokeWidth: 9 })
    painter.drawCircle(hand.x * side, hand.y, 5.6, FOX_COLORS.paw)
  }
  painter.drawRect({ x: -19, y: -56, width: 38, height: 45, cornerRadius: 18 }, { color: BODY_GRADIENT })
  painter.drawOval({ x: 0, y: -29, radiusX: 11, radiusY: 14 }, FOX_COLORS.cream)
}

function drawRope(painter: Painter, phase: number | undefined, layer: 'behind' | 'inFront'): void {
  if (phase === undefined || (Math.sin(phase * FULL_TURN) < 0) !== (layer === 'inFront'))
    return
  const reach = Math.cos(phase * FULL_TURN)
  const controlY = ROPE_HAND.y + reach * (reach > 0 ? 62 : 128)
  const controlX = 62 + 26 * Math.max(0, -reach)
  painter.drawDynamicPath(
    `M${-ROPE_HAND.x} ${ROPE_HAND.y}C${-controlX} ${controlY} ${controlX} ${controlY} ${ROPE_HAND.x} ${ROPE_HAND.y}`,
    { color: '#FBBF24', strokeWidth: 3 },
  )
}
