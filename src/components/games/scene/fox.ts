import { drawCharacter } from './character'
import { drawFoxHead, FOX_COLORS } from './fox-head'
import { createVerticalGradient } from './paint-style'

import type { Character, CharacterOptions, CharacterPose } from './character'
import type { Painter } from './painter'

export type FoxPose = CharacterPose
export type FoxOptions = CharacterOptions

export const FOX: Character = {
  id: 'fox',
  colors: {
    body: createVerticalGradient(-56, -10, [FOX_COLORS.shade, FOX_COLORS.fur], [0, 0.55]),
    belly: FOX_COLORS.cream,
    arm: FOX_COLORS.shade,
    hand: FOX_COLORS.paw,
    leg: FOX_COLORS.paw,
    foot: FOX_COLORS.paw,
  },
  drawHead: drawFoxHead,
  drawTail: drawFoxTail,
}

/** The mascot from the front. */
export function drawFox(painter: Painter, options: FoxOptions): void {
  drawCharacter(painter, FOX, options)
}

/** From its root at the origin, curling up to the right. */
export function drawFoxTail(painter: Painter): void {
  painter.drawCached('fox-tail', () => {
    painter.drawPath('M0 8C34 20 60-4 46-42C38-20 20-12 0-9Z', FOX_COLORS.shade)
    painter.drawPath('M46-42C51-29 51-17 47-9L43-15L39-11L37-19L32-22C39-27 43-34 46-42Z', FOX_COLORS.cream)
  })
}
