import { drawCheeks, drawEyes, drawHead, drawHeadband, INK_COLOR, isMouthOpen, MOUTH_COLORS } from '@/components/games/scene/face'
import { createVerticalGradient } from '@/components/games/scene/paint-style'

import type { Character } from '@/components/games/scene/character'
import type { HeadArt } from '@/components/games/scene/face'

const COLORS = { skin: '#5CCB4A', highlight: '#9BE564', shade: '#38A63F', belly: '#F7FCD2' }
const HEAD_GRADIENT = createVerticalGradient(-36, 16, [COLORS.highlight, COLORS.skin])
const EYE = { x: 18, y: -25 }

const HEAD: HeadArt = {
  id: 'frog',
  ribbonColor: '#7C3AED',
  drawSkull(painter) {
    painter.drawPath('M0-21C18-21 29-16 34-5C44 14 27 26 0 26S-44 14-34-5C-29-16-18-21 0-21Z', { color: HEAD_GRADIENT })
    for (const side of [-1, 1])
      painter.drawCircle(EYE.x * side, EYE.y, 13, { color: HEAD_GRADIENT })
    painter.drawPath('M-35 12Q0 22 35 12C30 22 16 26 0 26S-30 22-35 12Z', COLORS.belly)
    painter.drawGroup({ y: 6, scaleX: 1.11 }, () => drawHeadband(painter, '#8B5CF6', '#DDD6FE'))
  },
  drawFace(painter, expression, isBlinking) {
    for (const side of [-1, 1]) {
      painter.drawCircle(EYE.x * side, EYE.y - 1, 9, '#FFFFFF')
      painter.drawCircle(3.5 * side, 1, 1.1, '#1F6B2B')
    }
    painter.drawGroup({ y: EYE.y, scale: 1.2 }, () => drawEyes(painter, expression, isBlinking, 14.4))
    painter.drawGroup({ y: -4, scaleX: 1.18 }, () => drawCheeks(painter))
    if (!isMouthOpen(expression))
      return painter.drawPath('M-15 8Q0 18 15 8', { color: INK_COLOR, strokeWidth: 2 })
    painter.drawPath('M-16 7Q0 11 16 7Q13 21 0 21T-16 7Z', MOUTH_COLORS.inside)
    painter.drawOval({ x: 0, y: 17.6, radiusX: 6.5, radiusY: 3.3 }, MOUTH_COLORS.tongue)
  },
}

export const FROG: Character = {
  id: 'frog',
  colors: {
    body: createVerticalGradient(-56, -10, [COLORS.shade, COLORS.skin], [0, 0.55]),
    belly: COLORS.belly,
    arm: COLORS.shade,
    hand: COLORS.highlight,
    leg: COLORS.shade,
    foot: COLORS.highlight,
  },
  drawHead: (painter, options) => drawHead(painter, HEAD, options),
}
