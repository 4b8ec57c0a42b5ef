import { drawCheeks, drawEyes, drawHead, drawHeadband, drawMouth, drawNose } from '@/components/games/scene/face'
import { createVerticalGradient } from '@/components/games/scene/paint-style'

import type { Character } from '@/components/games/scene/character'
import type { HeadArt } from '@/components/games/scene/face'

const DARK_FUR_COLOR = '#34343F'
const HEAD_GRADIENT = createVerticalGradient(-26, 27, ['#FFFFFF', '#FFFFFF', '#E2E4EA'])

const HEAD: HeadArt = {
  id: 'panda',
  ribbonColor: '#DC2626',
  drawSkull(painter) {
    for (const side of [-1, 1]) {
      painter.drawCircle(24 * side, -25, 12, DARK_FUR_COLOR)
      painter.drawCircle(24.5 * side, -26, 6, '#585866')
    }
    painter.drawPath('M0-27C17-27 28-19 32-7C39 10 29 27 0 27S-39 10-32-7C-28-19-17-27 0-27Z', { color: HEAD_GRADIENT })
    drawHeadband(painter, '#EF4444', '#FECACA')
  },
  drawFace(painter, expression, isBlinking) {
    painter.drawGroup({ y: 5, scaleX: 1.08 }, () => drawCheeks(painter))
    for (const side of [-1, 1]) {
      painter.drawGroup({ x: 14.5 * side, y: 1.5, rotation: -28 * side }, () => painter.drawOval({ x: 0, y: 0, radiusX: 8.6, radiusY: 11 }, DARK_FUR_COLOR))
      painter.drawCircle(13.4 * side, 0.2, 5.4, '#FFFFFF')
    }
    painter.drawGroup({ y: 1, scale: 0.8 }, () => drawEyes(painter, expression, isBlinking, 16.4))
    drawNose(painter)
    drawMouth(painter, expression)
  },
}

export const PANDA: Character = {
  id: 'panda',
  colors: {
    body: createVerticalGradient(-56, -10, [DARK_FUR_COLOR, DARK_FUR_COLOR, '#ECEDF1', '#D9DBE3'], [0, 0.37, 0.38, 1]),
    belly: '#FFFFFF00',
    arm: DARK_FUR_COLOR,
    hand: '#474753',
    leg: DARK_FUR_COLOR,
    foot: '#474753',
  },
  drawHead: (painter, options) => drawHead(painter, HEAD, options),
  drawTail: painter => painter.drawCircle(10, 4, 5.5, '#FFFFFF'),
}
