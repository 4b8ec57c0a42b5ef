import { computeOscillation } from '@/components/games/scene/animation'
import { drawCheeks, drawEyes, drawHead, drawHeadband, drawMouth, drawNose, isMouthOpen } from '@/components/games/scene/face'
import { createVerticalGradient } from '@/components/games/scene/paint-style'

import type { Character } from '@/components/games/scene/character'
import type { HeadArt } from '@/components/games/scene/face'
import type { Painter } from '@/components/games/scene/painter'

const COLORS = { fur: '#F5F3FF', shade: '#CFC6F5', deepShade: '#B4A7EC', pink: '#F9A8D4' }
const HEAD_GRADIENT = createVerticalGradient(-26, 26, ['#FFFFFF', COLORS.fur, '#DDD6FE'])
const EAR_GRADIENT = createVerticalGradient(-40, 0, ['#FFFFFF', COLORS.shade])

const HEAD: HeadArt = {
  id: 'rabbit',
  ribbonColor: '#DB2777',
  drawSkull(painter) {
    painter.drawPath('M0-26C17-26 29-17 32-4C37 2 37 10 33 15C27 23 14 26 0 26S-27 23-33 15C-37 10-37 2-32-4C-29-17-17-26 0-26Z', { color: HEAD_GRADIENT })
    painter.drawPath('M-5-24Q-4-32 0-33Q-1-29 1-27Q3-31 6-31Q4-28 5-24Z', '#FFFFFF')
    drawHeadband(painter, '#EC4899', '#FBCFE8')
  },
  drawFace(painter, expression, isBlinking) {
    drawCheeks(painter)
    drawEyes(painter, expression, isBlinking)
    painter.drawPath('M-27 6L-39 3M-28 11L-40 12M27 6L39 3M28 11L40 12', { color: COLORS.deepShade, strokeWidth: 1 })
    painter.drawGroup({ y: -3 }, () => {
      painter.drawGroup({ y: 3, scale: 0.8 }, () => drawNose(painter, '#F472B6'))
      drawMouth(painter, expression)
      if (isMouthOpen(expression))
        painter.drawRect({ x: -2.6, y: 16.6, width: 5.2, height: 3.2, cornerRadius: 1 }, '#FFFFFF')
    })
  },
}

function drawEar(painter: Painter): void {
  painter.drawPath('M-6 4C-12-10-11-36 0-40C11-36 12-10 6 4Z', { color: EAR_GRADIENT })
  painter.drawPath('M-2.5-3C-6-12-5.5-29 0-32C5.5-29 6-12 2.5-3Z', COLORS.pink)
}

export const RABBIT: Character = {
  id: 'rabbit',
  colors: {
    body: createVerticalGradient(-56, -10, [COLORS.deepShade, '#E4DEFD'], [0, 0.6]),
    belly: '#FFFFFF',
    arm: COLORS.shade,
    hand: '#FFFFFF',
    leg: COLORS.shade,
    foot: '#FFFFFF',
  },
  drawHead(painter, options) {
    const droopDegrees = options.expression === 'calm' ? 34 : -130 * options.stretch
    for (const side of [-1, 1]) {
      const rotation = side * (22 + droopDegrees + 3 * computeOscillation(options.ambientMs, 1700, side / 5))
      painter.drawGroup({ x: 14 * side, y: -21, rotation }, () => drawEar(painter))
    }
    drawHead(painter, HEAD, options)
  },
  drawTail: painter => painter.drawPath('M6 0A5 5 0 0 1 13-4A5 5 0 0 1 20 1A5 5 0 0 1 18 10A5 5 0 0 1 9 11Z', '#FFFFFF'),
}
