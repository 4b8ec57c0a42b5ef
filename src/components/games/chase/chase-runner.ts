import { computeOscillation } from '@/components/games/scene/animation'
import { drawFoxTail } from '@/components/games/scene/fox'
import { drawFoxHead, FOX_COLORS } from '@/components/games/scene/fox-head'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { interpolateNumber } from '@/games/math'

import type { FoxExpression } from '@/components/games/scene/fox-head'
import type { Painter } from '@/components/games/scene/painter'

export interface RunnerOptions {
  /** The point beneath the body. */
  x: number
  y: number
  /** 0 on the ground, rising to 1 at the landing. */
  leapProgress: number
  expression: FoxExpression
  ambientMs: number
}

const BODY_GRADIENT = createVerticalGradient(-18, 16, [FOX_COLORS.highlight, FOX_COLORS.fur, FOX_COLORS.shade])

function drawLeg(painter: Painter, x: number, rotation: number, color: string): void {
  painter.drawGroup({ x, y: 6, rotation }, () => {
    painter.drawLine({ x: 0, y: 0 }, { x: 0, y: 14 }, { color, strokeWidth: 11 })
    painter.drawPath('M0 14V23H4', { color: FOX_COLORS.paw, strokeWidth: 9 })
  })
}

/** The mascot on all fours, bounding to the right. */
export function drawRunner(painter: Painter, { x, y, leapProgress, expression, ambientMs }: RunnerOptions): void {
  const extension = Math.sin(leapProgress * Math.PI)
  const pitch = -24 * Math.sin(leapProgress * 2 * Math.PI)
  const frontAngle = interpolateNumber(4, -74, extension)
  const hindAngle = interpolateNumber(-6, 72, extension)

  painter.drawGroup({ x, y: y - 32, rotation: pitch, scaleX: 0.96 + 0.12 * extension, scaleY: 1.02 - 0.08 * extension }, () => {
    painter.drawGroup({ x: -22, y: -4, scaleX: -1, rotation: 26 * extension - pitch + 6 * computeOscillation(ambientMs, 900) }, () => drawFoxTail(painter))
    drawLeg(painter, 21, frontAngle - 14, '#B8440A')
    drawLeg(painter, -13, hindAngle - 16, '#B8440A')
    painter.drawOval({ x: 0, y: 0, radiusX: 32, radiusY: 18 }, { color: BODY_GRADIENT })
    painter.drawPath('M-10 16Q14 6 30 2Q26 20-10 16Z', FOX_COLORS.cream)
    drawLeg(painter, 14, frontAngle, FOX_COLORS.shade)
    drawLeg(painter, -20, hindAngle, FOX_COLORS.shade)
    painter.drawGroup({ x: 27, y: -21, scale: 0.82, rotation: -0.5 * pitch }, () => drawFoxHead(painter, { expression, ambientMs, gazeX: 1 }))
  })
}
