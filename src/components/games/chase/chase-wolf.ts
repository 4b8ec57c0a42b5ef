import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { computeModulo, FULL_TURN } from '@/games/math'

import type { Gradient } from '@/components/games/scene/paint-style'
import type { Painter } from '@/components/games/scene/painter'

export interface WolfOptions {
  /** The point on the ground beneath its nose. */
  x: number
  y: number
  /** Of the gallop, in turns. */
  stridePhase: number
  /** 0 while it stalks, 1 in a surge: the jaw opens and the eye turns red. */
  ferocity: number
  ambientMs: number
}

const SHADOW_COLOR = '#0D0724'
const RIM_COLOR = '#A78BFA'
const FUR_GRADIENT: Gradient = { type: 'linear', x1: 0, y1: -90, x2: -20, y2: 30, colors: ['#33206E', '#1A0F40', SHADOW_COLOR] }
/** The head's origin is the hinge of the jaw. */
const HEAD_PATH = 'M84-16Q90-8 80 2L8 6Q-6 34-34 40L-28 26L-62 34L-48 14L-84 10L-58-8L-88-26L-54-32L-72-56L-42-52L-46-104Q-18-88-6-58L6-90Q22-68 22-46Q34-38 42-26Z'
const JAW_PATH = 'M-16-4L70 0Q68 12 54 16L20 22L4 34L0 24L-20 28Z'
const UPPER_TEETH_PATH = 'M72 1L66 19L60 2L55 12L49 3L43 12L37 3L31 11L25 4Z'
const LOWER_TEETH_PATH = 'M62 1L56-12L51 0L45-8L39 0L33-7L27-1Z'
const BODY_PATH = 'M20-30L-30-78L-36-60L-76-84L-76-62L-122-78L-118-56L-170-66L-160-46L-226-52L-330-20V50L-150 44L-124 56L-100 46L-64 66L-46 52L-16 62L-10 42L14 40Z'
const LEG_PATH = 'M-24-10H24L12 38L10 62Q28 62 30 76H-8L-12 40Z'
const SMOKE_PUFF_COUNT = 9

function drawRimLitPath(painter: Painter, path: string): void {
  painter.drawGroup({ x: 1.5, y: -2.5 }, () => painter.drawPath(path, RIM_COLOR))
  painter.drawPath(path, { color: FUR_GRADIENT })
}

function drawSmoke(painter: Painter, ambientMs: number): void {
  for (let index = 0; index < SMOKE_PUFF_COUNT; index++) {
    const progress = computeModulo(ambientMs / 1700 + index / SMOKE_PUFF_COUNT, 1)
    const x = -90 - 70 * computeNoise(index, 1) - 130 * progress
    const y = -130 - 40 * computeNoise(index, 2) - 110 * progress
    painter.drawCircle(x, y, 26 * (1 - progress) * (0.6 + computeNoise(index, 3)), { color: '#1A0F40', opacity: 0.75 })
  }
}

function drawHead(painter: Painter, { ferocity, ambientMs }: WolfOptions): void {
  const jawAngle = 7 + ferocity * (19 + 9 * computeOscillation(ambientMs, 330))
  const eyeColor = ferocity > 0.5 ? '#FB4D6D' : '#FDE047'
  painter.drawGroup({ rotation: jawAngle / 2 }, () => painter.drawPath('M0-2L46-6Q36 0 44 8L0 6Z', '#9F1239'))
  painter.drawGroup({ rotation: jawAngle }, () => {
    painter.drawPath(LOWER_TEETH_PATH, '#DDD6FE')
    painter.drawPath(JAW_PATH, SHADOW_COLOR)
  })
  painter.drawCached('wolf-head', () => {
    painter.drawPath(UPPER_TEETH_PATH, '#F5F3FF')
    drawRimLitPath(painter, HEAD_PATH)
    painter.drawPath('M-38-86Q-22-74-17-56L-33-52Z', '#5B34B8')
    painter.drawOval({ x: 80, y: -11, radiusX: 8, radiusY: 6.5 }, '#05020F')
    painter.drawPath('M44-20Q50-15 47-9M53-18Q58-14 56-9', { color: '#5B34B8', strokeWidth: 2 })
  })
  painter.drawGlow(14, -28, 36 + 16 * ferocity, { color: eyeColor, opacity: 0.7 })
  painter.drawPath('M-4-39L32-23Q8-12-4-39Z', eyeColor)
  painter.drawOval({ x: 16, y: -26, radiusX: 2.2, radiusY: 5 }, SHADOW_COLOR)
}

/** The pursuer: a wolf of smoke, galloping to the right. */
export function drawWolf(painter: Painter, options: WolfOptions): void {
  const { x, y, stridePhase, ferocity, ambientMs } = options
  const stride = stridePhase * FULL_TURN
  const bounce = 7 * Math.sin(stride)
  const drawLeg = (legX: number, phase: number, color: string) =>
    painter.drawGroup({ x: legX, y: -70 + bounce / 2, rotation: -8 + 38 * Math.sin(stride + phase) }, () => painter.drawPath(LEG_PATH, color))

  painter.drawGroup({ x, y }, () => {
    painter.drawGlow(-130, -110, 220, { color: '#1E0B4B', opacity: 0.85, isAdditive: false })
    painter.drawOval({ x: -170, y: 6, radiusX: 130, radiusY: 10 }, '#00000047')
    drawSmoke(painter, ambientMs)
    drawLeg(-112, 1.1, '#241552')
    drawLeg(-250, 4.2, '#241552')
    painter.drawGroup({ x: -100, y: -104 + bounce }, () => drawRimLitPath(painter, BODY_PATH))
    drawLeg(-132, 0, SHADOW_COLOR)
    drawLeg(-272, 3.1, SHADOW_COLOR)
    painter.drawGroup({ x: -84, y: -104 + 18 * ferocity + 0.6 * bounce, rotation: 6 - 12 * ferocity + 3 * Math.cos(stride) }, () => drawHead(painter, options))
  })
}
