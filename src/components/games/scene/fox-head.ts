import { drawCheeks, drawEyes, drawHead, drawHeadband, drawMouth, drawNose, INK_COLOR } from './face'
import { createVerticalGradient } from './paint-style'

import type { Expression, HeadArt, HeadOptions } from './face'
import type { Painter } from './painter'

export const FOX_COLORS = {
  fur: '#F97316',
  highlight: '#FDA453',
  shade: '#E0560B',
  cream: '#FFF7ED',
  paw: '#5A2310',
  ink: INK_COLOR,
  headband: '#2563EB',
}

export type FoxExpression = Expression

const HEAD_PATH = 'M0-26C18-26 30-17 33-4L39 3L33 5L36 10C28 21 14 26 0 26S-28 21-36 10L-33 5L-39 3L-33-4C-30-17-18-26 0-26Z'
const HEAD_GRADIENT = createVerticalGradient(-26, 14, [FOX_COLORS.highlight, FOX_COLORS.fur])

const FOX_HEAD: HeadArt = {
  id: 'fox',
  ribbonColor: '#1D4ED8',
  drawSkull(painter) {
    for (const scaleX of [-1, 1]) {
      painter.drawGroup({ scaleX }, () => {
        painter.drawPath('M31-8C35-22 33-36 29-45Q27-47 24-45C16-40 9-32 5-24Z', FOX_COLORS.fur)
        painter.drawPath('M27-16C29-24 28-32 26-38C21-34 16-29 13-23Z', '#7C2D12')
      })
    }
    painter.drawPath(HEAD_PATH, { color: HEAD_GRADIENT })
    painter.drawPath('M-39 3C-24-2-10 3 0 11C10 3 24-2 39 3L33 5L36 10C28 21 14 26 0 26S-28 21-36 10L-33 5Z', FOX_COLORS.cream)
    drawHeadband(painter, FOX_COLORS.headband, '#93C5FD')
  },
  drawFace(painter, expression, isBlinking) {
    drawCheeks(painter)
    drawEyes(painter, expression, isBlinking)
    drawNose(painter)
    drawMouth(painter, expression)
  },
}

/** 78 wide, centred on the origin; the ears reach y -46. */
export function drawFoxHead(painter: Painter, options: HeadOptions): void {
  drawHead(painter, FOX_HEAD, options)
}
