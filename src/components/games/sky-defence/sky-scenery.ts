import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { CLOUD_PATH, drawMoon, drawSky, drawStars, OVERSCAN } from '@/components/games/scene/scenery'
import { computeModulo, interpolateNumber } from '@/games/math'

import type { Painter, Rect } from '@/components/games/scene/painter'
import type { SceneContext } from '@/components/games/scene/scene'
import type { Viewport } from '@/components/games/scene/viewport'

interface Skyline {
  seed: number
  minTop: number
  maxTop: number
  color: string
  edgeColor: string
  windowColors: string[]
}

const NIGHT_SKY = ['#080A26', '#141B55', '#1C3596', '#2B5FDB', '#6D8DF5']
const ALARM_SKY = ['#14061F', '#3B0D4F', '#7A1663', '#D6336C', '#FB923C']
const SKYLINES: Skyline[] = [
  { seed: 1, minTop: 452, maxTop: 530, color: '#2A47A8', edgeColor: '#5578DD', windowColors: ['#93B4FF66'] },
  { seed: 2, minTop: 505, maxTop: 570, color: '#1A2B74', edgeColor: '#3450B0', windowColors: ['#FDE68A99', '#7DD3FC80'] },
  { seed: 3, minTop: 560, maxTop: 620, color: '#0E1747', edgeColor: '#22357F', windowColors: ['#FDE68A', '#FDBA74', '#FEF9C3'] },
]
const BEAM_GRADIENT = createVerticalGradient(-520, 0, ['#BAE6FD00', '#BAE6FD3D'])

function drawWindows(painter: Painter, building: Rect, seed: number, colors: string[]): void {
  const columnCount = Math.floor((building.width - 8) / 9)
  const left = building.x + (building.width - columnCount * 9 + 5) / 2
  for (let index = 0; index < columnCount * 9; index++) {
    const noise = computeNoise(seed, index)
    if (noise < 0.4)
      painter.drawRect({ x: left + index % columnCount * 9, y: building.y + 10 + Math.floor(index / columnCount) * 13, width: 4, height: 6.5 }, colors[Math.floor(noise * 100) % colors.length])
  }
}

function drawRoof(painter: Painter, { x, y, width }: Rect, noise: number, color: string): void {
  const centreX = x + width / 2
  if (noise < 0.3) {
    painter.drawRect({ x: x + 7, y: y - 10, width: width - 14, height: 11 }, color)
    painter.drawLine({ x: centreX, y }, { x: centreX, y: y - 30 }, { color, strokeWidth: 2 })
    painter.drawGlow(centreX, y - 30, 7, { color: '#FB7185' })
  }
  else if (noise < 0.5) {
    painter.drawGroup({ x: centreX, y: y + 0.5, scaleX: width / 2 }, () => painter.drawPath('M-1 0L0-20L1 0Z', color))
  }
}

function drawSkyline(painter: Painter, viewport: Viewport, { seed, minTop, maxTop, color, edgeColor, windowColors }: Skyline): void {
  for (let x = viewport.left - OVERSCAN - 9 * seed, index = seed * 100; x < viewport.right + OVERSCAN; index++) {
    const y = interpolateNumber(minTop, maxTop, computeNoise(index, 1))
    const building = { x, y, width: interpolateNumber(30, 52, computeNoise(index, 2)), height: viewport.bottom + OVERSCAN - y }
    drawRoof(painter, building, computeNoise(index, 3), color)
    painter.drawRect(building, color)
    painter.drawRect({ ...building, x: x + building.width - 2.5, width: 2.5 }, edgeColor)
    drawWindows(painter, building, index, windowColors)
    x += building.width + 2
  }
}

/** `alarm` is 0 for the night sky and 1 for the red sky of the boss wave. */
export function drawSkyBackground(painter: Painter, context: SceneContext, alarm: number): void {
  const { viewport, ambientMs } = context
  if (alarm < 1)
    drawSky(painter, viewport, NIGHT_SKY)
  if (alarm > 0)
    drawSky(painter, viewport, ALARM_SKY, alarm)
  drawStars(painter, context, 460)
  drawMoon(painter, 316, Math.max(90, viewport.top + 236), 40)
  for (let index = 0; index < 4; index++) {
    const x = viewport.left - 120 + computeModulo(index * 190 + ambientMs / (140 + 50 * index), viewport.width + 240)
    painter.drawGroup({ x, y: 180 + 84 * index, scaleX: 1.3 + 0.15 * index, scaleY: 0.8 }, () => painter.drawPath(CLOUD_PATH, '#C7D2FE17'))
  }
  for (const [x, phase] of [[60, 0], [330, 0.4]])
    painter.drawGroup({ x, y: 600, rotation: 24 * computeOscillation(ambientMs, 9000, phase + 0.1) }, () => painter.drawPath('M-4 0L-52-520H52L4 0Z', { color: BEAM_GRADIENT, isAdditive: true }))
  painter.drawCached('city', () => SKYLINES.forEach(skyline => drawSkyline(painter, viewport, skyline)))
}
