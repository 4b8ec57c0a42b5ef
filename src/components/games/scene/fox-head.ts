import { oscillate } from './animation'
import { createVerticalGradient } from './paint-style'

import type { Painter } from './painter'

export const FOX_COLORS = {
  fur: '#F97316',
  highlight: '#FDA453',
  shade: '#E0560B',
  cream: '#FFF7ED',
  paw: '#5A2310',
  ink: '#1C1917',
  headband: '#2563EB',
}

export type FoxExpression = 'smile' | 'grin' | 'joy' | 'determined' | 'worried' | 'dizzy'

export interface FoxHeadOptions {
  expression: FoxExpression
  ambientMs: number
  /** Turns the face: -1 left, 1 right. */
  gazeX?: number
}

const BLINK_PERIOD_MS = 3400
const BLINK_DURATION_MS = 130
const HEAD_PATH = 'M0-26C18-26 30-17 33-4L39 3L33 5L36 10C28 21 14 26 0 26S-28 21-36 10L-33 5L-39 3L-33-4C-30-17-18-26 0-26Z'
const HEAD_GRADIENT = createVerticalGradient(-26, 14, [FOX_COLORS.highlight, FOX_COLORS.fur])
const LINE = { color: FOX_COLORS.ink, strokeWidth: 2.2 }
const OPEN_MOUTH_PATH = 'M-6 16Q0 18 6 16Q5 24 0 24T-6 16Z'

/** 78 wide, centred on the origin; the ears reach y -46. */
export function drawFoxHead(painter: Painter, { expression, ambientMs, gazeX = 0 }: FoxHeadOptions): void {
  const isBlinking = ambientMs % BLINK_PERIOD_MS > BLINK_PERIOD_MS - BLINK_DURATION_MS
  painter.drawGroup({ x: gazeX < 0 ? 30 : -30, y: -12, scaleX: gazeX < 0 ? -1 : 1, rotation: 12 * oscillate(ambientMs, 520) }, () => {
    painter.drawPath('M0 0Q-9-9-19-6L-15-1Q-8-2 0 1ZM0 0Q-10 0-16 9L-10 10Q-6 4 0 2Z', '#1D4ED8')
  })
  painter.drawCached('fox-head', () => drawSkull(painter))
  painter.drawGroup({ x: 6 * gazeX }, () => {
    painter.drawCached(`fox-face:${expression}:${isBlinking}`, () => {
      drawEyes(painter, expression, isBlinking)
      drawMuzzle(painter, expression)
    })
  })
}

function drawSkull(painter: Painter): void {
  for (const scaleX of [-1, 1]) {
    painter.drawGroup({ scaleX }, () => {
      painter.drawPath('M31-8C35-22 33-36 29-45Q27-47 24-45C16-40 9-32 5-24Z', FOX_COLORS.fur)
      painter.drawPath('M27-16C29-24 28-32 26-38C21-34 16-29 13-23Z', '#7C2D12')
    })
  }
  painter.drawPath(HEAD_PATH, { color: HEAD_GRADIENT })
  painter.drawPath('M-39 3C-24-2-10 3 0 11C10 3 24-2 39 3L33 5L36 10C28 21 14 26 0 26S-28 21-36 10L-33 5Z', FOX_COLORS.cream)
  painter.drawPath('M-27-17Q0-26 27-17L31-10Q0-19-31-10Z', FOX_COLORS.headband)
  painter.drawPath('M-26-14.5Q0-23 26-14.5', { color: '#93C5FD', strokeWidth: 1.2 })
}

function drawEyes(painter: Painter, expression: FoxExpression, isBlinking: boolean): void {
  for (const side of [-1, 1]) {
    painter.drawOval({ x: 22 * side, y: 10, radiusX: 5, radiusY: 3 }, '#FDA4AF99')
    painter.drawGroup({ x: 13 * side, y: -1, scaleX: side }, () => {
      if (expression === 'dizzy')
        return painter.drawPath('M-3.5-3.5L3.5 3.5M3.5-3.5L-3.5 3.5', LINE)
      if (expression === 'joy' || isBlinking)
        return painter.drawPath('M-4.5 2Q0-4 4.5 2', LINE)
      painter.drawOval({ x: 0, y: 0, radiusX: 4.2, radiusY: 5 }, FOX_COLORS.ink)
      painter.drawCircle(1.3 * side, -1.8, 1.6, '#FFFFFF')
      if (expression === 'determined')
        painter.drawPath('M-5-5.5L5-9', LINE)
      if (expression === 'worried')
        painter.drawPath('M-4-10L5-7', LINE)
    })
  }
}

function drawMuzzle(painter: Painter, expression: FoxExpression): void {
  painter.drawPath('M-4.6 9Q0 6.5 4.6 9Q4 13.5 0 14Q-4 13.5-4.6 9Z', FOX_COLORS.ink)
  if (expression === 'grin' || expression === 'joy') {
    painter.drawPath(OPEN_MOUTH_PATH, '#7F1D1D')
    painter.drawOval({ x: 0, y: 22, radiusX: 3, radiusY: 1.9 }, '#FB7185')
  }
  else if (expression === 'worried' || expression === 'dizzy') {
    painter.drawOval({ x: 0, y: 20, radiusX: 3, radiusY: 3.4 }, '#7F1D1D')
  }
  else {
    painter.drawPath('M-6 17Q-3 20 0 16.5Q3 20 6 17', { ...LINE, strokeWidth: 1.6 })
  }
}
