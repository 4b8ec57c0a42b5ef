import { FULL_TURN } from '@/games/math'

import { computeOscillation } from './animation'

import type { Expression, HeadOptions } from './face'
import type { Gradient } from './paint-style'
import type { Painter } from './painter'

export type CharacterPose = 'idle' | 'jump' | 'cheer' | 'reach' | 'hurt' | 'sit'

/** An animal on the mascot's body. */
export interface Character {
  /** Names its cached pictures. */
  id: string
  colors: { body: Gradient, belly: string, arm: string, hand: string, leg: string, foot: string }
  /** `stretch` lets long ears trail the hop. */
  drawHead: (painter: Painter, options: HeadOptions & { stretch: number }) => void
  /** From its root at the origin, to the right. */
  drawTail?: (painter: Painter) => void
}

export interface CharacterOptions {
  /** The point between the feet. */
  x: number
  y: number
  /** At 1 the fox is 116 tall. */
  scale?: number
  pose?: CharacterPose
  /** Replaces the pose's own expression. */
  expression?: Expression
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
  ropeColor?: string
  /** Paints over the animal but not its rope, in the animal's own coordinates. */
  drawOverlay?: () => void
}

interface Rig {
  /** Of the right side; the left side mirrors it. */
  hand: { x: number, y: number }
  foot: { x: number, y: number }
  expression: Expression
}

const RIGS: Record<CharacterPose, Rig> = {
  idle: { hand: { x: 27, y: -27 }, foot: { x: 11, y: -4 }, expression: 'smile' },
  jump: { hand: { x: 38, y: -42 }, foot: { x: 15, y: -7 }, expression: 'grin' },
  cheer: { hand: { x: 49, y: -66 }, foot: { x: 16, y: -5 }, expression: 'joy' },
  reach: { hand: { x: 47, y: -78 }, foot: { x: 8, y: -3 }, expression: 'determined' },
  hurt: { hand: { x: 42, y: -52 }, foot: { x: 21, y: -8 }, expression: 'dizzy' },
  sit: { hand: { x: 31, y: -19 }, foot: { x: 21, y: -17 }, expression: 'calm' },
}
/** A sitting body rests on the ground, which is this far above a standing body's feet. */
const SEAT_HEIGHT = 11
const ROPE_HAND = { x: 39, y: -38 }

/** From the front. */
export function drawCharacter(painter: Painter, character: Character, options: CharacterOptions): void {
  const { x, y, scale, stretch = 0, rotation, drawOverlay } = options
  const drawAnimal = (): void => drawFigure(painter, character, options)

  painter.drawGroup({ x, y, rotation, scale, scaleX: 1 - 0.7 * stretch, scaleY: 1 + stretch }, () => {
    drawRope(painter, options, 'behind')
    if (drawOverlay)
      painter.drawMasked(drawAnimal, drawOverlay)
    else
      drawAnimal()
    drawRope(painter, options, 'inFront')
  })
}

function drawFigure(painter: Painter, character: Character, { pose = 'idle', expression, ambientMs, stretch = 0, gazeX, ropePhase }: CharacterOptions): void {
  const rig = ropePhase === undefined ? RIGS[pose] : { ...RIGS[pose], hand: ROPE_HAND }
  const breath = computeOscillation(ambientMs, 2400)
  const isSitting = pose === 'sit'

  painter.drawGroup({ y: isSitting ? SEAT_HEIGHT : 0 }, () => {
    painter.drawGroup({ x: 10, y: -24, rotation: 7 * computeOscillation(ambientMs, 1300) + 90 * stretch }, () => character.drawTail?.(painter))
    painter.drawCached(`${character.id}-body:${pose}:${ropePhase === undefined}`, () => drawBody(painter, character, rig, isSitting))
    painter.drawGroup({ y: -72 + breath, rotation: 1.5 * breath }, () => character.drawHead(painter, { expression: expression ?? rig.expression, ambientMs, gazeX, stretch }))
  })
}

function drawBody(painter: Painter, { colors }: Character, { hand, foot }: Rig, isSitting: boolean): void {
  for (const side of [-1, 1]) {
    painter.drawLine({ x: 9 * side, y: -18 }, { x: foot.x * side, y: foot.y - 2 }, { color: colors.leg, strokeWidth: 9 })
    if (!isSitting)
      painter.drawOval({ x: (foot.x + 2) * side, y: foot.y, radiusX: 8, radiusY: 4.5 }, colors.foot)
    painter.drawLine({ x: 13 * side, y: -44 }, { x: hand.x * side, y: hand.y }, { color: colors.arm, strokeWidth: 9 })
    painter.drawCircle(hand.x * side, hand.y, 5.6, colors.hand)
  }
  painter.drawRect({ x: -19, y: -56, width: 38, height: 45, cornerRadius: 18 }, { color: colors.body })
  painter.drawOval({ x: 0, y: -29, radiusX: 11, radiusY: 14 }, colors.belly)
  for (const side of isSitting ? [-1, 1] : [])
    painter.drawGroup({ x: (foot.x - 4) * side, y: foot.y, rotation: 24 * side }, () => drawSole(painter, colors.foot))
}

function drawSole(painter: Painter, color: string): void {
  painter.drawOval({ x: 0, y: 0, radiusX: 7.5, radiusY: 9.5 }, color)
  painter.drawOval({ x: 0, y: 2, radiusX: 3.8, radiusY: 4 }, '#FECDD3')
  for (const toeX of [-3.4, 0, 3.4])
    painter.drawCircle(toeX, -5.4 + 0.4 * Math.abs(toeX), 1.3, '#FECDD3')
}

function drawRope(painter: Painter, { ropePhase: phase, ropeColor = '#FBBF24' }: CharacterOptions, layer: 'behind' | 'inFront'): void {
  if (phase !== undefined && (Math.sin(phase * FULL_TURN) < 0) === (layer === 'inFront'))
    painter.drawDynamicPath(createRopePath(phase), { color: ropeColor, strokeWidth: 3 })
}

/** SVG path data from hand to hand. `phase` is in turns. */
export function createRopePath(phase: number): string {
  const reach = Math.cos(phase * FULL_TURN)
  const controlY = ROPE_HAND.y + reach * (reach > 0 ? 62 : 128)
  const controlX = 62 + 26 * Math.max(0, -reach)
  return `M${-ROPE_HAND.x} ${ROPE_HAND.y}C${-controlX} ${controlY} ${controlX} ${controlY} ${ROPE_HAND.x} ${ROPE_HAND.y}`
}
