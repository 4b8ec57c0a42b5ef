import { formatCount } from '@/domain/format'

import { SCORE_HEIGHT } from './hud-layout'

import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'

const MAX_FONT_SIZE = 60
/** The room that the pause button and the camera inset take on each side. */
const SIDE_MARGIN = 84
const CHARACTER_WIDTH_EM = 0.62
const SHADE_COLORS = ['#05031A8C', '#05031A4D', '#05031A00']
const SHADE_HEIGHT = 190

/** Draws the score `top` points below the screen's edge. It is drawn in the scene, since it can change on every frame. */
export function drawScoreOverlay(painter: Painter, { state, viewport }: SceneFrame, top: number): void {
  const screenWidth = viewport.width * viewport.scale
  const text = formatCount(state.score)
  const size = Math.min(MAX_FONT_SIZE, (screenWidth - 2 * SIDE_MARGIN) / (CHARACTER_WIDTH_EM * text.length))
  painter.drawGroup({ x: viewport.left, y: viewport.top, scale: 1 / viewport.scale }, () => {
    // Keeps white text legible over a bright sky.
    painter.drawGradientRect({ x: 0, y: 0, width: screenWidth, height: top + SHADE_HEIGHT }, SHADE_COLORS)
    painter.drawText(text, screenWidth / 2, top + SCORE_HEIGHT / 2 + 1, { size, color: '#05031A66' })
    painter.drawText(text, screenWidth / 2, top + SCORE_HEIGHT / 2 - 2, { size, color: '#FFFFFF' })
  })
}
