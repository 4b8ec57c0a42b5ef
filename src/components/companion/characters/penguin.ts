import { drawCheeks, drawEyes, drawHead, drawHeadband, isMouthOpen, MOUTH_COLORS } from '@/components/games/scene/face'
import { createVerticalGradient } from '@/components/games/scene/paint-style'

import type { Character } from '@/components/games/scene/character'
import type { HeadArt } from '@/components/games/scene/face'

const COLORS = { feather: '#33497A', highlight: '#4C67A3', shade: '#27385F', beak: '#FBA524', beakShade: '#EA7C0C' }
const HEAD_GRADIENT = createVerticalGradient(-30, 14, [COLORS.highlight, COLORS.feather])

const HEAD: HeadArt = {
  id: 'penguin',
  ribbonColor: '#EAB308',
  drawSkull(painter) {
    painter.drawPath('M0-28Q-3-37-9-38M0-28Q1-38 4-41M1-28Q6-35 11-35', { color: COLORS.highlight, strokeWidth: 3.4 })
    painter.drawPath('M0-30C17-30 28-20 32-7C38 12 26 27 0 27S-38 12-32-7C-28-20-17-30 0-30Z', { color: HEAD_GRADIENT })
    painter.drawPath('M0-2C4-13 22-14 27 0C32 16 18 25 0 25S-32 16-27 0C-22-14-4-13 0-2Z', '#FFFFFF')
    drawHeadband(painter, '#FACC15', '#FEF9C3')
  },
  drawFace(painter, expression, isBlinking) {
    painter.drawGroup({ y: 2, scaleX: 0.92 }, () => drawCheeks(painter))
    painter.drawGroup({ y: 2.5 }, () => drawEyes(painter, expression, isBlinking))
    if (isMouthOpen(expression)) {
      painter.drawPath('M-7 11Q-5 22 0 22T7 11Z', COLORS.beakShade)
      painter.drawPath('M-4.6 12Q-3 19 0 19T4.6 12Z', MOUTH_COLORS.inside)
    }
    painter.drawPath('M-8 10.5Q0 4 8 10.5Q4 15 0 16Q-4 15-8 10.5Z', COLORS.beak)
  },
}

export const PENGUIN: Character = {
  id: 'penguin',
  colors: {
    body: createVerticalGradient(-56, -10, [COLORS.shade, COLORS.highlight]),
    belly: '#FFFFFF',
    arm: COLORS.feather,
    hand: COLORS.highlight,
    leg: COLORS.beakShade,
    foot: COLORS.beak,
  },
  drawHead: (painter, options) => drawHead(painter, HEAD, options),
  drawTail: painter => painter.drawPath('M2-2Q12 4 21 0Q19 10 2 11Z', COLORS.feather),
}
