import { computeOscillation } from './animation'

import type { Painter } from './painter'

export type Expression = 'smile' | 'grin' | 'joy' | 'determined' | 'worried' | 'dizzy' | 'calm'

export interface HeadOptions {
  expression: Expression
  ambientMs: number
  /** Turns the face: -1 left, 1 right. */
  gazeX?: number
}

/** A head about 78 wide, centred on the origin. */
export interface HeadArt {
  /** Names its cached pictures. */
  id: string
  ribbonColor: string
  drawSkull: (painter: Painter) => void
  drawFace: (painter: Painter, expression: Expression, isBlinking: boolean) => void
}

export const INK_COLOR = '#1C1917'
export const MOUTH_COLORS = { inside: '#7F1D1D', tongue: '#FB7185' }

const BLINK_PERIOD_MS = 3400
const BLINK_DURATION_MS = 130
const LINE = { color: INK_COLOR, strokeWidth: 2.2 }
const OPEN_MOUTH_PATH = 'M-6 16Q0 18 6 16Q5 24 0 24T-6 16Z'

export function drawHead(painter: Painter, art: HeadArt, { expression, ambientMs, gazeX = 0 }: HeadOptions): void {
  const isBlinking = ambientMs % BLINK_PERIOD_MS > BLINK_PERIOD_MS - BLINK_DURATION_MS
  painter.drawGroup({ x: gazeX < 0 ? 30 : -30, y: -12, scaleX: gazeX < 0 ? -1 : 1, rotation: 12 * computeOscillation(ambientMs, 520) }, () => {
    painter.drawPath('M0 0Q-9-9-19-6L-15-1Q-8-2 0 1ZM0 0Q-10 0-16 9L-10 10Q-6 4 0 2Z', art.ribbonColor)
  })
  painter.drawCached(`${art.id}-head`, () => art.drawSkull(painter))
  painter.drawGroup({ x: 6 * gazeX }, () => {
    painter.drawCached(`${art.id}-face:${expression}:${isBlinking}`, () => art.drawFace(painter, expression, isBlinking))
  })
}

export function drawHeadband(painter: Painter, color: string, stripeColor: string): void {
  painter.drawPath('M-27-17Q0-26 27-17L31-10Q0-19-31-10Z', color)
  painter.drawPath('M-26-14.5Q0-23 26-14.5', { color: stripeColor, strokeWidth: 1.2 })
}

export function drawCheeks(painter: Painter): void {
  for (const side of [-1, 1])
    painter.drawOval({ x: 22 * side, y: 10, radiusX: 5, radiusY: 3 }, '#FDA4AF99')
}

/** At (±`offsetX`, -1). */
export function drawEyes(painter: Painter, expression: Expression, isBlinking: boolean, offsetX = 13): void {
  for (const side of [-1, 1]) {
    painter.drawGroup({ x: offsetX * side, y: -1, scaleX: side }, () => {
      if (expression === 'dizzy')
        return painter.drawPath('M-3.5-3.5L3.5 3.5M3.5-3.5L-3.5 3.5', LINE)
      if (expression === 'calm')
        return painter.drawPath('M-4.5 0Q0 4.5 4.5 0', LINE)
      if (expression === 'joy' || isBlinking)
        return painter.drawPath('M-4.5 2Q0-4 4.5 2', LINE)
      painter.drawOval({ x: 0, y: 0, radiusX: 4.2, radiusY: 5 }, INK_COLOR)
      painter.drawCircle(1.3 * side, -1.8, 1.6, '#FFFFFF')
      if (expression === 'determined')
        painter.drawPath('M-5-5.5L5-9', LINE)
      if (expression === 'worried')
        painter.drawPath('M-4-10L5-7', LINE)
    })
  }
}

export function isMouthOpen(expression: Expression): boolean {
  return expression === 'grin' || expression === 'joy'
}

/** From y 16 to 24. */
export function drawMouth(painter: Painter, expression: Expression): void {
  if (isMouthOpen(expression)) {
    painter.drawPath(OPEN_MOUTH_PATH, MOUTH_COLORS.inside)
    painter.drawOval({ x: 0, y: 22, radiusX: 3, radiusY: 1.9 }, MOUTH_COLORS.tongue)
  }
  else if (expression === 'worried' || expression === 'dizzy') {
    painter.drawOval({ x: 0, y: 20, radiusX: 3, radiusY: 3.4 }, MOUTH_COLORS.inside)
  }
  else {
    painter.drawPath('M-6 17Q-3 20 0 16.5Q3 20 6 17', { ...LINE, strokeWidth: 1.6 })
  }
}

export function drawNose(painter: Painter, color = INK_COLOR): void {
  painter.drawPath('M-4.6 9Q0 6.5 4.6 9Q4 13.5 0 14Q-4 13.5-4.6 9Z', color)
}
