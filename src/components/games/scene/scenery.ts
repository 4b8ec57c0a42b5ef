import { computeModulo, interpolateNumber } from '@/games/math'

import { computeNoise, computeOscillation } from './animation'
import { SPARKLE_PATH } from './effects'

import type { Gradient } from './paint-style'
import type { Painter } from './painter'
import type { SceneContext } from './scene'
import type { Viewport } from './viewport'
import type { Point } from '@/games/math'

/** Scenery extends this far past the screen, so that a camera shake uncovers nothing. */
export const OVERSCAN = 16

/** Fills the screen with `colors` from top to bottom. Cross-fade two skies with `opacity`. */
export function drawSky(painter: Painter, viewport: Viewport, colors: readonly string[], opacity = 1): void {
  const rect = { x: viewport.left - OVERSCAN, y: viewport.top - OVERSCAN, width: viewport.width + 2 * OVERSCAN, height: viewport.height + 2 * OVERSCAN }
  painter.drawGradientRect(rect, colors, opacity)
}

const WORLD_AREA_PER_STAR = 2600
const TWINKLING_STAR_COUNT = 9

/** Stars from the top of the screen down to `bottom`, a constant. They fade toward it. */
export function drawStars(painter: Painter, { viewport, ambientMs }: SceneContext, bottom: number): void {
  const getPosition = (index: number): Point => ({
    x: interpolateNumber(viewport.left, viewport.right, computeNoise(index, 11)),
    y: interpolateNumber(viewport.top, bottom, computeNoise(index, 12)),
  })
  painter.drawCached(`stars:${bottom}`, () => {
    const starCount = viewport.width * (bottom - viewport.top) / WORLD_AREA_PER_STAR
    for (let index = TWINKLING_STAR_COUNT; index < starCount; index++) {
      const { x, y } = getPosition(index)
      painter.drawCircle(x, y, interpolateNumber(0.5, 1.5, computeNoise(index, 13) ** 2), { color: '#FFFFFF', opacity: 0.9 - 0.8 * computeNoise(index, 12) })
    }
  })
  for (let index = 0; index < TWINKLING_STAR_COUNT; index++) {
    const scale = 3.4 + 1.8 * computeOscillation(ambientMs, 2200 + 170 * index, computeNoise(index, 14))
    painter.drawGroup({ ...getPosition(index), scale }, () => painter.drawPath(SPARKLE_PATH, '#FFFFFFD9'))
  }
}

/** 120 wide and 44 tall, with the middle of its flat base at the origin. */
export const CLOUD_PATH = 'M-48 0A12 12 0 0 1-46-24A18 18 0 0 1-18-31A22 22 0 0 1 23-28A15 15 0 0 1 44-20A10 10 0 1 1 48 0Z'

export interface TiledLayer {
  /** The cache key of the tile. */
  key: string
  tileWidth: number
  /** How far the layer has scrolled to the left. */
  offsetX: number
}

/** The left edge of each tile that is on screen, for a layer that has scrolled `offsetX` to the left. */
export function getTileOffsets(viewport: Viewport, tileWidth: number, offsetX: number): number[] {
  const left = viewport.left - OVERSCAN
  const firstX = left - computeModulo(left + offsetX, tileWidth)
  return Array.from({ length: Math.ceil((viewport.right + OVERSCAN - firstX) / tileWidth) }, (_, index) => firstX + index * tileWidth)
}

/** Repeats a cached tile across the screen, for parallax. `drawTile` draws from x 0 to `tileWidth`. */
export function drawTiledLayer(painter: Painter, viewport: Viewport, { key, tileWidth, offsetX }: TiledLayer, drawTile: () => void): void {
  for (const x of getTileOffsets(viewport, tileWidth, offsetX))
    painter.drawGroup({ x }, () => painter.drawCached(key, drawTile))
}

const MOON_GRADIENT: Gradient = { type: 'radial', x: -0.35, y: -0.35, radius: 1.5, colors: ['#FFFFFF', '#E0E7FF', '#A5B4FC'] }
/** x, y and radius, in moon radii. */
const MOON_CRATERS = [[-0.34, -0.24, 0.2], [0.36, 0.3, 0.15], [0.2, -0.5, 0.09], [-0.22, 0.5, 0.11], [0.62, -0.12, 0.07]]

export function drawMoon(painter: Painter, x: number, y: number, radius: number): void {
  painter.drawGlow(x, y, radius * 3, { color: '#818CF8', opacity: 0.55 })
  painter.drawGroup({ x, y, scale: radius }, () => painter.drawCached('full-moon', () => {
    painter.drawCircle(0, 0, 1, { color: MOON_GRADIENT })
    MOON_CRATERS.forEach(([craterX, craterY, craterRadius]) => painter.drawCircle(craterX, craterY, craterRadius, '#818CF847'))
  }))
}
