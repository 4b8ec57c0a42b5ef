import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { drawSky, OVERSCAN } from '@/components/games/scene/scenery'
import { BRICK_LAYOUT } from '@/games/brick-breaker/brick-wall'
import { computeModulo, interpolateNumber } from '@/games/math'

import type { Painter } from '@/components/games/scene/painter'
import type { SceneContext } from '@/components/games/scene/scene'
import type { Viewport } from '@/components/games/scene/viewport'

const { left, right, ceilingY } = BRICK_LAYOUT

const TOP_COLOR = '#070B22'
const FLOOR_Y = 622
/** The cavern's light, one per level. */
const LEVEL_COLORS = ['#06B6D4', '#10B981', '#8B5CF6', '#EC4899', '#F97316']
const FAR_ROCK_PATH = 'M-200 640V470L-20 440L4 372L26 430L48 400L74 500L104 468L128 556L170 530L200 574L240 536L266 552L292 452L316 492L344 388L364 436L384 352L412 440L590 470V640Z'
const NEAR_ROCK_PATH = 'M-200 640V540L-10 520L18 474L40 548L66 530L96 600L150 590L240 596L300 586L326 520L348 548L372 462L400 530L590 540V640Z'
const STALACTITE_PATH = 'M-200 0V70L-6 60L12 150L30 72L48 108L66 50L92 70L112 36L170 44L200 28L262 46L286 34L312 84L328 52L352 124L368 70L384 166L402 60L590 70V0Z'
const ROCK_GRADIENT = createVerticalGradient(360, 620, ['#0B1B3F99', '#0B1B3F1A'])
/** x, rotation and scale. */
const CRYSTALS = [[14, -16, 0.8], [60, 24, 0.62], [36, 4, 1.1], [334, -22, 0.66], [380, 14, 0.86], [358, -5, 1.18]]
const MOTE_COUNT = 16

export function getLevelColor(levelIndex: number): string {
  return LEVEL_COLORS[levelIndex]
}

function drawCrystals(painter: Painter, color: string): void {
  for (const [x, rotation, scale] of CRYSTALS) {
    painter.drawGroup({ x, y: FLOOR_Y + 8, rotation, scale }, () => {
      painter.drawPath('M-9 0L-12-48L0-66L12-48L9 0Z', color)
      painter.drawPath('M-9 0L-12-48L0-66L-1-44L0 0Z', '#FFFFFF66')
      painter.drawPath('M9 0L12-48L5-45L4 0Z', '#0B103059')
    })
  }
  painter.drawGlow(36, FLOOR_Y - 30, 80, { color, opacity: 0.5 })
  painter.drawGlow(358, FLOOR_Y - 30, 80, { color, opacity: 0.5 })
}

function drawCavern(painter: Painter, viewport: Viewport, color: string): void {
  drawSky(painter, viewport, [TOP_COLOR, '#0B1638', '#0F2A52', '#123B63'])
  painter.drawGlow(195, 560, 380, { color, opacity: 0.6 })
  for (let column = 1; column < BRICK_LAYOUT.columnCount; column++)
    painter.drawRect({ x: left + column * BRICK_LAYOUT.cellWidth - 0.5, y: ceilingY, width: 1, height: BRICK_LAYOUT.barrierY - ceilingY }, '#FFFFFF0D')
  painter.drawPath(FAR_ROCK_PATH, { color: ROCK_GRADIENT })
  painter.drawPath(NEAR_ROCK_PATH, '#0A1535CC')
  drawCrystals(painter, color)
  const floor = { x: viewport.left - OVERSCAN, y: FLOOR_Y, width: viewport.width + 2 * OVERSCAN, height: viewport.bottom + OVERSCAN - FLOOR_Y }
  painter.drawGradientRect(floor, ['#16224D', TOP_COLOR])
  painter.drawRect({ ...floor, height: 2.5 }, { color, opacity: 0.7 })
}

export function drawBrickBackground(painter: Painter, { viewport, ambientMs }: SceneContext, levelIndex: number): void {
  const color = getLevelColor(levelIndex)
  painter.drawCached(`cavern:${levelIndex}`, () => drawCavern(painter, viewport, color))
  for (let index = 0; index < MOTE_COUNT; index++) {
    const progress = computeModulo(ambientMs / interpolateNumber(7000, 13_000, computeNoise(index, 1)) + computeNoise(index, 2), 1)
    const x = interpolateNumber(left, right, computeNoise(index, 3)) + 12 * computeOscillation(ambientMs, 4000, index / 5)
    painter.drawCircle(x, interpolateNumber(FLOOR_Y, 220, progress), 1 + 1.6 * computeNoise(index, 4), { color: '#E0F2FE', opacity: 0.5 * Math.sin(progress * Math.PI) })
  }
}

/** Drawn over the wall: it dims the rows that are still above the ceiling, and frames the field. */
export function drawFieldFrame(painter: Painter, viewport: Viewport, levelIndex: number): void {
  painter.drawCached(`field-frame:${levelIndex}`, () => {
    const color = getLevelColor(levelIndex)
    const top = viewport.top - OVERSCAN
    const shade = createVerticalGradient(-20, ceilingY, [TOP_COLOR, `${TOP_COLOR}E6`, `${TOP_COLOR}B3`])
    painter.drawRect({ x: viewport.left - OVERSCAN, y: top, width: viewport.width + 2 * OVERSCAN, height: ceilingY - top }, { color: shade })
    painter.drawGroup({ y: top }, () => {
      painter.drawGlow(195, 0, 300, { color, opacity: 0.3 })
      painter.drawPath(STALACTITE_PATH, '#040718')
    })
    const outline = `M${left - 4} ${BRICK_LAYOUT.barrierY + 8}V${ceilingY + 8}q0-10 10-10H${right - 6}q10 0 10 10V${BRICK_LAYOUT.barrierY + 8}`
    painter.drawPath(outline, { color, opacity: 0.22, strokeWidth: 11, isAdditive: true })
    painter.drawPath(outline, { color, strokeWidth: 4 })
    painter.drawPath(outline, { color: '#FFFFFFB3', strokeWidth: 1.4 })
  })
}
