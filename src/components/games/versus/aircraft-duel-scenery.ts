import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { CLOUD_PATH, drawSky, drawTiledLayer, OVERSCAN } from '@/components/games/scene/scenery'
import { ARENA_CENTRE } from '@/games/versus/versus-match'

import type { Painter } from '@/components/games/scene/painter'
import type { SceneContext } from '@/components/games/scene/scene'

const SKY_COLORS = ['#0E7490', '#5CC8CF', '#C9F2E4', '#FEF3C7', '#FEF3C7']
const SEA_COLORS = ['#6FD8D2', '#1497B8', '#0B5A8F']
const HORIZON_Y = 296

function drawClouds(painter: Painter, clouds: number[][], colors: string[]): void {
  for (const [x, y, scale] of clouds)
    painter.drawGroup({ x, y, scale }, () => painter.drawPath(CLOUD_PATH, { color: createVerticalGradient(-44, 0, colors) }))
}

function drawIslands(painter: Painter): void {
  painter.drawGroup({ y: HORIZON_Y + 1 }, () => {
    painter.drawPath('M-160 0L-90-44L-50-28L10-66L70-24L110-34L190 0ZM490 0L560-38L600-26L670-72L730-30L770-42L860 0Z', '#7CC7A4')
    painter.drawPath('M10-66L70-24L110-34L190 0H40L22-30ZM670-72L730-30L770-42L860 0H700L684-36Z', '#55AB96')
    painter.drawPath('M150 22Q180-6 214 6Q240 8 256 22Z', '#1F7A68')
    painter.drawPath('M196 6L199-28H207L210 6Z', '#FFF7ED')
    painter.drawPath('M197.5-10H208.5L208-18H198ZM197-28L203-38L209-28Z', '#E11D48')
    painter.drawPath('M462 26H494L488 33H468Z', '#7C2D12')
    painter.drawPath('M479 24V-6L494 24ZM476 24V4L464 24Z', '#FFF7ED')
  })
}

export function drawDuelScenery(painter: Painter, { viewport, ambientMs }: SceneContext): void {
  drawSky(painter, viewport, SKY_COLORS)
  painter.drawGlow(ARENA_CENTRE.x, HORIZON_Y - 20, 260, { color: '#FEF08A', opacity: 0.7, isAdditive: false })
  painter.drawCircle(ARENA_CENTRE.x, HORIZON_Y - 14, 62, { color: createVerticalGradient(220, 300, ['#FFFFFF', '#FEF9C3']) })
  drawTiledLayer(painter, viewport, { key: 'duel-far-clouds', tileWidth: 760, offsetX: ambientMs * 0.012 }, () => {
    drawClouds(painter, [[80, 140, 0.9], [290, 196, 0.6], [470, 124, 1.1], [660, 214, 0.75]], ['#FFFFFFCC', '#FFFFFF44'])
  })
  painter.drawGradientRect({ x: viewport.left - OVERSCAN, y: HORIZON_Y, width: viewport.width + 2 * OVERSCAN, height: viewport.bottom + OVERSCAN - HORIZON_Y }, SEA_COLORS)
  for (let index = 0; index < 7; index++) {
    const halfWidth = 56 - 5 * index + 10 * computeOscillation(ambientMs, 2600, computeNoise(index, 1))
    const y = HORIZON_Y + 6 + index * 11
    painter.drawLine({ x: ARENA_CENTRE.x - halfWidth, y }, { x: ARENA_CENTRE.x + halfWidth, y }, { color: '#FEF3C7', opacity: 0.75 - 0.09 * index, strokeWidth: 3.5 })
  }
  painter.drawCached('duel-islands', () => drawIslands(painter))
  painter.drawGroup({ y: viewport.bottom }, () => drawTiledLayer(painter, viewport, { key: 'duel-near-clouds', tileWidth: 640, offsetX: ambientMs * 0.05 }, () => {
    drawClouds(painter, [[110, 16, 1.7], [230, 18, 1.1], [500, 20, 1.5]], ['#FFFFFF', '#BFE3F2'])
  }))
}
